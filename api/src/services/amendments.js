import { entries } from '../access/entry.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden } from '../errors.js';
import { indexEntry, unindexEntry } from './entryIndex.js';
import { emit } from './signals.js';

/** The entry that an amendment belongs under, if it can be amended. An amendment of an amendment goes under the same original. */
export const findOriginal = async (viewer, amendment, { lock = false } = {}) => {
  const amended = await entries.find(viewer, amendment.amendsId, { lock });
  if (amended.state !== 'final') throw conflict('entry_draft', 'A draft is edited, not amended.');
  if (amended.enteredInError) throw conflict('entered_in_error', 'This entry was marked as entered in error, so it takes no more amendments.');
  if (amendment.enteredInError && amended.amendsId) throw conflict('is_amendment', 'An amendment is corrected by another amendment.');
  if (amendment.enteredInError && amended.authorId !== viewer.id) {
    throw forbidden('Only its author can mark an entry as entered in error. You can add an amendment.');
  }
  return amended.amendsId ? entries.find(viewer, amended.amendsId, { lock }) : amended;
};

/** `original` was read with a lock before the amendment became final. */
export const afterAmending = async (viewer, original, amendment) => {
  if (!amendment.enteredInError) return indexEntry(original, [...(original.amendments ?? []), amendment]);
  await unindexEntry(original.id);
  await sql`UPDATE entries SET "enteredInError" = true WHERE "amendsId" = ${original.id} AND state = 'final' AND NOT "enteredInError"`.run();
  const row = await entries.update(viewer, original, { enteredInError: true });
  return emit('entry.enteredInError', { viewer, row, reason: amendment.text });
};
