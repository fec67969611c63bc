// A calendar date is a 'YYYY-MM-DD' string. Nothing here lets one pass through a local time zone.
const monthNames = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY);

export const ageOn = (birthDate, date) => Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

/** "6 Jan" */
export const formatDayAndMonth = (date) => `${Number(date.slice(8))} ${monthNames[Number(date.slice(5, 7)) - 1]}`;

/** "6 Jan 2027" */
export const formatDate = (date) => `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
