/**
 * The search index: one row for each final entry with its amendments, ordered by file and time, so that a search reads only
 * the files asked for however many others there are, and saving adds a single row.
 *   words  the folded words of each field, kept apart because each field has its own right
 *   sieve  a Bloom filter of the words' beginnings. It sits in the B-tree, and rules out most rows without reading them.
 */
import { entryEntity } from '../../../common/entities/entries.js';
import { searchedKeys, searchedTexts, searchWords } from '../../../common/entrySearch.js';
import { allows, canRead } from '../../../common/rights.js';
import * as schemas from '../../../common/schemas.js';
import { sql } from '../db/sql.js';
import { withCommit, writeCollected } from '../db/transaction.js';
import { lastOfEach } from '../utils/lastOfEach.js';

// Stored sieves depend on these and on the hash below: a change needs a migration that indexes everything again.
const SIEVE_BITS = 2048;
const LONGEST_BEGINNING = 7;
// First letters have bits of their own, so that a search for one letter is exact.
const INITIAL_BITS = 128;

/* eslint-disable no-bitwise */
const sieveOf = (words) => {
  const bytes = Buffer.alloc(SIEVE_BITS / 8);
  const set = (bit) => (bytes[bit >>> 3] |= 1 << (bit & 7));
  for (const word of words) {
    let hash = Math.imul(0x811c9dc5 ^ word.charCodeAt(0), 0x01000193);
    set(word.charCodeAt(0) % INITIAL_BITS);
    for (let at = 1; at < Math.min(word.length, LONGEST_BEGINNING); at += 1) {
      hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
      const mixed = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
      // Two bits each: with one, a rare beginning would often share its bit with "th" and let everything through.
      set(INITIAL_BITS + ((mixed >>> 16) % (SIEVE_BITS - INITIAL_BITS)));
      set(INITIAL_BITS + ((mixed & 0xffff) % (SIEVE_BITS - INITIAL_BITS)));
    }
  }
  return `x${bytes.toString('hex')}`;
};
/* eslint-enable no-bitwise */

/** The row of entry_words for an entry and its amendments. */
export const indexRowOf = (entry, amendments = []) => {
  const texts = {};
  for (const { key, text } of [entry, ...amendments].flatMap(searchedTexts)) texts[key] = `${texts[key] ?? ''} ${text}`;
  const wordLists = Object.entries(texts).map(([key, text]) => [key, searchWords(text)]);
  return {
    id: entry.id,
    fileId: entry.caseId ?? entry.groupId,
    occurredAt: entry.occurredAt,
    createdAt: entry.createdAt,
    sieve: sieveOf(wordLists.flatMap(([, words]) => words)),
    // Each word has a space before it, so that LIKE can ask for the beginning of any word.
    words: Object.fromEntries(wordLists.map(([key, words]) => [key, ` ${words.join(' ')}`])),
  };
};

const storing = (rows) => sql`
  INSERT INTO entry_words SELECT * FROM json_populate_recordset(NULL::entry_words, ${JSON.stringify(lastOfEach(rows, ({ id }) => id))})
  ON CONFLICT (id) DO UPDATE SET sieve = excluded.sieve, words = excluded.words RETURNING 1`;

export const indexEntry = (entry, amendments) => withCommit(storing, indexRowOf(entry, amendments));

export const unindexEntry = async (id) => {
  await writeCollected();
  await sql`DELETE FROM entry_words WHERE id = ${id}`.run();
};

/** True for every row of entry_words that matches, and for a few others. */
export const mayMatch = (words) => sql`sieve | ${sieveOf(words)}::bit(2048) = sieve`;

const isReadableKey = ({ rights }) => {
  const answerIds = Object.keys(rights)
    .map((right) => right.replace(/^entry\./, ''))
    .filter((key) => schemas.id.safeParse(key).success);
  const named = [...searchedKeys, ...answerIds];
  const readsAnswers = canRead(rights, entryEntity, 'answers');
  const readable = named.filter((key) =>
    searchedKeys.includes(key) ? canRead(rights, entryEntity, key) : readsAnswers && allows(rights, `entry.${key}`, 'read')
  );
  const readsOtherAnswers = readsAnswers && allows(rights, 'entry.*', 'read');
  return sql`key = ANY(${readable}) OR (${readsOtherAnswers} AND key <> ALL(${named}))`;
};

/** Whether the entry with this id matches in the fields that the viewer may read. */
export const matches = (viewer, idColumn, words) => sql`
  (SELECT string_agg(value, '') FROM entry_words checked, jsonb_each_text(words) WHERE checked.id = ${idColumn} AND (${isReadableKey(viewer)}))
  LIKE ALL (${words.map((word) => `% ${word}%`)})`;
