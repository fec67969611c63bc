import { DAY, formatDayAndMonth, HOUR, MINUTE } from '../dates.js';

const SECOND = 1000;
const MONTH = 30.44 * DAY;
// 1 January 1970 was a Thursday, and weeks begin on Monday.
const FIRST_MONDAY = 4 * DAY;

// A "wall time" is an instant shifted so that its UTC reading is what a local clock shows.
const isoOf = (wall) => new Date(wall).toISOString();
const dayLabel = (wall) => formatDayAndMonth(isoOf(wall).slice(0, 10));
const yearLabel = (wall) => isoOf(wall).slice(0, 4);
const monthLabel = (wall, isFirst) => {
  const month = dayLabel(wall).split(' ')[1];
  return isFirst || month === 'Jan' ? `${month} ${yearLabel(wall)}` : month;
};
const minuteLabel = (wall) => (wall % DAY === 0 ? dayLabel(wall) : isoOf(wall).slice(11, 16));
const secondLabel = (wall) => isoOf(wall).slice(11, 19);

const evenSteps = (unit, counts, label, origin = 0) =>
  counts.map((count) => {
    const length = unit * count;
    return { length, label, indexOf: (wall) => Math.floor((wall - origin) / length), wallAt: (index) => origin + index * length };
  });

const monthSteps = (counts, label) =>
  counts.map((count) => ({
    length: count * MONTH,
    label,
    indexOf: (wall) => Math.floor(((new Date(wall).getUTCFullYear() - 1970) * 12 + new Date(wall).getUTCMonth()) / count),
    wallAt: (index) => Date.UTC(1970, index * count),
  }));

const steps = [
  ...evenSteps(SECOND, [1, 2, 5, 10, 15, 30], secondLabel),
  ...evenSteps(MINUTE, [1, 2, 5, 10, 15, 30], minuteLabel),
  ...evenSteps(HOUR, [1, 2, 3, 6, 12], minuteLabel),
  ...evenSteps(DAY, [1, 2, 3, 7, 14], dayLabel, FIRST_MONDAY),
  ...monthSteps([1, 2, 3, 6], monthLabel),
  ...monthSteps([12, 24, 60, 120, 240, 600, 1200, 2400, 4800], yearLabel),
];

/**
 * Round local times from `from` to `to`, as `{ at, label }`, about `1 / most` of the span apart or more.
 * `offsetAt(instant)` is how many ms the local clock is ahead of UTC.
 */
export const timeTicks = ({ from, to, most, offsetAt }) => {
  const step = steps.find(({ length }) => length * most >= to - from) ?? steps.at(-1);
  const ticks = [];
  const first = step.indexOf(from + Math.min(offsetAt(from), offsetAt(to)));
  const last = step.indexOf(to + Math.max(offsetAt(from), offsetAt(to)));
  for (let index = first; index <= last; index += 1) {
    const wall = step.wallAt(index);
    // Where the clocks change, a wall time can be skipped or shown twice.
    const at = [from, to, wall].map((near) => wall - offsetAt(near)).find((it) => it >= from && it <= to && it + offsetAt(it) === wall);
    if (at !== undefined) ticks.push({ at, wall });
  }
  if (!ticks.length) ticks.push({ at: from, wall: from + offsetAt(from) });
  return ticks.sort((a, b) => a.at - b.at).map(({ at, wall }, index) => ({ at, label: step.label(wall, index === 0) }));
};
