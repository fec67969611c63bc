import { caseEntity } from '../../../common/entities/cases.js';
import { requireWritable } from '../access/checks.js';
import { sql } from '../db/sql.js';
import { announce, announceRights } from './live/announce.js';
import { differences, requireActiveUsers, requireExisting } from './references.js';

const link = (groupIds, caseIds) =>
  sql`INSERT INTO group_cases SELECT * FROM unnest(${groupIds}::uuid[]) AS "groupId", unnest(${caseIds}::uuid[]) AS "caseId" ON CONFLICT DO NOTHING`.run();

const unlink = (groupIds, caseIds) => sql`DELETE FROM group_cases WHERE "groupId" = ANY(${groupIds}) AND "caseId" = ANY(${caseIds})`.run();

export const setGroupsOfCase = async (caseId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireExisting('groups', added, 'groupIds', 'One of the chosen groups does not exist.');
  await link(added, [caseId]);
  await unlink(removed, [caseId]);
  for (const groupId of [...added, ...removed]) await announce({ event: 'group.changed', id: groupId }, { groupId, holdersOf: 'admin.cases' });
};

const setCasesOfGroup = async (groupId, before, after) => {
  const { added, removed } = differences(before, after);
  await requireExisting('cases', added, 'caseIds', 'One of the chosen cases does not exist.');
  await link([groupId], added);
  await unlink([groupId], removed);
  for (const caseId of [...added, ...removed]) {
    await announce({ event: 'case.changed', id: caseId, caseId }, { caseId, holdersOf: 'admin.cases', right: 'case' });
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
    await setCasesOfGroup(group.id, group.caseIds ?? [], caseIds);
  }
};
