import { caseEntity } from '../../../../common/entities/cases.js';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { columnTargets, importedFields, joinedTargets } from '../../../../common/importColumns.js';
import { fold } from '../../../../common/text.js';
import { validate } from '../../../../common/validation.js';
import { badInput } from '../../errors.js';
import { withLostPrefix } from '../../utils/phoneNumbers.js';
import { readBirthDates } from './birthDates.js';
import { guessMapping } from './headings.js';
import { readTable } from './readTable.js';

const YES = new Set(['yes', 'y', 'x', 'true', '1', 'ja', 'j', 'wahr', '✓', '✔']);
const NO = new Set(['no', 'n', 'false', '0', 'nein', 'falsch']);
const NO_VALUE = /^(?:[-–—?]+|#?n\/a|n\.a\.|k\. ?a\.)$/i;
const NO_VALUE_IN_WORDS = /^(?:null|none|unknown)$/i;
const LONGEST_EXAMPLE = 60;

const rowSchema = contactEntity.createSchema
  .omit({ caseId: true })
  .extend({ role: contactEntity.fields.role.schema.optional(), clientName: caseEntity.fields.clientName.schema.optional() });
const labels = { ...contactEntity.fields, clientName: caseEntity.fields.clientName };

const checkMapping = (mapping, headings) => {
  if (mapping.length !== headings.length) throw badInput({ mapping: `The mapping must name each of the file's ${headings.length} columns.` });
  const twice = mapping.find((target, index) => target && !(target in joinedTargets) && mapping.indexOf(target) !== index);
  if (twice) throw badInput({ mapping: `Only one column can be “${columnTargets[twice]}”.` });
  return mapping;
};

// Null is also a family name.
const isPlaceholder = (cell, target) => NO_VALUE.test(cell) || (NO_VALUE_IN_WORDS.test(cell) && !/name$/i.test(target));

const cellsByTarget = (cells, mapping) => {
  const found = {};
  mapping.forEach((target, column) => {
    const cell = cells[column];
    if (target && cell && !isPlaceholder(cell, target)) found[target] = found[target] ? found[target] + joinedTargets[target] + cell : cell;
  });
  return found;
};

const oneLine = (text) => text?.replace(/\s+/g, ' ');

// Beside a column of first names, "Name" is the last name, unless it holds the first name too.
const fullName = (whole, first, last) =>
  oneLine(whole && (last || !first || whole.includes(first)) ? whole : [first, last ?? whole].join(' ').trim());

const readValue = (key, cell, country) => {
  const { kind, label } = contactEntity.fields[key];
  if (kind === 'boolean') {
    const word = fold(cell);
    return YES.has(word) || NO.has(word) ? { value: YES.has(word) } : { problem: `${label} “${cell}” must be yes or no.` };
  }
  if (kind !== 'phone') return { value: kind === 'text' ? cell : oneLine(cell) };
  if (/^\d[.,]\d+E\+?\d+$/i.test(cell)) {
    return { problem: `${label} “${cell}” has lost digits in the spreadsheet. Format the column as text and save the file again.` };
  }
  const digits = cell.match(/^([1-9]\d*)(?:[.,]0+)?$/)?.[1];
  return { value: digits ? withLostPrefix(digits, country) : oneLine(cell) };
};

const readRow = (found, country) => {
  const cells = { ...found, name: fullName(found.name, found.firstName, found.lastName) };
  const values = { clientName: fullName(found.clientName, found.clientFirstName, found.clientLastName) || undefined };
  const problems = [];
  for (const key of importedFields.filter((name) => cells[name])) {
    const { value, problem } = readValue(key, cells[key], country);
    if (problem) problems.push(problem);
    else values[key] = value;
  }
  return { values, problems: [...problems, ...Object.values(validate(rowSchema, values, labels).problems ?? {})] };
};

/**
 * Reads a file without looking at the database. Gives its `columns`, the `questions` that it raises,
 * and `rows` of `{ place, values, problems }`. `mapping`, `dateOrder` and `sheet` are the user's corrections and answers.
 */
export const readImport = async (bytes, { country, today, mapping: corrected, dateOrder, sheet, isForOneCase }) => {
  const { headings, headingCount, records, daysLater, question: sheetQuestion } = await readTable(bytes, { sheet, country });
  const examples = headings.map((heading, column) => records.find(({ cells }) => cells[column])?.cells[column]);
  // Address books write dozens of empty columns, which must not take the place of filled ones.
  const filledHeadings = headings.map((heading, column) => (examples[column] ? heading : ''));
  const mapping = corrected ? checkMapping(corrected, headings) : guessMapping(filledHeadings, isForOneCase);
  const found = records.map(({ cells }) => cellsByTarget(cells, mapping));
  const birthCells = found.map(({ birthDate }) => birthDate);
  const { dates, question: dateQuestion } = readBirthDates(birthCells, { today, daysLater, answer: dateOrder });

  const rows = records.map(({ place, cells }, index) => {
    const { values, problems } = readRow(found[index], country);
    const { date, problem } = dates[index];
    const isShifted = cells.slice(headingCount).some(Boolean);
    const shifted = isShifted && 'This row has more cells than there are headings. Put quotation marks around a cell that contains the separator.';
    return { place, values: { ...values, birthDate: date ?? undefined }, problems: [shifted, ...problems, problem].filter(Boolean) };
  });

  const columns = headings.map((heading, column) => ({
    heading: heading.slice(0, LONGEST_EXAMPLE) || `Column ${column + 1}`,
    example: examples[column]?.slice(0, LONGEST_EXAMPLE) ?? null,
    target: mapping[column],
  }));
  return { columns, rows, questions: [sheetQuestion, dateQuestion].filter(Boolean) };
};
