import { DAY } from '../common/dates.js';
import { accessibilityProblems, button, expect, screenOf, test } from './support/fixtures.js';
import { caseWithGoals, chartOf, drawnPoints, drawnValues, tab } from './support/goals.js';

test('Developments compares goals, and a point opens its note by tap, hover or keyboard @wide', async ({ org, device, hasTouch }) => {
  const { worker, theCase, goals } = await caseWithGoals(org, 'School', 'Sleep');
  const [school, sleep] = goals.map(({ id }) => id);
  const ago = (days) => Date.now() - days * DAY;
  const rate = (goalId, days, value, fields) => worker.post('/ratings', { goalId, value, at: ago(days), ...fields });
  await rate(school, 200, 0, { note: 'Never goes.' });
  await rate(sleep, 150, 2);
  await rate(school, 100, 8, { perspective: 'client', note: 'It is fine.' });
  await rate(sleep, 20, 3);
  const goalRatings = [{ goalId: school, value: 5, note: 'Three days a week.' }];
  await worker.post('/entries', { caseId: theCase.id, type: 'daily', text: 'At the school.', occurredAt: ago(50), goalRatings, state: 'final' });

  const page = await device(worker, `/cases/${theCase.id}/developments`);
  const chosen = page.getByRole('group', { name: 'Chosen rating' });
  await expect.poll(() => drawnValues(page)).toEqual([0, 2, 5, 3]);
  await rate(school, 0, 10);
  await expect.poll(() => drawnValues(page)).toEqual([0, 2, 5, 3, 10]);
  expect(await accessibilityProblems(page)).toEqual([]);
  const strokes = await chartOf(page)
    .getByTestId('chart-line')
    .evaluateAll((lines) => lines.map((line) => line.getAttribute('stroke')));
  expect(new Set(strokes.filter(Boolean)).size).toBe(2);

  await screenOf(page)
    .getByRole('button', { name: /^School From 0 to 10/ })
    .click();
  await expect.poll(() => drawnValues(page)).toEqual([0, 8, 5, 10]);
  await chartOf(page).scrollIntoViewIfNeeded();
  const points = await drawnPoints(page);
  expect((points[1].x - points[0].x) / (points[3].x - points[0].x)).toBeCloseTo(0.5, 1);
  const dashes = await chartOf(page)
    .getByTestId('chart-line')
    .evaluateAll((lines) => lines.map((line) => getComputedStyle(line).strokeDasharray));
  expect(new Set(dashes).size).toBe(2);

  if (hasTouch) await page.touchscreen.tap(points[1].x, points[1].y);
  else await page.mouse.move(points[1].x, points[1].y);
  await expect(chosen).toContainText(/8 · rated by Mila, noted by Anna Keller.*It is fine\./);
  await chartOf(page).press('ArrowLeft');
  await expect(chosen).toContainText('Never goes.');

  await tab(page, '3 months').click();
  await expect.poll(() => drawnValues(page)).toEqual([5, 10]);
  await button(page, 'Show as table').click();
  await expect(page.getByRole('table', { name: 'Ratings' }).getByRole('row')).toHaveText([/Date/, /10rated by Anna/, /5Three days a week/]);
  await button(page, 'Show as chart').click();
  await button(page, 'Earlier rating').click();
  await button(chosen, 'Open the entry').click();
  await expect(screenOf(page).getByText('At the school.')).toBeVisible();
});
