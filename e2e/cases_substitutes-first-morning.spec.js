import { randomUUID } from 'node:crypto';
import { addDays } from '../common/dates.js';
import { openAdmin, pick, rowOf } from './support/cases.js';
import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';

test('a substitute gets the cases, catches up, adds to the summary and loses access again @wide', async ({ org, device }) => {
  const tag = randomUUID().slice(0, 6);
  const [anna, ben] = [await org.addWorker({ name: `Anna ${tag}` }), await org.addWorker({ name: `Ben ${tag}` })];
  const mila = await org.addCase([anna], { address: 'Birkenweg 14' });
  await org.addCase([anna], { clientName: 'Jonas Weiß' });
  const caseId = mila.id;
  const warning = 'Do not give the address to the father';
  await anna.patch(`/cases/${caseId}`, { version: mila.version, summary: 'Lives with her mother.', warnings: [warning] });
  await anna.post('/entries', { caseId, type: 'technical', state: 'final', significant: true, text: 'The school offers a quiet room.' });
  await anna.post('/entries', { caseId, type: 'daily', state: 'final', text: 'We packed her bag together.' });
  await anna.post('/goals', { caseId, title: 'Go to school every day', indicator: 'Five days a week', targetDate: '2199-06-30' });
  await anna.post('/actions', { caseId, text: 'Ask for a bus pass' });
  await org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother', guardian: true });

  const page = await device(ben);
  const screen = screenOf(page);
  await expect(screen.getByText('No cases assigned yet.')).toBeVisible();

  const office = await device(org.admin);
  await openAdmin(office, 'Substitute');
  await pick(office, 'Absent worker', anna.name);
  await expect(screenOf(office).getByText('Jonas Weiß, Mila Brandt')).toBeVisible();
  await pick(office, 'Substitute', ben.name);
  await input(office, 'Last day').fill(addDays(new Date().toISOString().slice(0, 10), 14));
  await button(office, 'Hand over the cases').click();
  await expect(office.getByText('2 cases handed over.')).toBeVisible();

  await expect(rowOf(page, 'Jonas Weiß')).toContainText('Yours until');
  await rowOf(page, 'Mila Brandt').click();
  await expect(screen.getByRole('note', { name: 'Warning' })).toHaveText(warning);
  await expect(screen.getByText('We packed her bag together.')).toBeVisible();

  const isWide = page.viewportSize().width >= 900;
  if (!isWide) await button(page, 'Catch up').click();
  const catchUp = isWide ? page.getByRole('region', { name: 'Catch up' }) : screen;
  const essentials = ['Lives with her mother.', 'a quiet room', 'Go to school every day', 'Ask for a bus pass', 'Sabine Brandt', 'Birkenweg 14'];
  for (const text of [warning, ...essentials]) await expect(catchUp).toContainText(text);
  expect(await accessibilityProblems(page)).toEqual([]);

  await button(catchUp, 'Edit the summary').click();
  await input(page, 'Summary').fill('Stays with her grandmother this week.');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(catchUp).toContainText('Stays with her grandmother this week.');
  await button(catchUp, 'History of the summary').click();
  await expect(screen).toContainText(/Lives with her mother\..*Stays with her grandmother this week\./);
  await page.goBack();
  await expect(catchUp).toContainText('Birkenweg 14');

  await ben.post('/entries', { caseId, type: 'daily', text: 'Not finished' });
  const register = await device(org.admin, `/cases/${caseId}/details`);
  await button(register, `Take ${ben.name} off the case`).click();
  await expect(register.getByRole('dialog')).toContainText('This affects 1 unfinished draft.');
  await button(register.getByRole('dialog'), 'Take off').click();
  await expect(screen.getByText('You are not on this case.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Mila|grandmother|packed her bag/);

  await screenOf(register).getByRole('link', { name: /^Log/ }).click();
  await expect(heading(register, 'Log')).toBeVisible();
  await expect(screenOf(register).getByText(`${ben.name} opened the case`).first()).toBeVisible();
});
