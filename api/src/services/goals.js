import { limits } from '../../../common/limits.js';
import { goals } from '../access/goal.js';
import { requireCase } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { badInput, conflict } from '../errors.js';
import { logOpened } from './log.js';
import { requireExisting } from './references.js';

/** Refuses goal ids, sent as the field `key`, that are not goals of this case. */
export const requireGoalsOfCase = (caseId, goalIds, key) =>
  requireExisting('goals', goalIds, key, 'One of the chosen goals does not belong to this case.', sql`"caseId" = ${caseId ?? null}`);

/** The goal, if the viewer may add to it. */
export const findOpenGoal = async (viewer, goalId) => {
  const goal = await goals.find(viewer, goalId);
  await requireCase(viewer, goal.caseId, { open: true });
  return goal;
};

/** A case's goals in their order, as whole rows. A case never has more than one page of them. */
const goalRowsOfCase = async (viewer, caseId) =>
  (await goals.pageOfRows(viewer, { limit: limits.pageRows }, { filters: { caseId }, order: ['position'] })).data;

export const addGoal = async (viewer, values) => {
  await requireCase(viewer, values.caseId, { open: true });
  await sql`SELECT 1 FROM cases WHERE id = ${values.caseId} FOR NO KEY UPDATE`.run();
  const { count, last } = await sql`SELECT count(*), coalesce(max(position), 0) AS last FROM goals WHERE "caseId" = ${values.caseId}`.first();
  if (count >= limits.pageRows) throw conflict('too_many_goals', `This case has reached the limit of ${limits.pageRows} goals.`);
  const isEnded = values.status && values.status !== 'active';
  return goals.insert(viewer, { ...values, position: last + 1, statusChangedAt: isEnded ? Date.now() : null });
};

export const changeGoal = async (viewer, goal, values) => {
  await requireCase(viewer, goal.caseId, { open: true });
  const changesStatus = values.status && values.status !== goal.status;
  // A note explains one outcome, so it does not carry over to the next. The history keeps it.
  return goals.update(viewer, goal, changesStatus ? { statusNote: null, ...values, statusChangedAt: Date.now() } : values);
};

/** Puts the named goals in this order, in the places that they hold between them. */
export const orderGoals = async (viewer, { caseId, ids }) => {
  await requireCase(viewer, caseId, { open: true });
  await sql`SELECT 1 FROM goals WHERE "caseId" = ${caseId} ORDER BY id FOR NO KEY UPDATE`.run();
  const stored = await goalRowsOfCase(viewer, caseId);
  const waiting = ids.map((id) => stored.find((goal) => goal.id === id));
  if (waiting.includes(undefined)) throw badInput({ ids: 'One of the chosen goals does not belong to this case.' });
  const ordered = stored.map((goal) => (ids.includes(goal.id) ? waiting.shift() : goal));
  for (const [index, goal] of ordered.entries()) await goals.update(viewer, goal, { position: index + 1 });
};

/** Before a list: refuses a case or goal that is not the viewer's to see, and logs the visit. */
export const openForReading = async (viewer, { caseId, goalId }) => {
  if (caseId) await requireCase(viewer, caseId);
  const visited = goalId ? (await goals.find(viewer, goalId)).caseId : caseId;
  if (visited) await logOpened(viewer, visited);
};

/** One record of a store, with the visit to its case logged. */
export const readLogged = async (store, viewer, id) => {
  const record = await store.get(viewer, id);
  await logOpened(viewer, record.caseId);
  return record;
};
