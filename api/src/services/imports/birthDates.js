import { addDays, formatDate } from '../../../../common/dates.js';
import * as schemas from '../../../../common/schemas.js';
import { fold } from '../../../../common/text.js';

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/;

const monthNames = Array.from({ length: 12 }, (_, month) =>
  ['en', 'de', 'fr'].map((locale) => fold(new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' }).format(Date.UTC(2000, month))))
);
const monthNumber = (word) => {
  const months = monthNames.flatMap((names, index) => (names.some((name) => name.startsWith(word)) ? [index + 1] : []));
  return word.length >= 3 && months.length === 1 ? months[0] : null;
};

// Nobody is born in the future, so a year of two digits is the latest one that has begun.
const fullYear = (year, today) => {
  if (year.length !== 2) return year;
  const thisCentury = today.slice(0, 2) + year;
  return thisCentury <= today.slice(0, 4) ? thisCentury : String(thisCentury - 100);
};

/** The dates that a cell can mean: `{ certain }`, or `{ dayFirst, monthFirst }` with the separator. One that does not exist is null. */
const readingsOf = (cell, today, daysLater) => {
  const dateOf = (year, month, day) =>
    schemas.date.safeParse(`${fullYear(year, today)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
  const text = fold(cell.replace(TIME_OF_DAY, ''));

  if (/^\d{5}(\.0+)?$/.test(text)) return { certain: addDays(SPREADSHEET_DAY_ZERO, Number(text) + daysLater) };
  const yearFirst = text.match(/^(\d{4})[-./ ]+(\d\d?)[-./ ]+(\d\d?)\.?$/) ?? text.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (yearFirst) return { certain: dateOf(...yearFirst.slice(1)) };

  const [, first, separator, second, year] = text.match(/^(\d\d?)([-./ ]) ?(\d\d?)[-./ ]+(\d\d|\d{4})$/) ?? [];
  if (year) return { separator, dayFirst: dateOf(year, second, first), monthFirst: dateOf(year, first, second) };

  const month = (text.match(/\p{L}+/gu) ?? []).map(monthNumber).findLast(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  if (!month || numbers.length !== 2) return { certain: null };
  const [day, namedYear] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
  return { certain: dateOf(namedYear, month, day) };
};

const orders = ['dayFirst', 'monthFirst'];

const settledOrder = (readings) => {
  const proven = orders.filter((order, index) => readings.some((reading) => reading[order] && !reading[orders[1 - index]]));
  return proven.length === 1 ? proven[0] : undefined;
};

/**
 * Reads a column of birth dates. Whether the day comes first is settled by the column, by dots, or else by `answer`.
 * Gives `{ date }` or `{ problem }` for each cell, and the question that `answer` replies to, if there is one.
 */
export const readBirthDates = (cells, { today, daysLater = 0, answer }) => {
  const readings = cells.map((cell) => (cell ? readingsOf(cell, today, daysLater) : {}));
  const separators = [...new Set(readings.map(({ separator }) => separator))];
  const settled = new Map(
    separators.map((separator) => {
      const alike = readings.filter((reading) => reading.separator === separator);
      const dotted = separator === '.' && alike.every((reading) => reading.dayFirst || !reading.monthFirst);
      return [separator, dotted ? 'dayFirst' : settledOrder(alike)];
    })
  );
  const isOpen = ({ separator, dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst && !settled.get(separator);

  const dates = readings.map((reading, index) => {
    const cell = cells[index];
    if (!cell) return { date: null };
    if (isOpen(reading) && !answer) {
      return {
        problem: `Birth date “${cell}” can be ${formatDate(reading.dayFirst)} or ${formatDate(reading.monthFirst)}. Choose which comes first.`,
      };
    }
    const date = reading.certain ?? reading[settled.get(reading.separator) ?? answer] ?? reading.dayFirst ?? reading.monthFirst;
    if (!date) return { problem: `Birth date “${cell}” is not a date. Write it like 2011-03-01.` };
    return date > today ? { problem: `Birth date “${cell}” is in the future.` } : { date };
  });

  const example = readings.findIndex(isOpen);
  if (example < 0) return { dates };
  const { dayFirst, monthFirst } = readings[example];
  const choices = { dayFirst: `${formatDate(dayFirst)} (day first)`, monthFirst: `${formatDate(monthFirst)} (month first)` };
  return { dates, question: { key: 'dateOrder', text: `Which birth date is “${cells[example]}”?`, choices, answer: answer ?? null } };
};
