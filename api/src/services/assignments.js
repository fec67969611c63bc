import { caseEntity } from '../../../common/entities/cases.js';
import { requireRight, requireWritable } from '../access/checks.js';
import { stillAssigned } from '../access/membership.js';
import { raiseVersions } from '../db/raiseVersions.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { dateIn } from '../utils/zonedTime.js';
import { announce, announceRights } from './live/announce.js';
import { writeLog } from './log.js';
import { differences, requireActiveUsers, requireExisting } from './references.js';
import { emit } from './signals.js';

export const announceCase = (caseId) => announce({ event: 'case.changed', id: caseId, caseId }, { caseId, holdersOf: 'admin.cases', right: 'case' });

const afterChange = async (viewer, action, { caseId, userId }) => {
  await writeLog(viewer, action, { caseId, entity: 'user', recordId: userId });
  await announceRights([userId], caseId);
  await announceCase(caseId);
};

const outdateCases = (assignments) =>
  raiseVersions(
    'cases',
    assignments.map(({ caseId }) => caseId)
  );

const endWhere = async (viewer, condition) => {
  const ended = await sql`DELETE FROM case_members WHERE ${condition} RETURNING "caseId", "userId"`.all();
  for (const assignment of ended) {
    await afterChange(viewer, 'unassigned', assignment);
    await emit('assignment.ended', { viewer, ...assignment });
  }
  return ended;
};

const begin = async (viewer, { caseId, userId, until = null, approveContactEditing }) => {
  // What came with an assignment that has just run out must not pass to the new one.
  await endWhere(null, sql`"caseId" = ${caseId} AND "userId" = ${userId} AND NOT ${stillAssigned(viewer.today)}`);
  await sql`
    INSERT INTO case_members ("caseId", "userId", until, "joinedAt") VALUES (${caseId}, ${userId}, ${until}, ${Date.now()})
    ON CONFLICT ("userId", "caseId") DO UPDATE SET until = excluded.until`.run();
  await afterChange(viewer, 'assigned', { caseId, userId });
  await emit('assignment.made', { viewer, caseId, userId, approveContactEditing: Boolean(approveContactEditing) });
};

const requireStaffing = (viewer, { until, approveContactEditing } = {}) => {
  requireWritable(viewer, caseEntity, { memberUserIds: [] });
  if (approveContactEditing) requireRight(viewer, 'admin.approvals', 'write');
  if (until && until < viewer.today) throw badInput({ until: 'The last day must not be in the past.' });
};

/** Puts a user on a case, or changes the last day of their assignment. */
export const assign = async (viewer, assignment) => {
  requireStaffing(viewer, assignment);
  await requireActiveUsers([assignment.userId], 'userId');
  await begin(viewer, assignment);
  await outdateCases([assignment]);
};

export const unassign = async (viewer, { caseId, userId }) => {
  requireStaffing(viewer);
  await outdateCases(await endWhere(viewer, sql`"caseId" = ${caseId} AND "userId" = ${userId}`));
};

/** For a create or patch of the case, which raises its version itself. */
export const setCaseMembers = async (viewer, caseId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireActiveUsers(added, 'memberUserIds');
  for (const userId of added) await begin(viewer, { caseId, userId });
  for (const userId of removed) await endWhere(viewer, sql`"caseId" = ${caseId} AND "userId" = ${userId}`);
};

/** Makes the assignments that do not already last until `until`. None is shortened. */
const extend = async (viewer, assignments, until = null) => {
  const missing = await sql`
    SELECT DISTINCT wanted.* FROM jsonb_to_recordset(${JSON.stringify(assignments)}) AS wanted ("caseId" uuid, "userId" uuid)
    WHERE NOT EXISTS (
      SELECT FROM case_members WHERE "caseId" = wanted."caseId" AND "userId" = wanted."userId" AND (until IS NULL OR until >= ${until}::date)
    )`.all();
  await outdateCases(missing);
  for (const assignment of missing) await begin(viewer, { ...assignment, until });
  return missing;
};

export const assignMany = async (viewer, assignments) => {
  requireStaffing(viewer);
  const [userIds, caseIds] = ['userId', 'caseId'].map((key) => assignments.map((assignment) => assignment[key]));
  await requireActiveUsers(userIds, 'assignments');
  await requireExisting('cases', caseIds, 'assignments', 'One of the chosen cases does not exist.');
  return extend(viewer, assignments);
};

/** Puts a substitute on all of a worker's open cases. The absent worker stays on them. */
export const handOver = async (viewer, { fromUserId, toUserId, until = null, ...extras }) => {
  requireStaffing(viewer, { until, ...extras });
  if (fromUserId === toUserId) throw badInput({ toUserId: 'The substitute must be someone else.' });
  await requireActiveUsers([toUserId], 'toUserId');
  const rows = await sql`
    SELECT "caseId" FROM case_members JOIN cases ON cases.id = "caseId"
    WHERE "userId" = ${fromUserId} AND ${stillAssigned(viewer.today)} AND status = 'open' ORDER BY "caseId"`.all();
  if (!rows.length) throw badInput({ fromUserId: 'This worker has no open cases.' });

  const assignments = rows.map(({ caseId }) => ({ caseId, userId: toUserId }));
  await extend(viewer, assignments, until);
  const substitution = { fromUserId, toUserId, until, caseIds: rows.map(({ caseId }) => caseId) };
  const chosen = ['actions', 'approveContactEditing', 'appointments'].map((key) => [key, Boolean(extras[key])]);
  await emit('cases.handedOver', { viewer, ...substitution, ...Object.fromEntries(chosen) });
  return substitution;
};

export const endLapsedAssignments = async () => {
  const organisation = await sql`SELECT "timeZone" FROM organisations`.first();
  const ended = organisation && (await endWhere(null, sql`until < ${dateIn(Date.now(), organisation.timeZone)}`));
  if (ended?.length) await outdateCases(ended);
};
