import * as z from 'zod';
import { timeRecordEntity } from '../../../common/entities/calendar.js';
import * as schemas from '../../../common/schemas.js';
import { requireReadable } from '../access/checks.js';
import { requireCase } from '../access/membership.js';
import { timeRecords } from '../access/timeRecord.js';
import { allOf, sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { logOpened } from '../services/log.js';
import { spanQuery } from '../services/spans.js';
import { addTimeRecord, changeTimeRecord, deleteTimeRecord, submitTimeRecords } from '../services/timeRecords.js';
import { endOfDate, startOfDate } from '../utils/zonedTime.js';

const timeQuery = spanQuery({ caseId: schemas.id, state: timeRecordEntity.fields.state.schema, periodFrom: schemas.date, periodTo: schemas.date });

/** The viewer's own records, or with `caseId` the case's. A record belongs to the day on which it starts. */
const listTimeRecords = async (viewer, query) => {
  const { caseId, state, periodFrom, periodTo } = query;
  const { timeZone } = viewer.organisation;
  const from = periodFrom ? startOfDate(periodFrom, timeZone) : query.from;
  const to = periodTo ? endOfDate(periodTo, timeZone) : query.to;
  if (from !== undefined || to !== undefined) requireReadable(viewer, timeRecordEntity, 'start');
  if (caseId) {
    await requireCase(viewer, caseId);
    await logOpened(viewer, caseId);
  }
  return timeRecords.page(viewer, query, {
    filters: { caseId, state },
    where: allOf(
      !caseId && sql`time_records."userId" = ${viewer.id}`,
      from !== undefined && sql`time_records.start >= ${from}`,
      to !== undefined && sql`time_records.start < ${to}`
    ),
    order: ['start'],
  });
};

export default [
  route.get('/time-records', { right: timeRecordEntity, query: timeQuery }, ({ viewer, query }) => listTimeRecords(viewer, query)),

  route.get('/time-records/:id', { right: timeRecordEntity }, ({ viewer, params }) => timeRecords.get(viewer, params.id)),

  route.post('/time-records', { right: timeRecordEntity }, ({ viewer, body }) =>
    timeRecords.create(viewer, body, (values) => addTimeRecord(viewer, values))
  ),

  route.patch('/time-records/:id', { right: timeRecordEntity }, ({ viewer, params, body }) =>
    timeRecords.patch(viewer, params.id, body, (row, values) => changeTimeRecord(viewer, row, values))
  ),

  route.delete('/time-records/:id', { right: timeRecordEntity }, ({ viewer, params }) =>
    timeRecords.destroy(viewer, params, (row) => deleteTimeRecord(viewer, row))
  ),

  route.post('/time-records/submit', { right: timeRecordEntity, body: z.strictObject({ ids: schemas.ids.min(1) }) }, ({ viewer, body }) =>
    submitTimeRecords(viewer, body.ids)
  ),
];
