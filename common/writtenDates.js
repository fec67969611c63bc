import { formatDate } from './dates.js';
import * as schemas from './schemas.js';
import { fold } from './text.js';

const monthNames = [
  'january januar janvier',
  'february februar fevrier',
  'march marz mars',
  'april avril',
  'may mai',
  'june juni juin',
  'july juli juillet',
  'august aout',
  'september septembre',
  'october oktober octobre',
  'november novembre',
  'december dezember decembre',
].map((names) => names.split(' '));

const monthNumber = (word) => {
  const months = monthNames.flatMap((names, index) => (names.some((name) => name.startsWith(word)) ? [index + 1] : []));
  return word.length >= 3 && months.length === 1 ? months[0] : null;
};

const fullYear = (year, latestYear) => (year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year);

/**
 * The dates that a text can mean: `{ certain }`, or `{ dayFirst, monthFirst }` with the separator. One that does not exist is null.
 * A year of two digits is the last such year up to `latestYear`.
 */
export const readingsOfDate = (written, latestYear) => {
  const dateOf = (year, month, day) =>
    schemas.date.safeParse(`${fullYear(year, latestYear)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
  const text = fold(written).trim();

  const yearFirst = text.match(/^(\d{4})[-./ ]+(\d\d?)[-./ ]+(\d\d?)\.?$/) ?? text.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (yearFirst) return { certain: dateOf(...yearFirst.slice(1)) };

  const [, first, separator, second, year] = text.match(/^(\d\d?)([-./ ]) ?(\d\d?)[-./ ]+(\d\d|\d{4})$/) ?? [];
  if (year) return { separator, dayFirst: dateOf(year, second, first), monthFirst: dateOf(year, first, second) };

  const month = (text.match(/\p{L}+/gu) ?? []).map(monthNumber).filter(Boolean).pop();
  const numbers = text.match(/\d+/g) ?? [];
  if (!month || numbers.length !== 2) return { certain: null };
  const [day, namedYear] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return { certain: dateOf(namedYear, month, day) };
};

// Goals and reviews are planned a few years ahead, while a birth date can lie far back.
const YEARS_AHEAD = 10;

/** A date typed into a form, as `{ value }` or `{ problem }`. Without a year it is in this one. With dots the day comes first. */
export const readTypedDate = (typed, today) => {
  const thisYear = Number(today.slice(0, 4));
  const readings = [typed, `${typed} ${thisYear}`].map((text) => readingsOfDate(text, thisYear + YEARS_AHEAD));
  const { certain, separator, dayFirst, monthFirst } = readings.find((reading) => reading.certain || reading.separator) ?? {};
  const dates = [...new Set([certain, dayFirst, separator !== '.' && monthFirst].filter(Boolean))];
  if (dates.length === 1) return { value: dates[0] };
  return { problem: dates.length ? `Is this ${dates.map(formatDate).join(' or ')}? Write the month's name.` : `Write it like ${formatDate(today)}.` };
};

/** A typed time such as "9", "930", "14.00" or "2 pm", as `{ value }` ('HH:mm') or `{ problem }`. */
export const readTypedTime = (typed) => {
  const [, hours, minutes = '00', half] = typed.trim().match(/^(\d\d??)(?:[:.,h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?|h|uhr)?$/i) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return { problem: 'Write it like 14:00.' };
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  return { value: `${String(hour).padStart(2, '0')}:${minutes}` };
};
