import * as z from 'zod';
import * as schemas from '../../../common/schemas.js';
import { groups } from '../access/group.js';
import { conflict } from '../errors.js';
import { route } from '../middleware/route.js';
import { missingAssignments, saveGroupLists } from '../services/groups.js';

const idList = z.preprocess((value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value), schemas.ids).optional();

const explainIfInUse = (error) => {
  if (!/^23(503|001)/.test(error.original?.code)) throw error;
  throw conflict('in_use', 'This group has entries, files or appointments, which are kept. Take its staff and cases off it instead.');
};

export default [
  route.get('/groups', { right: null, query: schemas.listQuery() }, ({ viewer, query }) => groups.page(viewer, query, { order: ['name'] })),

  route.get('/groups/:id', { right: null }, ({ viewer, params }) => groups.get(viewer, params.id)),

  route.get(
    '/groups/:id/missing-assignments',
    { right: 'admin.cases', query: z.object({ userIds: idList, caseIds: idList }) },
    async ({ viewer, params, query }) => missingAssignments(viewer, (await groups.find(viewer, params.id)).id, query)
  ),

  route.post('/groups', { right: 'admin.cases' }, ({ viewer, body }) =>
    groups.create(viewer, body, async (values) => {
      const row = await groups.insert(viewer, values);
      await saveGroupLists(viewer, row, values);
      return row;
    })
  ),

  route.patch('/groups/:id', { right: 'admin.cases' }, ({ viewer, params, body }) =>
    groups.patch(viewer, params.id, body, async (row, values) => {
      await saveGroupLists(viewer, row, values);
      return groups.update(viewer, row, values);
    })
  ),

  route.delete('/groups/:id', { right: 'admin.cases' }, ({ viewer, params }) =>
    groups.destroy(viewer, params, async (row) => {
      await saveGroupLists(viewer, row, { memberUserIds: [], caseIds: [] });
      await groups.remove(viewer, row).catch(explainIfInUse);
    })
  ),
];
