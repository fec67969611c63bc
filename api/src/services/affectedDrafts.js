import { entryEntity } from '../../../common/entities/entries.js';
import { reviewEntity } from '../../../common/entities/goals.js';
import { can } from '../../../common/rights.js';
import { requireReadable, requireRight } from '../access/checks.js';
import { requireCase } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';

const endsAccess = ['admin.cases', 'admin.users'];

/** How many drafts closing a case, or ending someone's access, would affect. Staff may ask about their own cases, and what they may read. */
export const countDrafts = async (viewer, { caseId, groupId, userId }) => {
  const administers = can(viewer.rights, endsAccess);
  if (!caseId) requireRight(viewer, endsAccess);
  if (!administers) await requireCase(viewer, caseId);
  if (!administers && userId) requireReadable(viewer, entryEntity, 'authorId');

  const isCounted = (entity) => sql`${administers || can(viewer.rights, entity)}::boolean`;
  const matching = allOf(sql`state = 'draft'`, caseId && sql`"caseId" = ${caseId}`, userId && sql`"authorId" = ${userId}`);
  return sql`
    SELECT (SELECT count(*) FROM entries WHERE ${allOf(matching, isCounted(entryEntity), groupId && sql`"groupId" = ${groupId}`)})
      + (SELECT count(*) FROM reviews WHERE ${allOf(matching, isCounted(reviewEntity), groupId && sql`FALSE`)}) AS count`.first();
};
