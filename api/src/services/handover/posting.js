import { sql } from '../../db/sql.js';
import { announce } from '../live/announce.js';

const announceTo = async (id, kind, { caseIds = [], groupId, userIds = [] }) => {
  const message = { event: 'handover.added', id };
  const [caseId, ...otherCaseIds] = caseIds;
  await announce(message, { caseId, groupId, userIds, right: kind });
  for (const otherCaseId of otherCaseIds) await announce(message, { caseId: otherCaseId, right: kind });
};

const idsOf = ({ caseIds = [], groupId, userIds = [] }) => [...caseIds, groupId, ...userIds].filter(Boolean);

/** Puts a record at the top of the books of its places (`caseIds`, `groupId`, `userIds`), unread for all but the viewer. */
export const postItem = async (viewer, kind, id, places) => {
  await sql`
    INSERT INTO handover_items (id, "placeId", kind, at, "byUserId")
    SELECT ${id}, unnest(${idsOf(places)}::uuid[]), ${kind}, ${Date.now()}, ${viewer?.id}
    ON CONFLICT (id, "placeId") DO UPDATE SET at = excluded.at, "byUserId" = excluded."byUserId"`.run();
  await announceTo(id, kind, places);
};

export const withdrawItem = (id) => sql`DELETE FROM handover_items WHERE id = ${id}`.run();
