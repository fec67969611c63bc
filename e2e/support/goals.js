import { addGoal } from '../../api/test/support/goals.js';

/** A worker with a case, and goals with these titles. */
export const caseWithGoals = async (org, ...titles) => {
  const worker = await org.addWorker({ name: 'Anna Keller' });
  const theCase = await org.addCase([worker]);
  const goals = [];
  for (const title of titles) goals.push(await addGoal(worker, theCase.id, { title }));
  return { worker, theCase, goals };
};

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const number = (within, value) => within.getByRole('radio', { name: String(value), exact: true });

export const chartOf = (page) => page.getByRole('slider', { name: /^Ratings/ });

/** The points as they are drawn: where each lies on the page, and the `value` that the axis shows at that height. */
export const drawnPoints = (page) =>
  chartOf(page).evaluate((chart) => {
    const centreOf = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const [low, high] = ['0', '10'].map((label) => centreOf([...chart.querySelectorAll('text')].find((text) => text.textContent === label)).y);
    const points = [...chart.querySelectorAll('[data-testid="chart-point"]')].map(centreOf);
    return points.map((point) => ({ ...point, value: Math.abs(Math.round(((point.y - low) / (high - low)) * 10)) })).sort((a, b) => a.x - b.x);
  });

export const drawnValues = async (page) => (await drawnPoints(page)).map(({ value }) => value);
