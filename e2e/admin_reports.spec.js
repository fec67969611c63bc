import readExcelFile from 'read-excel-file/node';
import { berlin } from '../api/test/support/calendar.js';
import { MINUTE } from '../common/dates.js';
import { downloadWith } from './support/files.js';
import { accessibilityProblems, button, expect, input, screenOf, test } from './support/fixtures.js';

test('the hours of a period are shown with their totals, and exported as a workbook', async ({ org, device }) => {
  const worker = await org.addWorker();
  const categories = Object.fromEntries((await org.admin.get('/time-categories')).map(({ id, name }) => [name, id]));
  const [mila, formula] = [await org.addCase([worker]), await org.addCase([worker], { clientName: '=Łukasz & <Weiß>' })];
  // No other test records time in this month.
  const record = (day, clock, minutes, category, fields) => {
    const start = berlin(`2019-${day}`, clock);
    return worker.post('/time-records', { start, end: start + minutes * MINUTE, categoryId: categories[category], ...fields });
  };
  const submitted = await record('01-01', '00:30', 90, 'Direct contact', { caseId: mila.id, specialist: true });
  await worker.post('/time-records/submit', { ids: [submitted.id] });
  await record('01-15', '09:00', 30, 'Direct contact', { caseId: mila.id });
  await record('01-15', '10:00', 15, 'Travel', { caseId: mila.id });
  await record('01-16', '10:00', 45, 'Travel');
  await record('01-31', '23:00', 180, 'Direct contact', { caseId: formula.id });
  await record('02-01', '09:00', 60, 'Travel', { caseId: mila.id });

  const page = await device(org.admin, '/admin/reports');
  await input(page, 'Last day').fill('2019-01-31');
  await expect(page.getByText('The last day must not be before the first.')).toBeVisible();
  await expect(button(page, 'Export')).toBeDisabled();
  await input(page, 'First day').fill('2019-01-01');

  const figuresOf = (name) => page.getByRole('row', { name: new RegExp(`^${name}`) }).getByRole('cell');
  await expect(figuresOf('Total')).toHaveText(['6:00', '1:30', '4:30']);
  await expect(figuresOf('Mila Brandt')).toHaveText(['2:15', '1:30', '0:45']);
  await expect(screenOf(page).getByText('25% of all hours')).toBeVisible();
  expect(await accessibilityProblems(page)).toEqual([]);

  const { name, bytes } = await downloadWith(page, button(page, 'Export'));
  const sheets = Object.fromEntries((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
  expect(name).toBe('Hours 2019-01-01 to 2019-01-31.xlsx');
  expect(sheets.Hours).toEqual([
    ['Case', 'Category', 'Minutes', 'Hours', 'Specialist service (hours)', 'Not yet submitted (hours)', 'Specialist share'],
    ['=Łukasz & <Weiß>', 'Direct contact', 180, 3, 0, 3, 0],
    ['Mila Brandt', 'Direct contact', 120, 2, 1.5, 0.5, 0.75],
    ['Mila Brandt', 'Travel', 15, 0.25, 0, 0.25, 0],
    ['No case', 'Travel', 45, 0.75, 0, 0.75, 0],
    ['Total', null, 360, 6, 1.5, 4.5, 0.25],
  ]);
  const minutesIn = (sheet) => sheet.slice(1).map((row) => row.slice(0, 2));
  expect(minutesIn(sheets.Cases)).toEqual([
    ['=Łukasz & <Weiß>', 180],
    ['Mila Brandt', 135],
    ['No case', 45],
    ['Total', 360],
  ]);
  expect(minutesIn(sheets.Categories)).toEqual([
    ['Direct contact', 300],
    ['Travel', 60],
    ['Total', 360],
  ]);
  expect(sheets.Goals.slice(1)).toEqual(['Active', 'Reached', 'Dropped'].map((status) => [status, expect.any(Number)]));
});
