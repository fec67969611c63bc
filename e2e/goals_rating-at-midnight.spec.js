import { button, expect, input, screenOf, test } from './support/fixtures.js';
import { caseWithGoals, number } from './support/goals.js';

for (const [day, date] of [
  ['the day it was opened', '2024-06-30'],
  ['the new day', '2024-07-01'],
]) {
  test(`a rating in a form that stayed open over midnight, dated ${day}, counts as made now`, async ({ org, device }) => {
    const { worker, theCase, goals } = await caseWithGoals(org, 'Sleep');
    const page = await device(worker, `/cases/${theCase.id}/goals`);
    const goal = screenOf(page).getByRole('link', { name: /^Sleep/ });
    await expect(goal).toBeVisible();
    await page.clock.setFixedTime(Date.parse('2024-06-30T23:59+02:00'));
    await goal.click();
    await number(page, 7).click();
    await page.clock.setFixedTime(Date.parse('2024-07-01T00:01+02:00'));
    await input(page, 'Date').fill(date);

    // Only the browser's clock was set, so the server's "now" is the real one.
    const beforeSaving = Date.now();
    await button(page, 'Save rating').click();
    await expect(screenOf(page)).toContainText('Latest: 7');
    const [rating] = await worker.get(`/ratings?goalId=${goals[0].id}`);
    expect(rating.at).toBeGreaterThanOrEqual(beforeSaving);
  });
}
