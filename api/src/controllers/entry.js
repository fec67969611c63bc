import * as z from 'zod';
import { entryEntity } from '../../../common/entities/entries.js';
import * as schemas from '../../../common/schemas.js';
import { requireReadable } from '../access/checks.js';
import { entries } from '../access/entry.js';
import { Page } from '../db/paging.js';
import { route } from '../middleware/route.js';
import { changeEntry, deleteDraft, requireFile, writeEntry } from '../services/entries.js';
import { listEntries } from '../services/entryLists.js';
import { listAuthors, listTeamDrafts, markSeen } from '../services/fileActivity.js';
import { logOpened } from '../services/log.js';

const file = z.object({ caseId: schemas.id, groupId: schemas.id }).partial();
const instant = schemas.numeric(schemas.instant);

const entryQuery = schemas.listQuery({
  ...file.shape,
  q: schemas.search,
  state: entryEntity.fields.state.schema,
  type: entryEntity.fields.type.schema,
  authorId: schemas.id,
  goalId: schemas.id,
  amendsId: schemas.id,
  followsId: schemas.id,
  amendments: schemas.flag,
  significant: schemas.flag,
  notForClient: schemas.flag,
  clientParticipated: schemas.flag,
  enteredInError: schemas.flag,
  from: instant,
  to: instant,
  newSince: instant,
});

// One's own drafts are not the case's content yet.
const logReading = async (viewer, shown) => {
  const caseIds = new Set(shown.filter(({ state, caseId }) => state === 'final' && caseId).map(({ caseId }) => caseId));
  for (const caseId of caseIds) await logOpened(viewer, caseId);
};

export default [
  route.get('/entries', { right: entryEntity, query: entryQuery }, async ({ viewer, query }) => {
    if (query.caseId || query.groupId || query.newSince !== undefined) await requireFile(viewer, query);
    const page = await listEntries(viewer, query);
    await (query.caseId ? logOpened(viewer, query.caseId) : logReading(viewer, page.data));
    return page;
  }),

  route.get('/entries/team-drafts', { right: entryEntity, query: file }, async ({ viewer, query }) => {
    await requireFile(viewer, query);
    return new Page(await listTeamDrafts(viewer, query));
  }),

  route.get('/entries/authors', { right: entryEntity, query: file }, async ({ viewer, query }) => {
    requireReadable(viewer, entryEntity, 'authorId');
    await requireFile(viewer, query);
    return new Page(await listAuthors(viewer, query));
  }),

  route.post('/entries/seen', { right: 'entry.finalizedAt', level: 'read', body: file.strict() }, async ({ viewer, body }) => {
    await requireFile(viewer, body);
    return markSeen(viewer, body);
  }),

  route.get('/entries/:id', { right: entryEntity }, async ({ viewer, params }) => {
    const entry = await entries.get(viewer, params.id);
    await logReading(viewer, [entry]);
    return entry;
  }),

  route.get('/entries/:id/history', { right: entryEntity, query: schemas.listQuery() }, ({ viewer, params, query }) =>
    entries.historyPage(viewer, params.id, query)
  ),

  route.post('/entries', { right: entryEntity }, ({ viewer, body }) => entries.create(viewer, body, (values) => writeEntry(viewer, values))),

  route.patch('/entries/:id', { right: entryEntity }, ({ viewer, params, body }) =>
    entries.patch(viewer, params.id, body, (row, values) => changeEntry(viewer, row, values))
  ),

  route.delete('/entries/:id', { right: entryEntity, query: schemas.deleteQuery }, ({ viewer, params, query }) =>
    entries.destroy(viewer, { ...query, ...params }, (row) => deleteDraft(viewer, row))
  ),
];
