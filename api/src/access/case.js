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

const currentMembers = (viewer) => sql`case_members JOIN users ON users.id = "userId" WHERE "caseId" = cases.id AND ${stillAssigned(viewer.today)}`;

/** Members see a case. The administration sees its place in the register, and nothing that the team wrote. */
export const cases = createStore({
  entity: caseEntity,
  model: Case,
  scope: (viewer) => anyOf(can(viewer.rights, 'admin.cases') && sql`TRUE`, onMyCases(viewer, sql`cases.id`)),
  columns: (viewer) => sql`
    ${onMyCases(viewer, sql`cases.id`)} AS "isMember",
    ARRAY(SELECT "userId" FROM ${currentMembers(viewer)} ORDER BY 1) AS "memberUserIds",
    ARRAY(
      SELECT json_build_object('id', users.id, 'name', users.name, 'active', users.active, 'until', until)
      FROM ${currentMembers(viewer)} ORDER BY users.name
    ) AS members,
    ARRAY(SELECT "groupId" FROM group_cases WHERE "caseId" = cases.id ORDER BY 1) AS "groupIds",
    ARRAY(
      SELECT json_build_object('id', groups.id, 'name', groups.name)
      FROM group_cases JOIN groups ON groups.id = "groupId" WHERE "caseId" = cases.id ORDER BY groups.name
    ) AS groups,
    ${caseActivityColumns(viewer)}`,
  shape: (viewer, row) => ({ ...(row.isMember ? row : withoutTeamFields(row)), phoneToDial: numberToDial(row.phone, viewer.organisation.country) }),
  caseOf: (row) => row.id,
  event: 'case.changed',
  audience: (row) => ({ caseId: row.id, holdersOf: 'admin.cases' }),
  // Closing and assigning have lines of their own.
  logsUpdate: (row, before = {}) => Object.keys(changesFrom(before, row)).some((key) => !loggedApart.includes(key)),
  history: true,
});
