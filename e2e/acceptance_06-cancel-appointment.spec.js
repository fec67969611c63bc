import { calendarOf } from '../api/test/support/calendar.js';
import { hoursOn } from './support/calendar.js';
import { accessibilityProblems, button, expect, input, screenOf, test } from './support/fixtures.js';

test("cancelling tomorrow's appointment releases its room and pushes the other participant @wide", async ({ org, device }) => {
  const { plan, addResource } = await calendarOf(org);
  const [worker, colleague, room] = await Promise.all([org.addWorker(), org.addWorker(), addResource()]);
  const { id } = await plan(worker, { ...hoursOn(1, 10, 11), resourceId: room.id, participantUserIds: [worker.id, colleague.id] });
  const other = await device(colleague, `/appointments/${id}`);
  const page = await device(worker, `/appointments/${id}`);
  const dialog = page.getByRole('dialog');
  await expect(screenOf(other).getByText('Planned')).toBeVisible();

  await button(screenOf(page), 'Cancel appointment').click();
  await button(dialog, 'Cancel appointment').click();
  await expect(dialog.getByText('Reason is required.')).toBeVisible();
  await input(dialog, 'Reason').fill('The family is away.');
  await button(dialog, 'Cancel appointment').click();

  await expect(other.getByText(`${worker.name} cancelled an appointment with you.`)).toBeVisible();
  for (const each of [page, other]) {
    await expect(screenOf(each).getByText('Cancelled', { exact: true })).toBeVisible();
    await expect(screenOf(each).getByText('Early cancellation: The family is away.')).toBeVisible();
  }
  expect(await worker.get(`/bookings?resourceId=${room.id}`)).toEqual([]);
  expect(await accessibilityProblems(page)).toEqual([]);
});
