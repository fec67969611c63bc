import { groupEntity } from '../../../common/entities/organisation.js';
import { can } from '../../../common/rights.js';
import { anyOf, sql } from '../db/sql.js';
import { Group } from '../models/group.js';
import { createStore } from './createStore.js';
import { inMyGroups, onMyCases } from './membership.js';

const seesRegister = (viewer) => can(viewer.rights, 'admin.cases') && sql`TRUE`;

export const groups = createStore({
  entity: groupEntity,
  model: Group,
  scope: (viewer) => anyOf(seesRegister(viewer), inMyGroups(viewer, sql`groups.id`)),
  columns: (viewer) => sql`
    ARRAY(SELECT "userId" FROM group_members WHERE "groupId" = groups.id ORDER BY 1) AS "memberUserIds",
    ARRAY(
      SELECT "caseId" FROM group_cases
      WHERE "groupId" = groups.id AND ${anyOf(seesRegister(viewer), onMyCases(viewer, sql`group_cases."caseId"`))} ORDER BY 1
    ) AS "caseIds"`,
  // The same fact as a case's groups, so it is hidden with them.
  shape: (viewer, row) => (can(viewer.rights, 'case.groupIds') ? row : { ...row, caseIds: undefined }),
  event: 'group.changed',
  audience: (row) => ({ groupId: row.id, holdersOf: 'admin.cases' }),
});
