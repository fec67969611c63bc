import { actionEntity } from '../../../common/entities/goals.js';
import { sql } from '../db/sql.js';
import { Action } from '../models/action.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

export const actions = createStore({
  entity: actionEntity,
  model: Action,
  scope: (viewer) => onMyCases(viewer, sql`actions."caseId"`),
  columns: () => sql`
    ${userName(sql`actions."responsibleUserId"`)} AS "responsibleUserName",
    ${userName(sql`actions."doneBy"`)} AS "doneByName",
    (SELECT title FROM goals WHERE goals.id = actions."goalId") AS "goalTitle",
    (SELECT "clientName" FROM cases WHERE cases.id = actions."caseId") AS "clientName"`,
  event: 'action.changed',
});
