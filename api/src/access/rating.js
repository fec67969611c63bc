import { ratingEntity } from '../../../common/entities/goals.js';
import { sql } from '../db/sql.js';
import { Rating } from '../models/rating.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

export const ratings = createStore({
  entity: ratingEntity,
  model: Rating,
  scope: (viewer) => onMyCases(viewer, sql`ratings."caseId"`),
  columns: () => sql`${userName(sql`ratings."authorId"`)} AS "authorName"`,
  event: 'rating.changed',
});
