import { button, expect, input, screenOf, test } from './support/fixtures.js';
import { caseWithGoals, chartOf, drawnPoints, number, tab } from './support/goals.js';

test('ratings of 3 and then 6 show as a rising line with two points @wide', async ({ org, device }) => {
  const { worker, theCase } = await caseWithGoals(org);
  const page = await device(worker, `/cases/${theCase.id}/goals`);
  await button(page, 'New goal').click();
  await input(page, 'Title').fill('Keep appointments');
  await input(page, 'Indicator').fill('Four in a row are kept.');
  await button(page, 'Save').click();

  const rate = async (value) => {
    await tab(page, 'Goals').click();
    await button(page, 'Rate Keep appointments').click();
    await number(page, value).click();
    await button(page, 'Save rating').dblclick();
    await expect(page.getByRole('dialog')).toBeHidden();
    await tab(page, 'Developments').click();
  };
  await rate(3);
  await expect(screenOf(page).getByText('Not enough ratings to chart.')).toBeVisible();
  await rate(6);

  await expect(chartOf(page).getByTestId('chart-line')).toHaveCount(1);
  const points = await drawnPoints(page);
  expect(points.map(({ value }) => value)).toEqual([3, 6]);
  expect(points[1].x - points[0].x).toBeGreaterThan(200);
  expect(points[1].y).toBeLessThan(points[0].y);
  await expect(screenOf(page).getByText(/^\+3 since/)).toBeVisible();
});
