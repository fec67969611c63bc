import { DAY, MINUTE } from './dates.js';
import { limits } from './limits.js';

// A span is `{ start, end }` in milliseconds. It includes its start and not its end, so spans can follow one another.

/** Real elapsed time, so a night in which the clocks change is an hour shorter or longer. */
export const minutesOf = ({ start, end }) => Math.floor((end - start) / MINUTE);

export const totalMinutesOf = (records) => records.reduce((total, { minutes }) => total + minutes, 0);

/** "1 h 30 min" */
export const formatMinutes = (minutes) => {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`].filter(Boolean).join(' ');
};

/** Back-to-back parts that differ by a minute at most, and whose minutes add up to those of the whole. */
export const splitEvenly = (span, count) => {
  const boundary = (index) => (index === count ? span.end : span.start + Math.floor((minutesOf(span) * index) / count) * MINUTE);
  return Array.from({ length: count }, (_, index) => ({ start: boundary(index), end: boundary(index + 1) }));
};

const lastingAtMost =
  (longest, inWords) =>
  ({ start, end }) => {
    if (end <= start) return { end: 'The end must be after the start.' };
    return end - start > longest ? { end: `The end must be at most ${inWords} after the start.` } : undefined;
  };

/** These give a sentence for the field at fault, or nothing. */
export const workSpanProblems = lastingAtMost(DAY, '24 hours');
export const bookingSpanProblems = lastingAtMost(limits.calendarDays * DAY, `${limits.calendarDays} days`);
export const periodProblems = ({ periodFrom, periodTo }) =>
  periodTo < periodFrom ? { periodTo: 'The last day must not be before the first.' } : undefined;
