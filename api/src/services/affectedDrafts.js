import { can } from '../../../common/rights.js';
import { requireRight } from '../access/checks.js';
import { requireCase } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';

const endsAccess = ['admin.cases', 'admin.users'];

/** How many drafts closing a case, or ending someone's access, would affect. Staff may ask about their own cases. */
export const countDrafts = async (viewer, { caseId, groupId, userId }) => {
  if (!caseId) requireRight(viewer, endsAccess);
  else if (!can(viewer.rights, endsAccess)) await requireCase(viewer, caseId);
  const matching = allOf(caseId && sql`"caseId" = ${caseId}`, groupId && sql`"groupId" = ${groupId}`, userId && sql`"authorId" = ${userId}`);
  return sql`SELECT count(*) FROM entries WHERE state = 'draft' AND ${matching}`.first();
};
