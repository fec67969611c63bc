import { can } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { appointments } from './appointment.js';
import { entries } from './entry.js';
import { files } from './file.js';
import { stillAssigned } from './membership.js';
import { notices } from './notice.js';

/** What a handover book holds. An item's time repeats the field `timeRight`, and is hidden with it. */
export const itemKinds = {
  entry: { store: entries, timeRight: 'entry.finalizedAt' },
  file: { store: files, timeRight: 'file.at' },
  appointment: { store: appointments },
  notice: { store: notices },
};

const readableKinds = (viewer) => Object.keys(itemKinds).filter((kind) => can(viewer.rights, itemKinds[kind].store.entity));

const casesOfBook = (viewer, groupId) => {
  if (!groupId) return sql`TRUE`;
  return can(viewer.rights, 'case.groupIds') ? sql`"caseId" IN (SELECT "caseId" FROM group_cases WHERE "groupId" = ${groupId})` : sql`FALSE`;
};

/**
 * The viewer's places in a book, as `places` with the `kinds` that each shows and the time `readUpTo`, which is never before the day
 * of joining. A group's book has the group and the viewer's cases in it; the `team` book has all their cases; neither means everything.
 */
export const placesOfBook = (viewer, { groupId, team }) => {
  const kinds = sql`${readableKinds(viewer)}::text[]`;
  const { timeZone } = viewer.organisation;
  // OFFSET keeps the planner from working out `readUpTo` again for every item.
  return sql`(
    SELECT joined."placeId", kinds,
      greatest("readUpTo", (extract(epoch FROM date_trunc('day', to_timestamp("joinedAt" / 1000), ${timeZone})) * 1000)::bigint - 1) AS "readUpTo"
    FROM (
      SELECT "caseId" AS "placeId", "joinedAt", ${kinds} AS kinds FROM case_members
      WHERE "userId" = ${viewer.id} AND ${stillAssigned(viewer.today)} AND ${casesOfBook(viewer, groupId)}
      UNION ALL
      SELECT "groupId", "joinedAt", ${kinds} FROM group_members
      WHERE "userId" = ${viewer.id} AND ${groupId ? sql`"groupId" = ${groupId}` : sql`${!team}::boolean`}
      UNION ALL
      SELECT ${viewer.id}::uuid, ${viewer.createdAt}::bigint, ${groupId ? sql`'{notice}'` : kinds}
    ) joined
    LEFT JOIN handover_bookmarks bookmark ON bookmark."userId" = ${viewer.id} AND bookmark."placeId" = joined."placeId"
    OFFSET 0
  ) places`;
};

export const isInPlace = sql`handover_items."placeId" = places."placeId" AND kind = ANY(places.kinds)`;

/** For an item beside its row of `places`. */
export const isPastBookmark = (viewer) => sql`at > places."readUpTo" AND "byUserId" IS DISTINCT FROM ${viewer.id}`;

export const lacksMarker = (viewer, item) =>
  sql`coalesce((SELECT "readAt" FROM handover_reads WHERE "userId" = ${viewer.id} AND "itemId" = ${item}.id), 0) < ${item}.at`;

export const isUnread = (viewer) => sql`${isPastBookmark(viewer)} AND ${lacksMarker(viewer, sql`handover_items`)}`;
