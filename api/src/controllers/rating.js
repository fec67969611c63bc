import { ratingEntity } from '../../../common/entities/goals.js';
import * as schemas from '../../../common/schemas.js';
import { requireReadable, requireRemovable } from '../access/checks.js';
import { ratings } from '../access/rating.js';
import { allOf, sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { openForReading, readLogged } from '../services/goals.js';
import { addRating, chartPointsOfCase, withdrawRating } from '../services/ratings.js';

const ratingQuery = schemas.listQuery({
  caseId: schemas.id,
  goalId: schemas.id,
  perspective: ratingEntity.fields.perspective.schema,
  from: schemas.numeric(schemas.instant),
  withdrawn: schemas.flag,
  newestFirst: schemas.flag,
});

export default [
  route.get('/ratings', { right: ratingEntity, query: ratingQuery }, async ({ viewer, query }) => {
    const { caseId, goalId, perspective, from, withdrawn, newestFirst } = query;
    if (from !== undefined) requireReadable(viewer, ratingEntity, 'at');
    await openForReading(viewer, query);
    return ratings.page(viewer, query, {
      filters: { caseId, goalId, perspective },
      where: allOf(
        from !== undefined && sql`ratings.at >= ${from}`,
        withdrawn !== undefined && sql`(ratings."withdrawnAt" IS NOT NULL) = ${withdrawn}`
      ),
      order: ['at', 'createdAt'],
      descending: newestFirst,
    });
  }),

  route.get('/ratings/:id', { right: ratingEntity }, ({ viewer, params }) => readLogged(ratings, viewer, params.id)),

  route.post('/ratings', { right: ratingEntity }, ({ viewer, body }) => ratings.create(viewer, body, (values) => addRating(viewer, values))),

  route.post('/ratings/:id/withdraw', { right: ratingEntity }, async ({ viewer, params }) => {
    requireRemovable(viewer, ratingEntity);
    return ratings.presentWritten(viewer, await withdrawRating(viewer, await ratings.find(viewer, params.id, { lock: true })));
  }),

  route.get('/cases/:id/developments', { right: 'rating.value' }, async ({ viewer, params }) => {
    requireReadable(viewer, ratingEntity, 'at');
    await openForReading(viewer, { caseId: params.id });
    return chartPointsOfCase(params.id);
  }),
];
