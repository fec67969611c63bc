import * as z from 'zod';
import { caseEntity } from '../../../common/entities/cases.js';
import * as schemas from '../../../common/schemas.js';
import { cases } from '../access/case.js';
import { requireReadable, requireWritable } from '../access/checks.js';
import { onMyCases } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { route } from '../middleware/route.js';
import { assign, unassign } from '../services/assignments.js';
import { changeCase, clientNameMatches, openCase } from '../services/cases.js';
import { logOpened } from '../services/log.js';
import { requireActiveUsers } from '../services/references.js';

const caseQuery = schemas.listQuery({ q: schemas.search, status: caseEntity.fields.status.schema, groupId: schemas.id });

const listCases = (viewer, query, where) => {
  if (query.q) requireReadable(viewer, caseEntity, 'clientName');
  if (query.groupId) requireReadable(viewer, caseEntity, 'groupIds');
  const inGroup = query.groupId && sql`cases.id IN (SELECT "caseId" FROM group_cases WHERE "groupId" = ${query.groupId})`;
  return cases.page(viewer, query, {
    filters: { status: query.status },
    where: allOf(where, query.q && clientNameMatches(query.q), inGroup),
    order: ['clientName'],
  });
};

/** Runs a change of who is on a case, as a new version of the case. */
const changeStaff = async (viewer, caseId, change) => {
  requireWritable(viewer, caseEntity, { memberUserIds: [] });
  const before = await cases.find(viewer, caseId, { lock: true });
  await change();
  const { memberUserIds } = await cases.find(viewer, caseId);
  return cases.presentWritten(viewer, await cases.update(viewer, before, { memberUserIds }));
};

export default [
  route.get('/cases', { right: caseEntity, query: caseQuery }, ({ viewer, query }) => listCases(viewer, query, onMyCases(viewer, sql`cases.id`))),

  route.get('/admin/cases', { right: 'admin.cases', query: caseQuery }, ({ viewer, query }) => listCases(viewer, query)),

  route.get('/cases/:id', { right: caseEntity }, async ({ viewer, params }) => {
    const found = await cases.get(viewer, params.id);
    await logOpened(viewer, found.id);
    return found;
  }),

  route.get('/cases/:id/history', { right: caseEntity, query: schemas.listQuery() }, ({ viewer, params, query }) =>
    cases.historyPage(viewer, params.id, query)
  ),

  route.post('/cases', { right: 'admin.cases' }, ({ viewer, body }) => cases.create(viewer, body, (values) => openCase(viewer, values))),

  route.patch('/cases/:id', { right: caseEntity }, ({ viewer, params, body }) =>
    cases.patch(viewer, params.id, body, (row, values) => changeCase(viewer, row, values))
  ),

  route.put(
    '/cases/:id/members/:userId',
    { right: 'admin.cases', body: z.strictObject({ until: schemas.date.nullish(), approveContactEditing: z.boolean().optional() }) },
    ({ viewer, params, body }) =>
      changeStaff(viewer, params.id, async () => {
        if (body.until && body.until < viewer.today) throw badInput({ until: 'The last day must not be in the past.' });
        await requireActiveUsers([params.userId], 'userId');
        await assign(viewer, { caseId: params.id, userId: params.userId, ...body });
      })
  ),

  route.delete('/cases/:id/members/:userId', { right: 'admin.cases' }, ({ viewer, params }) =>
    changeStaff(viewer, params.id, () => unassign(viewer, { caseId: params.id, userId: params.userId }))
  ),
];
