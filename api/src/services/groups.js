import { MOST_ASSIGNMENTS } from '../../../common/caseForms.js';
import { caseEntity } from '../../../common/entities/cases.js';
import { requireReadable, requireWritable } from '../access/checks.js';
import { stillAssigned } from '../access/membership.js';
import { raiseVersions } from '../db/raiseVersions.js';
import { sql } from '../db/sql.js';
import { announceCase } from './assignments.js';
import { announce, announceRights } from './live/announce.js';
import { writeLog } from './log.js';
import { differences, requireActiveUsers, requireExisting } from './references.js';

const link = (groupIds, caseIds) =>
  sql`INSERT INTO group_cases SELECT * FROM unnest(${groupIds}::uuid[]) AS "groupId", unnest(${caseIds}::uuid[]) AS "caseId" ON CONFLICT DO NOTHING`.run();

const unlink = (groupIds, caseIds) => sql`DELETE FROM group_cases WHERE "groupId" = ANY(${groupIds}) AND "caseId" = ANY(${caseIds})`.run();

export const setGroupsOfCase = async (caseId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireExisting('groups', added, 'groupIds', 'One of the chosen groups does not exist.');
  await link(added, [caseId]);
  await unlink(removed, [caseId]);
  await raiseVersions('groups', [...added, ...removed]);
  for (const groupId of [...added, ...removed]) await announce({ event: 'group.changed', id: groupId }, { groupId, holdersOf: 'admin.cases' });
};

const setCasesOfGroup = async (viewer, groupId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireExisting('cases', added, 'caseIds', 'One of the chosen cases does not exist.');
  await link([groupId], added);
  await unlink([groupId], removed);
  await raiseVersions('cases', [...added, ...removed]);
  for (const caseId of [...added, ...removed]) {
    await writeLog(viewer, 'changed', { caseId, entity: 'case', recordId: caseId });
    await announceCase(caseId);
  }
};

const setStaffOfGroup = async (groupId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireActiveUsers(added, 'memberUserIds');
  await sql`INSERT INTO group_members SELECT ${groupId}, unnest(${added}::uuid[]), ${Date.now()}`.run();
  await sql`DELETE FROM group_members WHERE "groupId" = ${groupId} AND "userId" = ANY(${removed})`.run();
  await announceRights([...added, ...removed]);
};

/** Stores whichever of a group's two lists were sent. */
export const saveGroupLists = async (viewer, group, { memberUserIds, caseIds }) => {
  if (memberUserIds) await setStaffOfGroup(group.id, group.memberUserIds ?? [], memberUserIds);
  if (caseIds) {
    requireWritable(viewer, caseEntity, { groupIds: [group.id] });
    await setCasesOfGroup(viewer, group.id, group.caseIds ?? [], caseIds);
  }
};

/** Which of a group's staff are not on which of its open cases. With `userIds` or `caseIds`, only the pairs that involve one of them. */
export const missingAssignments = (viewer, groupId, { userIds = [], caseIds = [] }) => {
  requireReadable(viewer, caseEntity, 'memberUserIds');
  requireReadable(viewer, caseEntity, 'groupIds');
  const involved = userIds.length || caseIds.length ? sql`(users.id = ANY(${userIds}) OR cases.id = ANY(${caseIds}))` : sql`TRUE`;
  return sql`
    SELECT group_cases."caseId", group_members."userId", users.name AS "userName"
    FROM group_cases JOIN cases ON cases.id = "caseId" JOIN group_members USING ("groupId") JOIN users ON users.id = "userId"
    WHERE "groupId" = ${groupId} AND status = 'open' AND users.active AND ${involved} AND NOT EXISTS (
      SELECT FROM case_members WHERE "caseId" = cases.id AND "userId" = users.id AND ${stillAssigned(viewer.today)}
    )
    ORDER BY users.name, users.id, cases.id LIMIT ${MOST_ASSIGNMENTS}`.all();
};
