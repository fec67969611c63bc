import { limits } from '../../../../common/limits.js';
import { badInput, tooLarge } from '../../errors.js';
import { findHeadings } from './headings.js';
import { readSheets } from './readSheets.js';

const MOST_COLUMNS = 200;

// Spreadsheets mark a cell as text with a leading apostrophe, or by writing it as ="030…".
const tidy = (cell) =>
  cell
    .toWellFormed()
    .normalize()
    .replace(/\r*\n|\r/g, '\n')
    .replace(/[\0\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[+\d])/, '')
    .replace(/^```\w*$/, '');

const widthOf = (cells) => cells.findLastIndex(Boolean) + 1;

const filledCount = (cells) => cells.filter(Boolean).length;

const looksLikeData = (cells) => cells.some((cell) => /@|\d{4}/.test(cell));

/** The index of the row of headings. Unknown ones are the first full row; a list may also have none, which gives -1. */
const headingIndex = (rows) => {
  const { index, known } = findHeadings(rows);
  const widest = rows.reduce((most, cells) => Math.max(most, filledCount(cells)), 0);
  if (known >= Math.min(2, widest)) return index;
  const firstFull = rows.findIndex((cells) => filledCount(cells) > widest / 2);
  return looksLikeData(rows[firstFull]) ? firstFull - 1 : firstFull;
};

const chooseSheet = (sheets, answer) => {
  const filled = sheets.filter(({ rows }) => rows.some(widthOf));
  const lists = filled.filter(({ rows }) => findHeadings(rows).known >= 2);
  const candidates = lists.length ? lists : filled;
  if (!candidates.length) throw badInput({ file: 'This file is empty.' });
  if (candidates.length === 1) return { sheet: candidates[0] };
  const chosen = candidates.find(({ name }) => name === answer);
  const choices = Object.fromEntries(candidates.map(({ name }) => [name, name]));
  const text = `Which sheet is to be imported: ${candidates.map(({ name }) => `“${name}”`).join(' or ')}?`;
  return { sheet: chosen ?? candidates[0], question: { key: 'sheet', text, choices, answer: chosen?.name ?? null } };
};

/** A file's `headings` and its `records`, each with its `cells` and the `place` by which a person finds it again. */
export const readTable = async (bytes, { sheet: answer, country }) => {
  const sheets = (await readSheets(bytes, country)).map((sheet) => ({ ...sheet, rows: sheet.rows.map((cells) => cells.map(tidy)) }));
  const { sheet, question } = chooseSheet(sheets, answer);
  const top = headingIndex(sheet.rows);
  const named = sheet.rows[top] ?? [];
  const isRepeatedHeadings = (cells) => cells.every((cell, column) => cell === (named[column] ?? ''));

  const records = sheet.rows
    .map((cells, index) => ({ cells, place: sheet.isCards ? `Card ${index}` : `Row ${index + 1}` }))
    .filter(({ cells }, index) => index > top && widthOf(cells) && !isRepeatedHeadings(cells));
  if (!records.length) throw badInput({ file: 'This file holds no contacts.' });
  if (records.length > limits.importRows) throw tooLarge('This file is over the limit of 20,000 rows. Split it and import the parts.');

  const width = records.reduce((most, { cells }) => Math.max(most, widthOf(cells)), widthOf(named));
  if (width > MOST_COLUMNS) throw tooLarge(`This file is over the limit of ${MOST_COLUMNS} columns.`);
  const headings = Array.from({ length: width }, (_, column) => named[column] ?? '');
  return { headings, records, question, daysLater: sheet.daysLater, headingCount: filledCount(named) > 1 ? named.length : width };
};
