import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { addDays, formatDate } from '../../../common/dates.js';

dayjs.extend(utc);
dayjs.extend(timezone);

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

export const startOfDate = (date, timeZone) => dayjs.tz(date, timeZone).valueOf();

/** The first instant after the date, so that a period includes its last day. */
export const endOfDate = (date, timeZone) => startOfDate(addDays(date, 1), timeZone);
