import { reviewEntity } from '../../../common/entities/goals.js';
import { allOf, sql } from '../db/sql.js';
import { Review } from '../models/review.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

/** A finished report belongs to the case's staff. A draft is its author's alone. */
export const reviews = createStore({
  entity: reviewEntity,
  model: Review,
  scope: (viewer) => allOf(onMyCases(viewer, sql`reviews."caseId"`), sql`reviews.state = 'final' OR reviews."authorId" = ${viewer.id}`),
  columns: () => sql`${userName(sql`reviews."authorId"`)} AS "authorName"`,
  event: 'review.changed',
  audience: (row) => (row.state === 'final' ? { caseId: row.caseId } : { userIds: [row.authorId] }),
  logsUpdate: (row) => row.state === 'final',
});
