import { appointmentCard, dateAfter, fillInstant, pick, uniqueName } from './support/calendar.js';
import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';

test("a group appointment is in each participant's calendar and in the group's @wide", async ({ org, device }) => {
  const category = await org.admin.post('/time-categories', { name: uniqueName('Group work') });
  const [planner, ...others] = await Promise.all([org.addWorker(), org.addWorker(), org.addWorker()]);
  await org.addGroup([planner]);
  const [page, ...otherPages] = await Promise.all([planner, ...others].map((person) => device(person, '/calendar')));

  await page.getByRole('tab', { name: 'Group' }).click();
  await expect(button(page, 'Group: Group North')).toBeVisible();
  await button(page, 'New appointment').click();
  await input(page, 'Title').fill('Cooking evening');
  await fillInstant(page, 'Start', dateAfter(0), '17:00');
  await expect(input(page, 'End, time')).toHaveValue('18:00');
  await pick(page, 'Category', category.name);
  await pick(page, 'Participants', [others[0].name, others[1].name], { several: true });
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(heading(page, 'Cooking evening')).toBeVisible();

  for (const other of otherPages) await expect(appointmentCard(other, 'Cooking evening')).toContainText('17:00');
  await button(screenOf(page), 'Back').click();
  await expect(appointmentCard(page, 'Cooking evening')).toContainText(others[0].name);
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(appointmentCard(page, 'Cooking evening')).toContainText('Group North');
  expect(await accessibilityProblems(page)).toEqual([]);
});
