import { caseEntity } from '../../../common/entities/cases.js';
import { formatAnswer, isSearchable } from '../../../common/procedures.js';
import { allows, canRead } from '../../../common/rights.js';
import { foldedWords } from '../../../common/text.js';
import { requireReadable } from '../access/checks.js';
import { allOf, anyOf, sql } from '../db/sql.js';
import { readCaseFields } from './caseFields.js';

// Each word has a space before it, so that LIKE can ask for the beginning of any word.
export const wordsOf = (text) => ` ${foldedWords(text).join(' ')}`;

/** The words of a case's own fields, kept apart by field because each has its own right. */
export const fieldWordsOf = (fields, answers) =>
  Object.fromEntries(
    fields.filter((field) => isSearchable(field) && field.id in answers).map((field) => [field.id, wordsOf(formatAnswer(field, answers[field.id]))])
  );

const beginsWord = (words, start) => sql`${words} LIKE ${`% ${start}%`}`;

/** Each word of the query must begin a word of the name, or of one of the organisation's own fields that the viewer may read. */
export const caseMatches = async (viewer, query) => {
  const fields = canRead(viewer.rights, caseEntity, 'customFields') ? await readCaseFields() : [];
  const fieldIds = fields.map(({ id }) => id).filter((id) => allows(viewer.rights, `case.${id}`, 'read'));
  if (!fieldIds.length) requireReadable(viewer, caseEntity, 'clientName');

  const inName = (word) => canRead(viewer.rights, caseEntity, 'clientName') && beginsWord(sql`cases."nameWords"`, word);
  // The first test is the cheap one, and rules out nearly every case.
  const inFields = (word) =>
    fieldIds.length &&
    allOf(
      beginsWord(sql`cases."fieldWords"::text`, word),
      sql`EXISTS (SELECT FROM jsonb_each_text(cases."fieldWords") WHERE key = ANY(${fieldIds}) AND ${beginsWord(sql`value`, word)})`
    );
  return allOf(...[...new Set(foldedWords(query))].map((word) => anyOf(inName(word), inFields(word))));
};
