import { caseEntity } from '../../../common/entities/cases.js';
import { can } from '../../../common/rights.js';
import { changesFrom } from '../../../common/same.js';
import { anyOf, sql } from '../db/sql.js';
import { Case } from '../models/case.js';
import { numberToDial } from '../utils/phoneNumbers.js';
import { caseActivityColumns } from './caseActivity.js';
import { createStore } from './createStore.js';
import { onMyCases, stillAssigned } from './membership.js';

const loggedApart = ['version', 'status', 'closedAt', 'memberUserIds'];

const withoutTeamFields = (row) => Object.fromEntries(Object.entries(row).filter(([key]) => !caseEntity.fields[key]?.teamOnly));

const idsOf = (records) => records.map(({ id }) => id).sort();

/** A row with its staff and groups, also as lists of ids. Those are not selected, which would look everything up twice. */
export const withLists = (row) => {
  const [members, groups] = [row.members ?? [], row.groups ?? []];
  return { ...row, members, groups, memberUserIds: idsOf(members), groupIds: idsOf(groups) };
};

const shape = (viewer, row) => ({
  ...withLists(row.isMember ? row : withoutTeamFields(row)),
  phoneToDial: numberToDial(row.phone, viewer.organisation.country),
});

/** Members see a case. The administration sees its place in the register, and nothing that the team wrote. */
export const cases = createStore({
  entity: caseEntity,
  model: Case,
  scope: (viewer) => anyOf(can(viewer.rights, 'admin.cases') && sql`TRUE`, onMyCases(viewer, sql`cases.id`)),
  columns: (viewer) => sql`
    ${onMyCases(viewer, sql`cases.id`)} AS "isMember",
    (
      SELECT json_agg(json_build_object('id', users.id, 'name', users.name, 'active', users.active, 'until', until) ORDER BY users.name)
      FROM case_members JOIN users ON users.id = "userId" WHERE "caseId" = cases.id AND ${stillAssigned(viewer.today)}
    ) AS members,
    (
      SELECT json_agg(json_build_object('id', "groupId", 'name', (SELECT name FROM groups WHERE groups.id = "groupId")) ORDER BY "groupId")
      FROM group_cases WHERE "caseId" = cases.id
    ) AS groups,
    ${caseActivityColumns(viewer)}`,
  shape,
  caseOf: (row) => row.id,
  event: 'case.changed',
  audience: (row) => ({ caseId: row.id, holdersOf: 'admin.cases' }),
  // Closing and assigning have lines of their own.
  logsUpdate: (row, before = {}) => Object.keys(changesFrom(before, row)).some((key) => !loggedApart.includes(key)),
  history: true,
});
