import { addDays, formatDate, HOUR, MINUTE } from '../../../common/dates.js';

// Every zone is a multiple of this away from UTC.
const OFFSET_STEP = 15 * MINUTE;

// Making a formatter costs far more than using one. The Swedish format is 'YYYY-MM-DD HH:mm'.
const formatters = new Map();
const wallClock = (instant, timeZone) => {
  if (!formatters.has(timeZone)) formatters.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }));
  return formatters.get(timeZone).format(instant);
};

export const dateIn = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

export const timeIn = (instant, timeZone) => wallClock(instant, timeZone).slice(11);

/** "6 Jan 2027, 14:00" */
export const formatInstantIn = (instant, timeZone) => `${formatDate(dateIn(instant, timeZone))}, ${timeIn(instant, timeZone)}`;

/** Found by halving, because where the clocks change at midnight there are two of those, or none. */
export const startOfDate = (date, timeZone) => {
  const midnightInUtc = Date.parse(date);
  let [before, within] = [midnightInUtc - 16 * HOUR, midnightInUtc + 16 * HOUR];
  while (within - before > OFFSET_STEP) {
    const middle = (before + within) / 2;
    if (Date.parse(dateIn(middle, timeZone)) < midnightInUtc) before = middle;
    else within = middle;
  }
  return within;
};

/** The first instant after the date, so that a period includes its last day. */
export const endOfDate = (date, timeZone) => startOfDate(addDays(date, 1), timeZone);
