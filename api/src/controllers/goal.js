import * as z from 'zod';
import { goalEntity } from '../../../common/entities/goals.js';
import * as schemas from '../../../common/schemas.js';
import { goals } from '../access/goal.js';
import { route } from '../middleware/route.js';
import { addGoal, changeGoal, openForReading, orderGoals, readLogged } from '../services/goals.js';

const goalQuery = schemas.listQuery({ caseId: schemas.id, status: goalEntity.fields.status.schema });

export default [
  route.get('/goals', { right: goalEntity, query: goalQuery }, async ({ viewer, query }) => {
    await openForReading(viewer, query);
    return goals.page(viewer, query, { filters: { caseId: query.caseId, status: query.status }, order: ['position'] });
  }),

  route.get('/goals/:id', { right: goalEntity }, ({ viewer, params }) => readLogged(goals, viewer, params.id)),

  route.get('/goals/:id/history', { right: goalEntity, query: schemas.listQuery() }, async ({ viewer, params, query }) => {
    await openForReading(viewer, { goalId: params.id });
    return goals.historyPage(viewer, params.id, query);
  }),

  route.post('/goals', { right: goalEntity }, ({ viewer, body }) => goals.create(viewer, body, (values) => addGoal(viewer, values))),

  route.patch('/goals/:id', { right: goalEntity }, ({ viewer, params, body }) =>
    goals.patch(viewer, params.id, body, (row, values) => changeGoal(viewer, row, values))
  ),

  route.post('/goals/order', { right: 'goal.position', body: z.strictObject({ caseId: schemas.id, ids: schemas.ids }) }, ({ viewer, body }) =>
    orderGoals(viewer, body)
  ),
];
