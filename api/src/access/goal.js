import { goalEntity } from '../../../common/entities/goals.js';
import { can } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { Goal } from '../models/goal.js';
import { createStore } from './createStore.js';
import { onMyCases } from './membership.js';

const countingRatings = sql`ratings WHERE "goalId" = goals.id AND "withdrawnAt" IS NULL`;

export const goals = createStore({
  entity: goalEntity,
  model: Goal,
  scope: (viewer) => onMyCases(viewer, sql`goals."caseId"`),
  columns: () => sql`
    (
      SELECT coalesce(json_agg(json_build_object('at', at, 'value', value, 'perspective', perspective) ORDER BY at, "createdAt", id), '[]')
      FROM (SELECT id, at, "createdAt", value, perspective FROM ${countingRatings} ORDER BY at DESC, "createdAt" DESC, id DESC LIMIT 16) latest
    ) AS trend,
    (SELECT max(at) FROM ${countingRatings}) AS "lastRatedAt",
    (SELECT count(*) FROM actions WHERE "goalId" = goals.id AND NOT done) AS "openActionCount"`,
  // A trend is made of values and dates, so it is hidden with either.
  shape: (viewer, row) => (can(viewer.rights, 'rating.at') ? row : { ...row, trend: undefined }),
  event: 'goal.changed',
  history: true,
});
