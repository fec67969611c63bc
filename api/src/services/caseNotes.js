import { myCaseIds } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { requireExisting } from './references.js';

/**
 * Checks the individual notes of a group's entry, and puts back those that the author could not see and so did not send.
 * Gives a function that says whether the author is on a note's case.
 */
export const checkCaseNotes = async (viewer, entry, before) => {
  const stored = before?.caseNotes ?? [];
  if (!entry.caseNotes.length && !stored.length) return () => false;
  if (!entry.groupId || entry.amendsId) throw badInput({ caseNotes: "Individual notes go with a group's entry only." });

  const mine = new Set((await myCaseIds(viewer).all()).map(({ caseId }) => caseId));
  const isStored = (caseId) => stored.some((note) => note.caseId === caseId);
  await requireExisting(
    'cases',
    entry.caseNotes.map(({ caseId }) => caseId).filter((caseId) => !isStored(caseId)),
    'caseNotes',
    'An individual note can only be for an open case of yours in this group.',
    sql`status = 'open' AND id IN (${myCaseIds(viewer)}) AND id IN (SELECT "caseId" FROM group_cases WHERE "groupId" = ${entry.groupId})`
  );
  entry.caseNotes = [...entry.caseNotes.filter(({ caseId }) => mine.has(caseId)), ...stored.filter(({ caseId }) => !mine.has(caseId))];
  return (caseId) => mine.has(caseId);
};
