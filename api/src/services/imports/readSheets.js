import { parse } from 'csv-parse/sync';
import { badInput } from '../../errors.js';
import { findHeadings, ROWS_ABOVE_HEADINGS } from './headings.js';
import { readText } from './readText.js';
import { isVCard, readVCards } from './vCard.js';
import { readWorkbook } from './workbook.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

const unreadable = (cause) => badInput({ file: `${cause} Choose a vCard, CSV or XLSX file.` });

const parseCsv = (text, delimiter, options) =>
  parse(text, { delimiter, record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true, ...options });

/** The delimiter is the one under which the most headings appear, so that a title with a comma in it misleads nothing. */
const readCsv = (text) => {
  const trials = DELIMITERS.map((delimiter) => {
    const rows = parseCsv(text, delimiter, { to: ROWS_ABOVE_HEADINGS, skip_records_with_error: true });
    return { delimiter, known: findHeadings(rows).known, cells: rows.flat().length };
  });
  const [{ delimiter }] = trials.sort((a, b) => b.known - a.known || b.cells - a.cells);
  try {
    return parseCsv(text, delimiter);
  } catch (error) {
    throw badInput({ file: `Row ${error.records + 1} has a quotation mark that is never closed. Correct it and try again.` });
  }
};

/** A file's tables, each `{ name, rows }` with cells of text. Its content says what it is: names and types of uploads are often wrong. */
export const readSheets = async (bytes, country) => {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);
  if (signature === OLD_EXCEL_SIGNATURE) throw unreadable('This workbook is in the old XLS format, or has a password.');
  const text = readText(bytes, country);
  if (text === null) throw unreadable('This file is not a list of contacts.');
  return [isVCard(text) ? { rows: readVCards(text), isCards: true } : { rows: readCsv(text) }];
};
