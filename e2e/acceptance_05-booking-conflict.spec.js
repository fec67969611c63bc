import { dateAfter, fillInstant, uniqueName } from './support/calendar.js';
import { accessibilityProblems, button, expect, screenOf, test } from './support/fixtures.js';

test('a booking over another shows the conflict and is not stored @wide', async ({ org, device }) => {
  const room = await org.admin.post('/resources', { name: uniqueName('Room 1'), kind: 'Room' });
  const worker = await org.addWorker();
  const page = await device(worker, `/resources/${room.id}`);
  const dialog = page.getByRole('dialog');
  const book = async (from, to) => {
    await fillInstant(dialog, 'Start', dateAfter(1), from);
    await fillInstant(dialog, 'End', dateAfter(1), to);
    await button(dialog, 'Book').click();
  };

  await button(screenOf(page), 'Book').click();
  await book('10:00', '11:00');
  await expect(screenOf(page).getByText('10:00–11:00')).toBeVisible();

  await button(screenOf(page), 'Book').click();
  await book('10:30', '11:30');
  await expect(dialog.getByRole('alert')).toHaveText('Resource already booked 10:00–11:00.');
  expect(await worker.get(`/bookings?resourceId=${room.id}`)).toHaveLength(1);

  await book('11:00', '11:30');
  await button(page, 'Release 10:00–11:00').click();
  await button(dialog, 'Release').click();
  await expect(screenOf(page).getByText(/^\d\d:\d\d–/)).toHaveText(['11:00–11:30']);
  expect(await accessibilityProblems(page)).toEqual([]);
});
