import { linePath } from './shapes.js';
import { timeTicks } from './timeTicks.js';

export const TOO_FEW_RATINGS = 'Not enough ratings to chart.';
export const AVERAGED_LINE = 'Where ratings lie close together, the line shows their average.';

const HIGHEST = 10;
const margin = { left: 28, right: 4, top: 10, bottom: 28 };
// Keeps the first and last marker inside the plot.
const INSET = 10;
const ROOM_FOR_A_MARKER = 10;
const AVERAGING_WIDTH = 18;
const MOST_STRIPS = 24;
const ROOM_FOR_A_TICK = 46;
const MOST_TICKS = 8;
const LABEL_GAP = 6;

/** A generous guess at the width of an axis label, which is 12 units high. */
export const labelWidth = (label) => label.length * 7;

const mean = (points, key) => points.reduce((sum, point) => sum + point[key], 0) / points.length;

const scale = (from, to, start, end) => (value) => (from === to ? (start + end) / 2 : start + ((value - from) / (to - from)) * (end - start));

// A line through hundreds of ratings is a solid block, so each strip of the plot gets one point.
const averaged = (points, width) => {
  const stripWidth = Math.max(AVERAGING_WIDTH, width / MOST_STRIPS);
  const strips = new Map();
  for (const point of points) {
    const strip = Math.floor((point.x - points[0].x) / stripWidth);
    if (!strips.has(strip)) strips.set(strip, []);
    strips.get(strip).push(point);
  }
  return [...strips.values()].map((strip) => ({ x: mean(strip, 'x'), y: mean(strip, 'y') }));
};

const withoutOverlaps = (ticks) =>
  ticks.reduce((kept, tick) => {
    const last = kept.at(-1);
    const isClear = !last || tick.labelX - last.labelX >= (labelWidth(tick.label) + labelWidth(last.label)) / 2 + LABEL_GAP;
    return isClear ? [...kept, tick] : kept;
  }, []);

/**
 * Lays out a line chart of ratings on a fixed 0–10 axis and a true time axis; null with fewer than two ratings.
 * Each of `series` has `points`, oldest first, each with `at` and `value`. Other keys of both are passed through.
 * A line gets `path`, the `corners` that it runs through, and `isAveraged` if those are not its points.
 */
export const layOutChart = ({ series, width, height, offsetAt }) => {
  const drawn = series.filter(({ points }) => points.length);
  if (drawn.reduce((count, { points }) => count + points.length, 0) < 2) return null;

  const plot = { left: margin.left, right: width - margin.right, top: margin.top, bottom: height - margin.bottom };
  const room = plot.right - plot.left - 2 * INSET;
  const from = Math.min(...drawn.map(({ points }) => points[0].at));
  const to = Math.max(...drawn.map(({ points }) => points.at(-1).at));
  const xOf = scale(from, to, plot.left + INSET, plot.right - INSET);
  const yOf = scale(0, HIGHEST, plot.bottom, plot.top);

  const lines = drawn.map((line) => {
    const points = line.points.map((point) => ({ ...point, x: xOf(point.at), y: yOf(point.value) }));
    const isAveraged = points.length > room / ROOM_FOR_A_MARKER;
    const corners = isAveraged ? averaged(points, room) : points;
    return { ...line, points, corners, isAveraged, path: linePath(corners) };
  });

  const ticks = timeTicks({ from, to, offsetAt, most: Math.min(MOST_TICKS, Math.max(2, room / ROOM_FOR_A_TICK)) }).map(({ at, label }) => {
    const half = labelWidth(label) / 2;
    return { at, label, x: xOf(at), labelX: Math.min(Math.max(xOf(at), half), width - half) };
  });

  return { plot, from, to, lines, timeTicks: withoutOverlaps(ticks), valueTicks: [0, 2, 4, 6, 8, 10].map((value) => ({ value, y: yOf(value) })) };
};

/** The drawn point that is closest to a place on the chart. */
export const nearestPoint = (chart, { x, y }) => {
  const distance = (point) => Math.hypot(point.x - x, point.y - y);
  return chart.lines.flatMap(({ points }) => points).reduce((best, point) => (distance(point) < distance(best) ? point : best));
};

/** The small line of a goal's row, on the same two scales but without axes; null with fewer than two ratings. */
export const layOutTrend = ({ points, width, height, inset }) => {
  if (points.length < 2) return null;
  const xOf = scale(points[0].at, points.at(-1).at, inset, width - inset);
  const yOf = scale(0, HIGHEST, height - inset, inset);
  const corners = points.map(({ at, value }) => ({ x: xOf(at), y: yOf(value) }));
  return { corners, path: linePath(corners) };
};
