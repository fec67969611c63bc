import fs from 'node:fs';
import { calendarOf } from '../api/test/support/calendar.js';
import { readPdf } from '../api/test/support/pdf.js';
import { hoursOn } from './support/calendar.js';
import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';
import { signOnPad, takeDeviceBack } from './support/together.js';

const handOverTwoRecords = async (org, device) => {
  const { submit } = await calendarOf(org);
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  const records = [await submit(worker, { ...hoursOn(-2, 10, 11), caseId }), await submit(worker, { ...hoursOn(-1, 14, 16), caseId })];
  const page = await device(worker, '/proofs');
  await expect(screenOf(page).getByText('3 h', { exact: true })).toBeVisible();
  await button(page, 'Hand over for signing').click();
  await button(page, 'Staff').waitFor();
  return { page, worker, records, caseId };
};

test('a proof needs a signature, and then locks its records @wide', async ({ org, device }) => {
  const { page, worker, records, caseId } = await handOverTwoRecords(org, device);
  await expect(page.getByRole('navigation')).toBeHidden();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText('Please sign on the pad first.');
  expect(await accessibilityProblems(page)).toEqual([]);

  await signOnPad(page, { tool: 'mouse' });
  await button(page, 'Confirm').click();
  await takeDeviceBack(page, worker);
  await button(page, 'Confirm proof').click();
  await expect(screenOf(page).getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: "The client's signature" })).toBeVisible();
  expect(await worker.get(`/proofs?caseId=${caseId}`)).toMatchObject([{ state: 'confirmed', totalMinutes: 180 }]);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF').click()]);
  expect(readPdf(fs.readFileSync(await download.path())).text).toContain('Total 180');

  const recordPage = await device(worker, `/time/record/${records[0].id}`);
  await expect(input(recordPage, 'End, time')).toBeDisabled();
  await expect(button(recordPage, 'Save')).toBeHidden();
});

test('a signature survives a failed save, and is refused if a record changed while the client was reading', async ({ org, device }) => {
  const { page, worker, records } = await handOverTwoRecords(org, device);
  const { id, version } = records[0];
  await worker.patch(`/time-records/${id}`, { version, ...hoursOn(-2, 11, 12) });
  await worker.post('/time-records/submit', { ids: [id] });
  await signOnPad(page);
  await button(page, 'Confirm').click();

  await page.route('**/api/proofs', (request) => request.fulfill({ status: 500 }), { times: 1 });
  await takeDeviceBack(page, worker);
  await expect(page.getByText('The signature is not saved yet.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText('No proof was made.')).toBeVisible();
  await button(page, 'Show the time as it is now').click();
  await expect(heading(page, 'Proofs of service')).toBeVisible();
  await expect(screenOf(page).getByText(/11:00–12:00/)).toBeVisible();
});
