import { timeRecordEntity } from '../../../common/entities/calendar.js';
import { can } from '../../../common/rights.js';
import { anyOf, sql } from '../db/sql.js';
import { TimeRecord } from '../models/timeRecord.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';
import { categoryName } from './timeCategory.js';

/** A record is its worker's own. Once submitted it is also seen by the case's staff, who need it for a proof. */
export const timeRecords = createStore({
  entity: timeRecordEntity,
  model: TimeRecord,
  scope: (viewer) =>
    anyOf(sql`time_records."userId" = ${viewer.id}`, sql`time_records.state <> 'open' AND ${onMyCases(viewer, sql`time_records."caseId"`)}`),
  columns: (viewer) => sql`
    ${userName(sql`time_records."userId"`)} AS "userName",
    ${categoryName(sql`time_records."categoryId"`)} AS "categoryName",
    (SELECT "clientName" FROM cases WHERE id = time_records."caseId" AND ${onMyCases(viewer, sql`cases.id`)}) AS "clientName"`,
  shape: (viewer, row) => (can(viewer.rights, 'case.clientName') ? row : { ...row, clientName: undefined }),
  event: 'timeRecord.changed',
  audience: (row) => ({ userIds: [row.userId] }),
});
