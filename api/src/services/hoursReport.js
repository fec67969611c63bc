import { can } from '../../../common/rights.js';
import { requireRight } from '../access/checks.js';
import { sql } from '../db/sql.js';
import { endOfDate, startOfDate } from '../utils/zonedTime.js';

const withoutNulls = (row, keys) => Object.fromEntries(Object.entries(row).filter(([key, value]) => value !== null || !keys.includes(key)));

/** Totals for the whole organisation. A hidden field neither appears nor splits a total. */
export const hoursReport = async (viewer, { from, to }) => {
  requireRight(viewer, 'timeRecord.minutes');
  requireRight(viewer, 'timeRecord.start');
  const { timeZone } = viewer.organisation;
  const ifReadable = (right, expression, type) => (can(viewer.rights, right) ? expression : sql`NULL::${type}`);
  const minutesWhere = (right, condition) => ifReadable(right, sql`coalesce(sum(minutes) FILTER (WHERE ${condition}), 0)`, sql`bigint`);

  const rows = await sql`
    SELECT totals.*, ${ifReadable('case.clientName', sql`cases."clientName"`, sql`text`)} AS "clientName", time_categories.name AS "categoryName"
    FROM (
      SELECT
        ${ifReadable('timeRecord.caseId', sql`"caseId"`, sql`uuid`)} AS "caseId",
        ${ifReadable('timeRecord.categoryId', sql`"categoryId"`, sql`uuid`)} AS "categoryId",
        sum(minutes) AS minutes,
        ${minutesWhere('timeRecord.specialist', sql`specialist`)} AS "specialistMinutes",
        ${minutesWhere('timeRecord.state', sql`state = 'open'`)} AS "unsubmittedMinutes"
      FROM time_records WHERE start >= ${startOfDate(from, timeZone)} AND start < ${endOfDate(to, timeZone)} GROUP BY 1, 2
    ) totals
    LEFT JOIN cases ON cases.id = totals."caseId" LEFT JOIN time_categories ON time_categories.id = totals."categoryId"
    ORDER BY "clientName", "caseId", "categoryName"`.all({ replan: true });

  const goals = can(viewer.rights, 'goal.status')
    ? await sql`
        SELECT count(*) FILTER (WHERE status = 'active') AS active, count(*) FILTER (WHERE status = 'reached') AS reached,
          count(*) FILTER (WHERE status = 'dropped') AS dropped
        FROM goals`.first()
    : undefined;

  return { rows: rows.map((row) => withoutNulls(row, ['clientName', 'categoryName', 'specialistMinutes', 'unsubmittedMinutes'])), goals };
};
