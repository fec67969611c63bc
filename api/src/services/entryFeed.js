import { limits } from '../../../common/limits.js';
import { entries } from '../access/entry.js';
import { allOf, sql } from '../db/sql.js';

// What documents and the handover book show: final entries that stand, each with its amendments under it.
const standing = sql`entries.state = 'final' AND entries."amendsId" IS NULL AND NOT entries."enteredInError"`;

const present = (viewer, row, forClient) =>
  entries.present(viewer, forClient ? { ...row, amendments: row.amendments?.filter(({ notForClient }) => !notForClient) } : row);

/**
 * The presented entries of a case or a group, oldest first, read in batches so that other requests get their turn.
 * `from` and `to` are instants, and `to` is the first one after the period. `forClient` leaves out what is marked as not for the client.
 */
export const readEntries = async function* (viewer, { caseId, groupId, from, to, forClient = false }) {
  const where = allOf(
    standing,
    Number.isFinite(from) && sql`entries."occurredAt" >= ${from}`,
    Number.isFinite(to) && sql`entries."occurredAt" < ${to}`,
    forClient && sql`NOT entries."notForClient"`
  );
  let cursor;
  do {
    const page = await entries.pageOfRows(viewer, { limit: limits.pageRows, cursor }, { filters: { caseId, groupId }, where, order: ['occurredAt'] });
    yield* page.data.map((row) => present(viewer, row, forClient));
    cursor = page.next;
  } while (cursor);
};

/** The presented entries with these ids, in the order given. Those that the viewer may not see are left out. */
export const readEntriesByIds = async (viewer, ids, { forClient = false } = {}) => {
  if (!ids.length) return [];
  const where = allOf(sql`entries.id = ANY(${ids})`, entries.scope(viewer), standing, forClient && sql`NOT entries."notForClient"`);
  const rows = new Map((await sql`${entries.select(viewer)} WHERE ${where}`.all()).map((row) => [row.id, row]));
  return ids.filter((id) => rows.has(id)).map((id) => present(viewer, rows.get(id), forClient));
};
