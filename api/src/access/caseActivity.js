import { sql } from '../db/sql.js';

const MOST_COUNTED = 100;

/** For a table under the name `written`. */
export const inFile = ({ caseId, groupId }) => (caseId ? sql`written."caseId" = ${caseId}` : sql`written."groupId" = ${groupId}`);

/** Selects the entries of a case or a group that a colleague finalised or amended after an instant. */
export const newSince = (viewer, file, instant) => sql`
  SELECT coalesce(written."amendsId", written.id) AS id FROM entries written
  WHERE ${inFile(file)} AND written.state = 'final' AND written."finalizedAt" > ${instant} AND written."authorId" <> ${viewer.id}`;

export const countNewSince = (viewer, file, instant) =>
  sql`(SELECT count(DISTINCT id) FROM (${newSince(viewer, file, instant)} LIMIT ${MOST_COUNTED}::integer) latest)`;

/** When the viewer last looked at a file, or else joined it: what came before that is its history, not news. */
export const lastLook = (viewer, { caseId, groupId }) => sql`coalesce(
  (SELECT "seenAt" FROM file_visits WHERE "userId" = ${viewer.id} AND "fileId" = ${caseId ?? groupId}),
  (SELECT "joinedAt" FROM ${caseId ? sql`case_members` : sql`group_members`} written WHERE "userId" = ${viewer.id} AND ${inFile({ caseId, groupId })})
)`;

/** The select list entries that say what has been written in a case. */
export const caseActivityColumns = (viewer) => {
  const file = { caseId: sql`cases.id` };
  return sql`
    (
      SELECT max("occurredAt") FROM entries
      WHERE entries."caseId" = cases.id AND state = 'final' AND "amendsId" IS NULL AND NOT "enteredInError"
    ) AS "lastEntryAt",
    ${countNewSince(viewer, file, lastLook(viewer, file))} AS "newEntryCount"`;
};
