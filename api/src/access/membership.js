import { conflict, notFound } from '../errors.js';
import { sql } from '../db/sql.js';

/** Whether a row of case_members counts today. An assignment includes its last day. */
export const stillAssigned = (today) => sql`(case_members.until IS NULL OR case_members.until >= ${today}::date)`;

export const myCaseIds = (viewer) => sql`SELECT "caseId" FROM case_members WHERE "userId" = ${viewer.id} AND ${stillAssigned(viewer.today)}`;

export const myGroupIds = (viewer) => sql`SELECT "groupId" FROM group_members WHERE "userId" = ${viewer.id}`;

/** The scope "cases I am on", for a column that holds a case's id. As an array it is read once, and the plan starts from it. */
export const onMyCases = (viewer, column) => sql`${column} = ANY(ARRAY(${myCaseIds(viewer)}))`;

export const inMyGroups = (viewer, column) => sql`${column} = ANY(ARRAY(${myGroupIds(viewer)}))`;

export const refuseIfClosed = ({ status }) => {
  if (status === 'closed') throw conflict('case_closed', 'This case is closed. Reopen it to make changes.');
};

/** Refuses unless the viewer is on the case, and with `open` also if it is closed. */
export const requireCase = async (viewer, caseId, { open = false } = {}) => {
  const found = await sql`SELECT id, status FROM cases WHERE id = ${caseId} AND ${onMyCases(viewer, sql`id`)}`.first();
  if (!found) throw notFound('Case');
  if (open) refuseIfClosed(found);
  return found;
};

export const requireGroup = async (viewer, groupId) => {
  if (!(await sql`${myGroupIds(viewer)} AND "groupId" = ${groupId}`.first())) throw notFound('Group');
};

/** The select list entry for a user's name. People stay named after they are deactivated. */
export const userName = (column) => sql`(SELECT name FROM users named WHERE named.id = ${column})`;
