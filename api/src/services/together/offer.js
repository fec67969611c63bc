import { caseEntity } from '../../../../common/entities/cases.js';
import { actionEntity, goalEntity } from '../../../../common/entities/goals.js';
import { limits } from '../../../../common/limits.js';
import { pick } from '../../../../common/pick.js';
import { canRead } from '../../../../common/rights.js';
import { firstNameOf, wordingOf } from '../../../../common/together.js';
import { actions } from '../../access/action.js';
import { userName } from '../../access/membership.js';
import { goals } from '../../access/goal.js';
import { sql } from '../../db/sql.js';

// These two are all that a client can ever see of a goal or an action.
export const goalsForClient = (viewer, rows) =>
  rows.map((row) => pick(goals.present(viewer, row), ['id', 'title', 'clientWording', 'scaleLow', 'scaleHigh'])).filter(wordingOf);

export const actionsForClient = (viewer, rows) =>
  rows
    .map((row) =>
      pick(actions.present(viewer, row), ['id', 'text', 'dueDate', 'responsible', 'responsibleName', 'responsibleUserName', 'agreedTogether'])
    )
    .filter(({ text }) => text);

const activeGoals = async (viewer, caseId) =>
  canRead(viewer.rights, goalEntity, 'status')
    ? sql`SELECT * FROM goals WHERE "caseId" = ${caseId} AND status = 'active' ORDER BY position, id LIMIT ${limits.pageRows}`.all()
    : sql`SELECT * FROM goals WHERE "caseId" = ${caseId} ORDER BY position, id LIMIT ${limits.pageRows}`.all();

const openActions = async (viewer, caseId) =>
  canRead(viewer.rights, actionEntity, 'done')
    ? sql`
        SELECT *, ${userName(sql`"responsibleUserId"`)} AS "responsibleUserName" FROM actions WHERE "caseId" = ${caseId} AND NOT done
        ORDER BY "agreedTogether" DESC, "createdAt", id LIMIT ${limits.pageRows}`.all()
    : [];

/** What the worker can choose to show, in the form in which the client would see it. The caller has checked the case. */
export const offerFor = async (viewer, caseId) => {
  const { clientName } = await sql`SELECT "clientName" FROM cases WHERE id = ${caseId}`.first();
  return {
    displayName: canRead(viewer.rights, caseEntity, 'clientName') ? firstNameOf(clientName) : undefined,
    goals: goalsForClient(viewer, await activeGoals(viewer, caseId)),
    actions: actionsForClient(viewer, await openActions(viewer, caseId)),
  };
};
