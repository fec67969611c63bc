import { MINUTE } from '../../../common/dates.js';
import { requireCase } from '../access/membership.js';
import { ratings } from '../access/rating.js';
import { sql } from '../db/sql.js';
import { badInput, conflict, forbidden } from '../errors.js';
import { findOpenGoal } from './goals.js';

// Devices' clocks run a little ahead.
const CLOCK_TOLERANCE_MS = 2 * MINUTE;
const MOST_POINTS_OF_A_GOAL = 5000;

export const addRating = async (viewer, values) => {
  const at = values.at ?? Date.now();
  if (at > Date.now() + CLOCK_TOLERANCE_MS) throw badInput({ at: 'The date of a rating must not be in the future.' });
  const { caseId } = await findOpenGoal(viewer, values.goalId);
  return ratings.insert(viewer, { ...values, caseId, at, authorId: viewer.id });
};

const storeWithEntry = async (viewer, entry, given, voice) => {
  const shared = { caseId: entry.caseId, entryId: entry.id, authorId: entry.authorId, at: Math.min(entry.occurredAt, Date.now()), ...voice };
  for (const { goalId, value, note } of given ?? []) await ratings.insert(viewer, { ...shared, goalId, value, note: note ?? '' });
};

/** These store `[{ goalId, value, note }]` for an entry that has just become final. The caller has checked them. */
export const storeStaffRatings = (viewer, entry, given) => storeWithEntry(viewer, entry, given, { perspective: 'staff' });
export const storeClientRatings = (viewer, entry, given) => storeWithEntry(viewer, entry, given, { perspective: 'client', enteredByClient: true });

export const withdrawRating = async (viewer, rating) => {
  if (rating.enteredByClient) throw forbidden('The client entered this rating, so staff cannot withdraw it.');
  if (rating.authorId !== viewer.id) throw forbidden('Only the person who entered a rating can withdraw it.');
  await requireCase(viewer, rating.caseId, { open: true });
  if (rating.withdrawnAt) throw conflict('already_withdrawn', 'This rating has already been withdrawn.');
  return ratings.update(viewer, rating, { withdrawnAt: Date.now() });
};

/** Withdraws the ratings that came with an entry or with its amendments. */
export const withdrawRatingsOfEntry = async (viewer, entryId) => {
  const entryIds = sql`SELECT ${entryId}::uuid UNION ALL SELECT id FROM entries WHERE "amendsId" = ${entryId}`;
  const rows = await sql`SELECT * FROM ratings WHERE "entryId" IN (${entryIds}) AND "withdrawnAt" IS NULL FOR NO KEY UPDATE`.all();
  for (const rating of rows) await ratings.update(viewer, rating, { withdrawnAt: Date.now() });
};

/** What a chart draws: `{ id, goalId, at, value, perspective }`, oldest first. The caller checks access and rights. */
export const chartPointsOfCase = async (caseId) => {
  // One value is read several times faster than thousands of rows.
  const { points } = await sql`
    SELECT coalesce(json_agg(point), '[]') AS points FROM (
      SELECT latest.id, goal.id AS "goalId", at, value, perspective
      FROM goals goal, LATERAL (
        SELECT id, at, "createdAt", value, perspective FROM ratings WHERE "goalId" = goal.id AND "withdrawnAt" IS NULL
        ORDER BY at DESC, "createdAt" DESC, id DESC LIMIT ${MOST_POINTS_OF_A_GOAL}
      ) latest
      WHERE goal."caseId" = ${caseId}
      ORDER BY at, latest."createdAt", latest.id
    ) point`.first();
  return points;
};
