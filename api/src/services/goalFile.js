import { can } from '../../../common/rights.js';
import { actions } from '../access/action.js';
import { goals } from '../access/goal.js';
import { ratings } from '../access/rating.js';
import { sql } from '../db/sql.js';
import { endOfDate, startOfDate } from '../utils/zonedTime.js';

/** The instants of a period of dates, either of which may be open. `to` is the first instant after it. */
export const instantsOf = ({ from, to }, timeZone) => ({
  from: from ? startOfDate(from, timeZone) : Number.MIN_SAFE_INTEGER,
  to: to ? endOfDate(to, timeZone) : Number.MAX_SAFE_INTEGER,
});

/**
 * The goals, actions and ratings of a case that bear on a period, as whole rows: what a document is drawn from.
 * The caller has checked that the viewer is on the case.
 */
export const readGoalFile = async (viewer, caseId, period) => {
  const { from, to } = instantsOf(period, viewer.organisation.timeZone);
  const ratingRows = await sql`
    ${ratings.select(viewer)} WHERE "caseId" = ${caseId} AND at >= ${from} AND at < ${to} AND "withdrawnAt" IS NULL
    ORDER BY at, "createdAt", id`.all();
  const actionRows = await sql`
    ${actions.select(viewer)} WHERE "caseId" = ${caseId} AND "createdAt" < ${to} AND (NOT done OR "doneAt" >= ${from})
    ORDER BY "createdAt", id`.all();
  const goalRows = await sql`${goals.select(viewer)} WHERE "caseId" = ${caseId} ORDER BY position, id`.all();

  const workedOn = new Set([...ratingRows, ...actionRows].map(({ goalId }) => goalId));
  const wasPursued = (goal) => goal.createdAt < to && (goal.status === 'active' || goal.statusChangedAt >= from);
  return { goals: goalRows.filter((goal) => wasPursued(goal) || workedOn.has(goal.id)), actions: actionRows, ratings: ratingRows };
};

const presentAll = (viewer, store, rows, orderRight) => {
  if (!can(viewer.rights, store.entity)) return [];
  const ordered = can(viewer.rights, orderRight) ? rows : rows.toSorted((a, b) => a.id.localeCompare(b.id));
  return ordered.map((row) => store.present(viewer, row));
};

/** What this reader may see of such a file. */
export const presentGoalFile = (viewer, file) => ({
  goals: presentAll(viewer, goals, file.goals, 'goal.position'),
  actions: presentAll(viewer, actions, file.actions, 'action.createdAt'),
  ratings: presentAll(viewer, ratings, file.ratings, 'rating.at'),
});
