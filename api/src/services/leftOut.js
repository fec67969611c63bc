// What a document for the client must not show. It is read from the tables, so that a mark holds also for a worker whose role hides it.
import { foldedWords } from '../../../common/text.js';
import { sql } from '../db/sql.js';

const comparable = (name) => foldedWords(name).sort().join(' ');

/** Gives a function that takes the case's confidential contacts, archived ones too, from among an entry's participants. */
export const hidingConfidential = async (caseId) => {
  const contacts = await sql`SELECT name FROM contacts WHERE "caseId" = ${caseId} AND confidential`.all();
  const hidden = new Set(contacts.map(({ name }) => comparable(name)));
  const hide = (entry) => ({
    ...entry,
    participants: entry.participants?.filter((name) => !hidden.has(comparable(name))),
    amendments: entry.amendments?.map(hide),
  });
  return hide;
};

/** A goal file without the ratings and actions that came with an entry that is left out, or with an amendment to one. */
export const withoutLeftOut = async ({ goals, actions, ratings }, { forClient, leftOutEntryIds = [] }) => {
  const entryIds = [...actions, ...ratings].map(({ entryId }) => entryId).filter(Boolean);
  const rows = await sql`
    SELECT own.id FROM entries own JOIN entries original ON original.id IN (own.id, own."amendsId")
    WHERE own.id = ANY(${entryIds})
      AND (original.id = ANY(${leftOutEntryIds}) OR original."enteredInError" OR (original."notForClient" AND ${forClient}))`.all();
  const leftOut = new Set(rows.map(({ id }) => id));
  const isKept = ({ entryId }) => !leftOut.has(entryId);
  return { goals, actions: actions.filter(isKept), ratings: ratings.filter(isKept) };
};
