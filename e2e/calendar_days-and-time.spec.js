import { calendarOf } from '../api/test/support/calendar.js';
import { addDays, HOUR } from '../common/dates.js';
import { appointmentCard, dateAfter, fillInstant, goToDate, hoursOn, pick, uniqueName } from './support/calendar.js';
import { accessibilityProblems, button, expect, input, openTab, screenOf, test } from './support/fixtures.js';

test('a night duty is on both of its days, and on Home', async ({ org, device }) => {
  const { plan } = await calendarOf(org);
  const worker = await org.addWorker();
  await plan(worker, { title: 'Night duty', start: hoursOn(0, 21, 22).start, end: hoursOn(1, 6, 7).end });
  const page = await device(worker);
  await expect(appointmentCard(page, 'Night duty')).toContainText('21:00');

  await openTab(page, 'Calendar');
  await page.getByRole('tab', { name: 'Day' }).click();
  await expect(page.getByRole('button', { name: /has appointments/ }).first()).toBeVisible();
  await expect(appointmentCard(page, 'Night duty')).toContainText(/21:00.*07:00 \+1/);
  expect(await accessibilityProblems(page)).toEqual([]);
  await goToDate(page, dateAfter(1));
  await expect(appointmentCard(page, 'Night duty')).toContainText(/00:00.*07:00/);
  await button(page, 'Next week').click();
  await expect(screenOf(page).getByText('No appointments on this day.')).toBeVisible();
  await expect(screenOf(page).locator('[aria-current=date]')).toHaveAccessibleName(new RegExp(` ${Number(addDays(dateAfter(1), 7).slice(8))} `));
});

test("an outing's time is split among its cases, and changing a submitted record reopens it", async ({ org, device }) => {
  const { plan } = await calendarOf(org);
  const worker = await org.addWorker();
  const cases = [await org.addCase([worker]), await org.addCase([worker], { clientName: 'Jonas Weiß' })];
  await plan(worker, { title: 'Outing', ...hoursOn(-1, 10, 12), caseIds: cases.map(({ id }) => id) });
  const page = await device(worker, `/time?date=${dateAfter(-1)}`);

  await button(page, 'Record time').click();
  await button(page.getByRole('dialog'), 'Record time').click();
  await button(page, 'Submit 2 open records').click();
  const second = screenOf(page).getByRole('button', { name: /^11:00–.* · Jonas Weiß/ });
  await expect(second).toContainText('Submitted');

  await second.click();
  await input(page, 'End, time').fill('12:30');
  await button(page, 'Save').click();
  await expect(second).toContainText(/1 h 30 min.*Open/);

  await second.click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(screenOf(page).getByRole('button', { name: /^\d\d:\d\d–/ })).toHaveCount(1);
});

test('a category is offered for time until it is retired', async ({ org, device }) => {
  const name = uniqueName('A journey');
  const admin = await org.addWorker({ role: 'Administrator' });
  const page = await device(admin, '/admin/time-categories');
  await button(page, 'New time category').click();
  await input(page, 'Name').fill(name);
  await button(page, 'Save').click();

  const timePage = await device(admin, '/time/record');
  await fillInstant(timePage, 'Start', dateAfter(-10), '09:00');
  await pick(timePage, 'Category', name);
  await button(timePage, 'Save').click();
  await expect(screenOf(timePage).getByRole('button', { name: /^09:00–10:00/ })).toContainText(name);

  await button(page, name).click();
  await page.getByRole('checkbox', { name: 'In use' }).click();
  await button(page, 'Save').click();
  await expect(screenOf(page).getByRole('button', { name })).toContainText('Retired');
  await button(timePage, 'Add time').click();
  await button(timePage, 'Category: Choose').click();
  await expect(timePage.getByRole('dialog')).toBeVisible();
  await expect(timePage.getByRole('radio', { name })).toBeHidden();
});

test('an appointment leads to an entry with its case and time', async ({ org, device }) => {
  const { plan } = await calendarOf(org);
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  const start = Date.now() - 30 * HOUR;
  const { id } = await plan(worker, { start, end: start + HOUR, caseIds: [caseId] });
  const page = await device(worker, `/appointments/${id}`);

  await button(page, 'Write entry').click();
  await input(page, 'Text').fill('We packed her bag together.');
  await button(page, 'Save draft').click();
  await expect.poll(() => worker.get(`/entries?caseId=${caseId}`)).toMatchObject([{ occurredAt: start }]);
});

test('a date is typed or picked, reads the same way always, and is not guessed at', async ({ org, device }) => {
  const page = await device(await org.addWorker(), '/time/record');
  await fillInstant(page, 'Start', '9.3.2026', '230pm');
  await input(page, 'End, date').fill('01/06/2026');
  await expect(input(page, 'Start, date')).toHaveValue('9 Mar 2026');
  await expect(input(page, 'Start, time')).toHaveValue('14:30');
  await button(page, 'Choose a day for Start, date').click();
  await expect(page.getByText('Is this 1 Jun 2026 or 6 Jan 2026?')).toBeVisible();
  await button(page.getByRole('dialog'), 'Tue 10 March 2026').click();
  await expect(input(page, 'Start, date')).toHaveValue('10 Mar 2026');
});
