import { reviewEntity } from '../../../common/entities/goals.js';
import * as schemas from '../../../common/schemas.js';
import { cases } from '../access/case.js';
import { onMyCases } from '../access/membership.js';
import { reviews } from '../access/review.js';
import { sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { openForReading, readLogged } from '../services/goals.js';
import { writeLog } from '../services/log.js';
import { sendPdf } from '../services/pdf/index.js';
import { reviewDocument } from '../services/reviewPdf.js';
import { announcedUntil, changeReview, defaultPeriod, deleteReview, startReview } from '../services/reviews.js';

const reviewQuery = schemas.listQuery({ caseId: schemas.id, state: reviewEntity.fields.state.schema });

export default [
  route.get('/reviews', { right: reviewEntity, query: reviewQuery }, async ({ viewer, query }) => {
    await openForReading(viewer, query);
    return reviews.page(viewer, query, { filters: { caseId: query.caseId, state: query.state }, descending: true });
  }),

  route.get('/reviews/due', { right: 'case.nextReviewDate', query: schemas.listQuery() }, ({ viewer, query }) =>
    cases.page(viewer, query, {
      where: sql`${onMyCases(viewer, sql`cases.id`)} AND cases.status = 'open' AND cases."nextReviewDate" <= ${announcedUntil(viewer)}`,
      order: ['nextReviewDate'],
    })
  ),

  route.get('/cases/:id/review-period', { right: reviewEntity }, async ({ viewer, params }) => {
    await openForReading(viewer, { caseId: params.id });
    return defaultPeriod(viewer, params.id);
  }),

  route.get('/reviews/:id', { right: reviewEntity }, ({ viewer, params }) => readLogged(reviews, viewer, params.id)),

  route.get('/reviews/:id/pdf', { right: reviewEntity }, async ({ viewer, params, response }) => {
    const review = await reviews.find(viewer, params.id);
    const document = await reviewDocument(viewer, review);
    await writeLog(viewer, 'exported', { caseId: review.caseId, entity: reviewEntity.name, recordId: review.id });
    await sendPdf(response, viewer, document);
  }),

  route.post('/reviews', { right: reviewEntity }, ({ viewer, body }) => reviews.create(viewer, body, (values) => startReview(viewer, values))),

  route.patch('/reviews/:id', { right: reviewEntity }, ({ viewer, params, body }) =>
    reviews.patch(viewer, params.id, body, (row, values) => changeReview(viewer, row, values))
  ),

  route.delete('/reviews/:id', { right: reviewEntity, query: schemas.deleteQuery }, ({ viewer, params, query }) =>
    reviews.destroy(viewer, { ...query, ...params }, (row) => deleteReview(viewer, row))
  ),
];
