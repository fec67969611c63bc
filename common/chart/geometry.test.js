import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../dates.js';
import { labelWidth, layOutChart, layOutTrend, nearestPoint } from './geometry.js';
import { comparisonStyle, markerPath } from './shapes.js';
import { timeTicks } from './timeTicks.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4711, numRuns: 200 });

// The tests run in New York, so the device's own zone brings clock changes.
const deviceOffset = (at) => -new Date(at).getTimezoneOffset() * MINUTE;
const offsets = fc.constantFrom(
  deviceOffset,
  () => 0,
  () => 5.75 * HOUR,
  () => -11 * HOUR
);
const spans = fc.constantFrom(0, 1, 1000, MINUTE, HOUR, 5 * HOUR, DAY, 9 * DAY, 150 * DAY, 5 * 365 * DAY, 40 * 365 * DAY);
const starts = fc.oneof(
  fc.integer({ min: Date.UTC(1965, 0), max: Date.UTC(2100, 0) }),
  fc.constantFrom(Date.UTC(2026, 2, 8, 5), Date.UTC(2026, 10, 1, 4))
);

const seriesWithin = ([start, span]) => {
  const point = fc.record({ at: fc.integer({ min: start, max: start + span }), value: fc.integer({ min: 0, max: 10 }) });
  const points = fc.oneof(fc.array(point, { minLength: 2, maxLength: 8 }), fc.array(point, { minLength: 100, maxLength: 200 }));
  return fc.array(
    points.map((list) => ({ points: list.toSorted((a, b) => a.at - b.at) })),
    { minLength: 1, maxLength: 3 }
  );
};

const inputs = fc.record({
  series: fc.tuple(starts, spans).chain(seriesWithin),
  width: fc.integer({ min: 260, max: 1440 }),
  height: fc.integer({ min: 140, max: 420 }),
  offsetAt: offsets,
});

const pointsOf = ({ lines }) => lines.flatMap(({ points }) => points);
const isAscending = (numbers) => numbers.every((number, index) => !index || number >= numbers[index - 1]);
const chartOf = (points, width = 320) => layOutChart({ series: [{ points }], width, height: 240, offsetAt: () => 0 });
const labelsOf = (chart) => chart.timeTicks.map(({ label }) => label);

describe('for any ratings', () => {
  test('every rating is drawn inside the plot, and lines run left to right', () =>
    check(inputs, (input) => {
      const chart = layOutChart(input);
      const { left, right, top, bottom } = chart.plot;
      const isInside = ({ x, y }) => x > left && x < right && y >= top - 1e-9 && y <= bottom + 1e-9;
      expect(pointsOf(chart)).toHaveLength(pointsOf({ lines: input.series }).length);
      for (const { points, corners, path } of chart.lines) {
        expect([...points, ...corners].every(isInside)).toBe(true);
        expect(isAscending(corners.map(({ x }) => x))).toBe(true);
        expect(path).toMatch(/^M[\d.]+ [\d.]+(L[\d.]+ [\d.]+)*$/);
      }
    }));

  test('height depends on the value alone, from 0 at the bottom to 10 at the top', () =>
    check(inputs, (input) => {
      const chart = layOutChart(input);
      const { top, bottom } = chart.plot;
      const isTrue = ({ y, value }) => Math.abs(((bottom - y) / (bottom - top)) * 10 - value) < 1e-6;
      expect([...pointsOf(chart), ...chart.valueTicks].every(isTrue)).toBe(true);
    }));

  test('equal times take equal room, for ratings and ticks alike', () =>
    check(inputs, (input) => {
      const chart = layOutChart(input);
      const marks = [...pointsOf(chart), ...chart.timeTicks].toSorted((a, b) => a.at - b.at);
      const [first, last] = [marks[0], marks.at(-1)];
      const perMs = last.at === first.at ? 0 : (last.x - first.x) / (last.at - first.at);
      expect(marks.every(({ at, x }) => Math.abs(first.x + (at - first.at) * perMs - x) < 1e-3)).toBe(true);
      if (perMs) expect(last.x - first.x).toBeGreaterThan(input.width * 0.75);
    }));

  test('the time axis has a label, and labels neither overlap nor leave the chart', () =>
    check(inputs, (input) => {
      const edges = layOutChart(input).timeTicks.flatMap(({ labelX, label }) => [labelX - labelWidth(label) / 2, labelX + labelWidth(label) / 2]);
      expect(edges.length).toBeGreaterThan(0);
      expect(isAscending([0, ...edges, input.width])).toBe(true);
    }));

  test('a line goes through its ratings, unless they are too many to tell apart', () =>
    check(inputs, (input) => {
      for (const { points, corners, isAveraged } of layOutChart(input).lines) {
        if (points.length <= 8) expect({ isAveraged, corners }).toEqual({ isAveraged: false, corners: points });
        expect(corners.length).toBeLessThanOrEqual(input.width / 10);
      }
    }));

  test('pointing at a rating finds one in that very place', () =>
    check(inputs, fc.nat(), (input, index) => {
      const chart = layOutChart(input);
      const { x, y } = pointsOf(chart)[index % pointsOf(chart).length];
      expect(nearestPoint(chart, { x, y })).toMatchObject({ x, y });
    }));

  test('a trend line stays inside its box', () =>
    check(inputs, ({ series: [{ points }] }) => {
      const { corners } = layOutTrend({ points, width: 70, height: 30, inset: 3 });
      expect(corners.every(({ x, y }) => x >= 3 && x <= 67 && y >= 3 && y <= 27)).toBe(true);
    }));
});

test('fewer than two ratings make no chart, but one from each perspective does', () => {
  const point = { at: 5, value: 0 };
  expect([chartOf([]), chartOf([point]), layOutTrend({ points: [point], width: 70, height: 30, inset: 3 })]).toEqual([null, null, null]);
  expect(layOutChart({ series: [{ points: [point] }, { points: [point] }], width: 320, height: 240, offsetAt: () => 0 }).lines).toHaveLength(2);
});

test('two ratings a second apart span the chart, on an axis of seconds', () => {
  const at = Date.UTC(2027, 0, 6, 14);
  const chart = chartOf([
    { at, value: 3 },
    { at: at + 1000, value: 6 },
  ]);
  expect(labelsOf(chart)).toEqual(['14:00:00', '14:00:01']);
});

test('1,000 ratings over five years become a calm line on an axis of years', () => {
  const points = Array.from({ length: 1000 }, (_, index) => ({ at: Date.UTC(2021, 11) + index * 1.826 * DAY, value: index % 2 ? 8 : 2 }));
  const chart = chartOf(points);
  expect(labelsOf(chart)).toEqual(['2022', '2023', '2024', '2025', '2026']);
  const { top, bottom } = chart.plot;
  for (const { y } of chart.lines[0].corners) expect(Math.abs(y - (top + bottom) / 2)).toBeLessThan(3);
});

test('ticks fall on local midnight, also across a change of the clocks', () => {
  const ticks = timeTicks({ from: new Date(2026, 2, 6, 12).getTime(), to: new Date(2026, 2, 10, 12).getTime(), most: 6, offsetAt: deviceOffset });
  expect(ticks).toEqual([7, 8, 9, 10].map((day) => ({ at: new Date(2026, 2, day).getTime(), label: `${day} Mar` })));
});

test('twenty goals can be told apart without colour', () => {
  const looks = Array.from({ length: 20 }, (_, index) => comparisonStyle(index)).map(
    ({ shape, dash }) => `${markerPath(shape, { x: 9, y: 9 }, 4)} ${dash}`
  );
  expect(new Set(looks).size).toBe(20);
});
