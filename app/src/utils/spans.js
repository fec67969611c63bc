import dayjs from 'dayjs';
import { addDays, DAY, HOUR } from '../../../common/dates.js';
import { dateOf, formatInstant, formatShortDate, formatTime, instantOf, today } from './time';

// Days and weeks are those of the device's zone, and weeks begin on Monday. A role can hide a span's `start` or `end`.

export const mondayOf = (date) => addDays(date, -((dayjs(date).day() + 6) % 7));

export const datesOfWeek = (date) => Array.from({ length: 7 }, (_, index) => addDays(mondayOf(date), index));

/** The `from` and `to` of a list of so many days. */
export const periodFrom = (date, days) => ({ from: instantOf(date), to: instantOf(addDays(date, days)) });

export const weekAround = (date) => periodFrom(mondayOf(date), 7);

export const startsOn = (span, date) => dateOf(span.start) === date;

export const touches = (span, date) => startsOn(span, date) || (span.start < instantOf(date) && span.end > instantOf(date));

/** The span that a new record starts out with: the next full hour, or 09:00 on another day. */
export const usualHourOn = (date = today()) => {
  const start = date === today() ? dayjs().add(1, 'hour').startOf('hour').valueOf() : instantOf(date, '09:00');
  return { start, end: start + HOUR };
};

/** "4–10 Jan" or "25 Jan – 7 Feb" */
export const formatPeriod = (first, last) =>
  first.slice(0, 7) === last.slice(0, 7) ? `${Number(first.slice(8))}–${formatShortDate(last)}` : [first, last].map(formatShortDate).join(' – ');

/** "Mon 11 Jan" */
export const formatWeekday = (date) => `${dayjs(date).format('ddd')} ${formatShortDate(date)}`;

/** "14:00–15:30", with dates where times alone would mislead. */
export const formatTimes = ({ start, end }) =>
  end - start >= DAY ? `${formatInstant(start)} – ${formatInstant(end)}` : [start, end].filter(Number.isFinite).map(formatTime).join('–');

/** "Mon 11 Jan, 14:00–15:30" */
export const formatSpan = ({ start, end }) => {
  if (start === undefined) return '';
  const withDay = (instant) => `${formatWeekday(dateOf(instant))}, ${formatTime(instant)}`;
  if (end === undefined) return withDay(start);
  return dateOf(start) === dateOf(end) ? `${withDay(start)}–${formatTime(end)}` : `${withDay(start)} – ${withDay(end)}`;
};
