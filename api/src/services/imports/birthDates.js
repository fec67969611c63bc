import { addDays, formatDate } from '../../../../common/dates.js';
import { readingsOfDate } from '../../../../common/writtenDates.js';

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/;

const readingsOf = (cell, today, daysLater) => {
  if (/^\d{5}(\.0+)?$/.test(cell)) return { certain: addDays(SPREADSHEET_DAY_ZERO, Number(cell) + daysLater) };
  // Nobody is born in the future, so a year of two digits is the latest one that has begun.
  return readingsOfDate(cell.replace(TIME_OF_DAY, ''), Number(today.slice(0, 4)));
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
