import { actions } from '../access/action.js';
import { requireCase, stillAssigned } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { findOpenGoal } from './goals.js';

const nobody = { responsible: null, responsibleUserId: null, responsibleName: null, returnsTo: null };

// The lock keeps the person on the case until the action is stored, so that their leaving finds it.
const isOnCase = async (today, caseId, userId) =>
  Boolean(
    await sql`
      SELECT 1 FROM case_members JOIN users ON users.id = "userId"
      WHERE "caseId" = ${caseId} AND "userId" = ${userId} AND active AND ${stillAssigned(today)} FOR SHARE OF case_members`.first()
  );

/** The three fields that say who is responsible, made to agree. Naming a colleague or a person is enough to choose the kind. */
const responsibility = async (viewer, action, sent) => {
  if (!['responsible', 'responsibleUserId', 'responsibleName'].some((key) => key in sent)) return {};
  const implied = (sent.responsibleUserId && 'staff') || (sent.responsibleName && 'other') || null;
  const responsible = 'responsible' in sent ? sent.responsible : implied;
  const { responsibleUserId, responsibleName } = { ...action, ...sent };

  if (responsible === 'staff') {
    const userId = responsibleUserId ?? viewer.id;
    if (userId === action.responsibleUserId) return { responsible, responsibleName: null };
    if (!(await isOnCase(viewer.today, action.caseId, userId))) throw badInput({ responsibleUserId: 'Choose a colleague who is on this case.' });
    return { ...nobody, responsible, responsibleUserId: userId };
  }
  if (responsible !== 'other') return { ...nobody, responsible };
  if (!responsibleName) throw badInput({ responsibleName: 'Name of the person is required.' });
  return { ...nobody, responsible, responsibleName };
};

const completion = (viewer, action, { done }) => {
  if (done === undefined || done === Boolean(action.done)) return {};
  return done ? { done, doneAt: Date.now(), doneBy: viewer.id } : { done, doneAt: null, doneBy: null };
};

const caseOfNewAction = async (viewer, { caseId, goalId }) => {
  if (!goalId && !caseId) throw badInput({ caseId: 'An action belongs to a goal or to a case.' });
  if (!goalId) return (await requireCase(viewer, caseId, { open: true })).id;
  const goal = await findOpenGoal(viewer, goalId);
  if (caseId && caseId !== goal.caseId) throw badInput({ goalId: 'This goal does not belong to this case.' });
  return goal.caseId;
};

export const addAction = async (viewer, values) => {
  const action = { caseId: await caseOfNewAction(viewer, values) };
  return actions.insert(viewer, { ...values, ...action, ...(await responsibility(viewer, action, values)), ...completion(viewer, action, values) });
};

const lockWhere = (condition) => sql`SELECT * FROM actions WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`.all();

export const changeAction = async (viewer, action, values) => {
  await requireCase(viewer, action.caseId, { open: true });
  const changes = { ...values, ...(await responsibility(viewer, action, values)), ...completion(viewer, action, values) };
  // Its owner may have left the case since it was done.
  const { responsibleUserId } = { ...action, ...changes };
  const isOrphaned = changes.done === false && responsibleUserId && !(await isOnCase(viewer.today, action.caseId, responsibleUserId));
  return actions.update(viewer, action, isOrphaned ? { ...changes, ...nobody } : changes);
};

export const deleteAction = async (viewer, action) => {
  await requireCase(viewer, action.caseId, { open: true });
  await actions.remove(viewer, action);
};

/**
 * Stores what was agreed with the client in an entry that has just become final. The caller has checked it.
 * Each is `{ text, goalId?, dueDate?, responsible?, responsibleName? }`, where 'staff' means the entry's author.
 */
export const storeAgreements = async (viewer, entry, agreements) => {
  for (const { text, goalId, dueDate, responsible, responsibleName } of agreements ?? []) {
    await actions.insert(viewer, {
      caseId: entry.caseId,
      entryId: entry.id,
      agreedTogether: true,
      text,
      goalId,
      dueDate,
      responsible,
      responsibleUserId: responsible === 'staff' ? entry.authorId : null,
      responsibleName: responsible === 'other' ? responsibleName : null,
    });
  }
};

/** Ticks off those of the case's actions that still exist and are open. */
export const tickOffActions = async (viewer, caseId, ids) => {
  for (const action of await lockWhere(sql`"caseId" = ${caseId} AND id = ANY(${ids ?? []}) AND NOT done`)) {
    await actions.update(viewer, action, completion(viewer, action, { done: true }));
  }
};

export const removeOpenActionsOfEntry = async (viewer, entryId) => {
  for (const action of await lockWhere(sql`"entryId" = ${entryId} AND NOT done`)) await actions.remove(viewer, action);
};

/** A substitute takes over an absent worker's open actions, until they leave the case. */
export const passActionsOn = async (viewer, { fromUserId, toUserId, caseIds }) => {
  for (const action of await lockWhere(sql`"responsibleUserId" = ${fromUserId} AND NOT done AND "caseId" = ANY(${caseIds})`)) {
    const returnsTo = action.returnsTo ?? fromUserId;
    await actions.update(viewer, action, { responsibleUserId: toUserId, returnsTo: returnsTo === toUserId ? null : returnsTo });
  }
};

/** Someone has left a case, or without `caseId` all of them. What they held for a colleague goes back; the rest is unassigned. */
export const releaseActions = async (viewer, { userId, caseId }) => {
  const inCase = caseId ? sql`"caseId" = ${caseId}` : sql`TRUE`;
  for (const action of await lockWhere(sql`"responsibleUserId" = ${userId} AND NOT done AND ${inCase}`)) {
    // An assignment that has run out but is not yet tidied away releases the action again in its turn.
    const goesBack = action.returnsTo && (await isOnCase('1900-01-01', action.caseId, action.returnsTo));
    await actions.update(viewer, action, goesBack ? { responsibleUserId: action.returnsTo, returnsTo: null } : nobody);
  }
};
