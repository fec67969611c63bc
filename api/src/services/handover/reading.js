import { can } from '../../../../common/rights.js';
import { isInPlace, isPastBookmark, isUnread, itemKinds, lacksMarker, placesOfBook } from '../../access/handover.js';
import { Page, readPage } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { announce } from '../live/announce.js';
import { logOpened } from '../log.js';

const MOST_COUNTED = 100;
// An item is stamped before it is committed. Bookmarks keep half a minute behind, so that none can appear under one.
const settledTime = () => Date.now() - 30_000;

const keyOf = ({ kind, id }) => `${kind} ${id}`;

const recordsOf = async (viewer, items) => {
  const records = new Map();
  for (const [kind, { store }] of Object.entries(itemKinds)) {
    const ids = items.filter((item) => item.kind === kind).map(({ id }) => id);
    for (const record of await store.getMany(viewer, ids)) records.set(keyOf({ kind, id: record.id }), record);
  }
  return records;
};

/** A page of a book, newest first. Each record is read through its own store, so the book can show nothing that its route would not. */
export const readBook = async (viewer, { groupId, team, ...paging }) => {
  const book = { groupId, team };
  const { data: items, next } = await readPage(
    {
      select: (ending) => sql`
        SELECT id, kind, at, NOT (past AND ${lacksMarker(viewer, sql`items`)}) AS read FROM (
          SELECT id, item.kind, at, bool_or(${isPastBookmark(viewer)}) AS past
          FROM ${placesOfBook(viewer, book)}, LATERAL (SELECT id, kind, at, "byUserId" FROM handover_items ${ending(isInPlace)}) item
          GROUP BY id, item.kind, at
        ) items`,
      order: { at: sql`at`, id: sql`id` },
      descending: true,
    },
    paging
  );
  const records = await recordsOf(viewer, items);
  const shown = items.flatMap((item) => (records.has(keyOf(item)) ? { ...item, record: records.get(keyOf(item)) } : []));
  await logOpened(viewer, ...shown.filter(({ kind }) => kind !== 'notice').map(({ record }) => record.caseId));

  return new Page(shown, next).map(({ id, kind, at, read, record }) => {
    const { timeRight } = itemKinds[kind];
    return { id, itemId: id, kind, at: !timeRight || can(viewer.rights, timeRight) ? at : undefined, read, record };
  });
};

export const countUnread = async (viewer, book) => {
  const { count } = await sql`
    SELECT count(DISTINCT id) FROM (
      SELECT id FROM ${placesOfBook(viewer, book)},
        LATERAL (SELECT id FROM handover_items WHERE ${isInPlace} AND ${isUnread(viewer)} ORDER BY at DESC LIMIT ${MOST_COUNTED}) item
      LIMIT ${MOST_COUNTED * 3}
    ) unread`.first();
  return Math.min(count, MOST_COUNTED);
};

const moveBookmarks = async (viewer, rows) => {
  await sql`
    INSERT INTO handover_bookmarks ("userId", "placeId", "readUpTo") SELECT ${viewer.id}, * FROM (${rows}) moved
    ON CONFLICT ("userId", "placeId") DO UPDATE SET "readUpTo" = greatest(handover_bookmarks."readUpTo", excluded."readUpTo")`.run();
  await announce({ event: 'handover.read', id: viewer.id }, { userIds: [viewer.id] });
};

const storeReads = (viewer, items) =>
  sql`
    INSERT INTO handover_reads ("userId", "itemId", "readAt") SELECT DISTINCT ${viewer.id}::uuid, id, ${Date.now()}::bigint FROM (${items}) item
    ON CONFLICT ("userId", "itemId") DO UPDATE SET "readAt" = excluded."readAt" RETURNING "userId", "itemId", "readAt"`.all();

export const markRead = async (viewer, itemId) => {
  const [marker] = await storeReads(viewer, sql`SELECT id FROM handover_items, ${placesOfBook(viewer, {})} WHERE id = ${itemId} AND ${isInPlace}`);
  if (!marker) throw notFound('Item');
  // The bookmark follows up to the oldest item that is still unread.
  await moveBookmarks(
    viewer,
    sql`
      SELECT "placeId", least(item.at, ${settledTime()}::bigint, (SELECT min(at) - 1 FROM handover_items WHERE ${isInPlace} AND ${isUnread(viewer)}))
      FROM ${placesOfBook(viewer, {})} JOIN handover_items item USING ("placeId") WHERE item.id = ${itemId}`
  );
  return marker;
};

/** What the screen never showed stays unread: items after `upTo`, and unsettled ones that are not among `shownIds`. */
export const markAllRead = async (viewer, { upTo = Infinity, shownIds, ...book }) => {
  const until = Math.min(upTo, Date.now());
  const settled = settledTime();
  // A group's book shows only the notices of the viewer's own place, so that place's bookmark must not move.
  const wholePlaces = book.groupId ? sql`places."placeId" <> ${viewer.id}` : sql`TRUE`;
  // What no bookmark covers gets a marker of its own. So does an appointment, which can also stand in a place outside this book.
  await storeReads(
    viewer,
    sql`
      SELECT id FROM ${placesOfBook(viewer, book)}, handover_items
      WHERE ${isInPlace} AND at <= ${until} AND ${isUnread(viewer)}
        AND CASE WHEN at > ${settled} THEN ${shownIds ? sql`id = ANY(${shownIds})` : sql`TRUE`} ELSE kind = 'appointment' OR NOT ${wholePlaces} END`
  );
  await moveBookmarks(viewer, sql`SELECT "placeId", ${Math.min(until, settled)}::bigint FROM ${placesOfBook(viewer, book)} WHERE ${wholePlaces}`);
};
