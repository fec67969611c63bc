import { actionEntity } from '../../../common/entities/goals.js';
import * as schemas from '../../../common/schemas.js';
import { actions } from '../access/action.js';
import { requireReadable } from '../access/checks.js';
import { sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { addAction, changeAction, deleteAction } from '../services/actions.js';
import { openForReading, readLogged } from '../services/goals.js';
import { startOfDate } from '../utils/zonedTime.js';

const actionQuery = schemas.listQuery({ caseId: schemas.id, goalId: schemas.id, done: schemas.flag, current: schemas.flag });

// What was ticked off today stays in a to-do list, where a slip of the thumb can be undone.
const isCurrent = (viewer) => {
  requireReadable(viewer, actionEntity, 'done');
  return sql`(NOT actions.done OR (actions.done AND actions."doneAt" >= ${startOfDate(viewer.today, viewer.organisation.timeZone)}))`;
};

export default [
  route.get('/actions', { right: actionEntity, query: actionQuery }, async ({ viewer, query }) => {
    const { caseId, goalId, done, current } = query;
    await openForReading(viewer, query);
    return actions.page(viewer, query, { filters: { caseId, goalId, done }, where: current && isCurrent(viewer) });
  }),

  route.get('/actions/due', { right: 'action.dueDate', query: schemas.listQuery() }, ({ viewer, query }) =>
    actions.page(viewer, query, {
      filters: { responsibleUserId: viewer.id },
      where: sql`${isCurrent(viewer)} AND actions."dueDate" <= ${viewer.today}
        AND EXISTS (SELECT 1 FROM cases WHERE cases.id = actions."caseId" AND cases.status = 'open')`,
      order: ['dueDate'],
    })
  ),

  route.get('/actions/:id', { right: actionEntity }, ({ viewer, params }) => readLogged(actions, viewer, params.id)),

  route.post('/actions', { right: actionEntity }, ({ viewer, body }) => actions.create(viewer, body, (values) => addAction(viewer, values))),

  route.patch('/actions/:id', { right: actionEntity }, ({ viewer, params, body }) =>
    actions.patch(viewer, params.id, body, (row, values) => changeAction(viewer, row, values))
  ),

  route.delete('/actions/:id', { right: actionEntity }, ({ viewer, params }) => actions.destroy(viewer, params, (row) => deleteAction(viewer, row))),
];
