import { sql } from '../db/sql.js';
import { dateIn } from '../utils/zonedTime.js';
import { announce, announceRights } from './live/announce.js';
import { writeLog } from './log.js';
import { differences, requireActiveUsers } from './references.js';
import { emit } from './signals.js';

const afterChange = async (viewer, action, { caseId, userId }) => {
  await writeLog(viewer, action, { caseId, entity: 'user', recordId: userId });
  await announceRights([userId], caseId);
  await announce({ event: 'case.changed', id: caseId, caseId }, { caseId, holdersOf: 'admin.cases', right: 'case' });
};

const endWhere = async (viewer, condition) => {
  for (const assignment of await sql`DELETE FROM case_members WHERE ${condition} RETURNING "caseId", "userId"`.all()) {
    await afterChange(viewer, 'unassigned', assignment);
    await emit('assignment.ended', { viewer, ...assignment });
  }
};

/** Puts a user on a case, or changes the last day of their assignment. */
export const assign = async (viewer, { caseId, userId, until = null, approveContactEditing = false }) => {
  await sql`
    INSERT INTO case_members ("caseId", "userId", until, "joinedAt") VALUES (${caseId}, ${userId}, ${until}, ${Date.now()})
    ON CONFLICT ("userId", "caseId") DO UPDATE SET until = excluded.until`.run();
  await afterChange(viewer, 'assigned', { caseId, userId });
  await emit('assignment.made', { viewer, caseId, userId, approveContactEditing });
};

export const unassign = (viewer, { caseId, userId }) => endWhere(viewer, sql`"caseId" = ${caseId} AND "userId" = ${userId}`);

export const setCaseMembers = async (viewer, caseId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireActiveUsers(added, 'memberUserIds');
  for (const userId of added) await assign(viewer, { caseId, userId });
  for (const userId of removed) await unassign(viewer, { caseId, userId });
};

export const endLapsedAssignments = async () => {
  const organisation = await sql`SELECT "timeZone" FROM organisations`.first();
  if (organisation) await endWhere(null, sql`until < ${dateIn(Date.now(), organisation.timeZone)}`);
};
