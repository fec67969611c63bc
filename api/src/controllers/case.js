import * as z from 'zod';
import { caseEntity } from '../../../common/entities/cases.js';
import * as schemas from '../../../common/schemas.js';
import { cases } from '../access/case.js';
import { requireReadable } from '../access/checks.js';
import { myCaseIds, stillAssigned } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { changeCase, openCase } from '../services/cases.js';
import { caseMatches } from '../services/caseSearch.js';
import { readHistory } from '../services/history.js';
import { logOpened } from '../services/log.js';

const caseQuery = schemas.listQuery({ q: schemas.search, status: caseEntity.fields.status.schema, groupId: schemas.id, userId: schemas.id });

const historyQuery = schemas.listQuery({ field: z.enum(Object.keys(caseEntity.fields)) });

const listCases = async (viewer, query, where) => {
  const { q, status, groupId, userId } = query;
  if (groupId) requireReadable(viewer, caseEntity, 'groupIds');
  if (userId) requireReadable(viewer, caseEntity, 'memberUserIds');
  return cases.page(viewer, query, {
    filters: { status },
    where: allOf(
      where,
      q && (await caseMatches(viewer, q)),
      groupId && sql`cases.id IN (SELECT "caseId" FROM group_cases WHERE "groupId" = ${groupId})`,
      userId && sql`cases.id IN (SELECT "caseId" FROM case_members WHERE "userId" = ${userId} AND ${stillAssigned(viewer.today)})`
    ),
    order: ['clientName'],
  });
};

// As an array, so that the few cases are fetched by id instead of being looked for in the order of all names.
const mine = (viewer) => sql`cases.id = ANY(ARRAY(${myCaseIds(viewer)}))`;

const readCase = async (viewer, id) => {
  const found = await cases.get(viewer, id);
  await logOpened(viewer, id);
  return found;
};

export default [
  route.get('/cases', { right: caseEntity, query: caseQuery }, ({ viewer, query }) => listCases(viewer, query, mine(viewer))),

  route.get('/admin/cases', { right: 'admin.cases', query: caseQuery }, ({ viewer, query }) => listCases(viewer, query)),

  route.get('/cases/:id', { right: caseEntity }, ({ viewer, params }) => readCase(viewer, params.id)),

  route.get('/cases/:id/history', { right: caseEntity, query: historyQuery }, async ({ viewer, params, query }) => {
    const visible = Object.entries(await readCase(viewer, params.id));
    const wanted = visible.filter(([key]) => !query.field || key === query.field || key === 'id');
    return readHistory(viewer, caseEntity, Object.fromEntries(wanted), query);
  }),

  route.post('/cases', { right: 'admin.cases' }, ({ viewer, body }) => cases.create(viewer, body, (values) => openCase(viewer, values))),

  route.patch('/cases/:id', { right: caseEntity }, ({ viewer, params, body }) =>
    cases.patch(viewer, params.id, body, (row, values) => changeCase(viewer, row, values))
  ),
];
