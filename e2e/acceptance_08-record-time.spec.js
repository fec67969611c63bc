import { calendarOf } from '../api/test/support/calendar.js';
import { dateAfter, goToDate, hoursOn } from './support/calendar.js';
import { accessibilityProblems, button, expect, openTab, screenOf, test } from './support/fixtures.js';

test('recording time from a confirmed past appointment makes it done @wide', async ({ org, device }) => {
  const { plan } = await calendarOf(org);
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  const { id } = await plan(worker, { ...hoursOn(-1, 14, 16), caseIds: [caseId] });
  const page = await device(worker, `/appointments/${id}`);

  await button(page, 'Confirm').click();
  await expect(screenOf(page).getByText('Confirmed')).toBeVisible();
  await button(page, 'Record time').click();
  await expect(screenOf(page).getByText('Done')).toBeVisible();
  await expect(button(page, 'Record time')).toBeHidden();
  expect(await worker.get('/time-records')).toMatchObject([{ minutes: 120, caseId, appointmentId: id }]);

  await openTab(page, 'Time');
  await goToDate(page, dateAfter(-1));
  await button(page, 'Submit 1 open record').click();
  await expect(screenOf(page).getByRole('button', { name: /14:00–16:00 · Mila Brandt/ })).toContainText(/2 h.*Submitted/);
  expect(await accessibilityProblems(page)).toEqual([]);
});
