import { entryEntity } from '../../../common/entities/entries.js';
import * as schemas from '../../../common/schemas.js';
import { entries } from '../access/entry.js';
import { requireCase, requireGroup } from '../access/membership.js';
import { route } from '../middleware/route.js';
import { changeDraft, deleteDraft, writeEntry } from '../services/entries.js';
import { logOpened } from '../services/log.js';

const entryQuery = schemas.listQuery({ caseId: schemas.id, groupId: schemas.id, state: entryEntity.fields.state.schema });

export default [
  route.get('/entries', { right: entryEntity, query: entryQuery }, async ({ viewer, query }) => {
    const { caseId, groupId, state } = query;
    if (groupId) await requireGroup(viewer, groupId);
    if (caseId) {
      await requireCase(viewer, caseId);
      await logOpened(viewer, caseId);
    }
    return entries.page(viewer, query, { filters: { caseId, groupId, state }, order: ['occurredAt'], descending: true });
  }),

  route.get('/entries/:id', { right: entryEntity }, async ({ viewer, params }) => {
    const entry = await entries.get(viewer, params.id);
    if (entry.caseId) await logOpened(viewer, entry.caseId);
    return entry;
  }),

  route.post('/entries', { right: entryEntity }, ({ viewer, body }) => entries.create(viewer, body, (values) => writeEntry(viewer, values))),

  route.patch('/entries/:id', { right: entryEntity }, ({ viewer, params, body }) =>
    entries.patch(viewer, params.id, body, (row, values) => changeDraft(viewer, row, values))
  ),

  route.delete('/entries/:id', { right: entryEntity }, ({ viewer, params }) => entries.destroy(viewer, params.id, (row) => deleteDraft(viewer, row))),
];
