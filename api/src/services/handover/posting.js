import { sql } from '../../db/sql.js';
import { withCommit, writeCollected } from '../../db/transaction.js';
import { lastOfEach } from '../../utils/lastOfEach.js';
import { announce } from '../live/announce.js';

const announceTo = async (id, kind, { caseIds = [], groupId, userIds = [] }) => {
  const message = { event: 'handover.added', id };
  const [caseId, ...otherCaseIds] = caseIds;
  await announce(message, { caseId, groupId, userIds, right: kind });
  for (const otherCaseId of otherCaseIds) await announce(message, { caseId: otherCaseId, right: kind });
};

const idsOf = ({ caseIds = [], groupId, userIds = [] }) => [...caseIds, groupId, ...userIds].filter(Boolean);

const posting = (items) => sql`
  INSERT INTO handover_items
  SELECT * FROM json_populate_recordset(NULL::handover_items, ${JSON.stringify(lastOfEach(items, ({ id, placeId }) => id + placeId))})
  ON CONFLICT (id, "placeId") DO UPDATE SET at = excluded.at, "byUserId" = excluded."byUserId"
  WHERE handover_items.kind = excluded.kind RETURNING 1`;

/** Puts a record at the top of the books of its places (`caseIds`, `groupId`, `userIds`), unread for all but the viewer. */
export const postItem = async (viewer, kind, id, places) => {
  // One time for all places: that is how a book joins their rows into one item.
  const at = Date.now();
  for (const placeId of idsOf(places)) await withCommit(posting, { id, placeId, kind, at, byUserId: viewer?.id });
  await announceTo(id, kind, places);
};

/** Callers choose their records' ids, so the same id can stand for records of two kinds. */
export const withdrawItem = async (kind, id) => {
  await writeCollected();
  await sql`DELETE FROM handover_items WHERE id = ${id} AND kind = ${kind}`.run();
};
