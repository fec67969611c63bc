import * as z from 'zod';
import { contactEntity } from '../../../common/entities/contacts.js';
import * as schemas from '../../../common/schemas.js';
import { contacts, requireContactCase } from '../access/contact.js';
import { route } from '../middleware/route.js';
import { addContact, changeContact, likelyDuplicates, setArchived } from '../services/contacts.js';
import { logOpened } from '../services/log.js';
import { searchPeople } from '../services/people/search.js';

const contactQuery = schemas.listQuery({ caseId: schemas.id, q: schemas.search, archived: schemas.flag });
const duplicateQuery = z.object({ caseId: schemas.id, name: schemas.search.optional(), phone: schemas.search.optional() });

export default [
  route.get('/people', { right: [contactEntity, 'case.clientName'], query: schemas.listQuery({ q: schemas.search }) }, ({ viewer, query }) =>
    searchPeople(viewer, query)
  ),

  route.get('/contacts', { right: contactEntity, query: contactQuery }, async ({ viewer, query }) => {
    const { caseId, archived = false } = query;
    if (caseId) {
      await requireContactCase(viewer, caseId);
      await logOpened(viewer, caseId);
    }
    if (query.q) return searchPeople(viewer, { ...query, kind: 'contact' });
    return contacts.page(viewer, query, { filters: { caseId, archived }, order: ['name'] });
  }),

  route.get('/contacts/duplicates', { right: contactEntity, query: duplicateQuery }, ({ viewer, query }) => likelyDuplicates(viewer, query)),

  route.get('/contacts/:id', { right: contactEntity }, async ({ viewer, params }) => {
    const contact = await contacts.get(viewer, params.id);
    await logOpened(viewer, contact.caseId);
    return contact;
  }),

  route.get('/contacts/:id/history', { right: contactEntity, query: schemas.listQuery() }, ({ viewer, params, query }) =>
    contacts.historyPage(viewer, params.id, query)
  ),

  route.post('/contacts', { right: contactEntity }, ({ viewer, body }) => contacts.create(viewer, body, (values) => addContact(viewer, values))),

  route.patch('/contacts/:id', { right: contactEntity }, ({ viewer, params, body }) =>
    contacts.patch(viewer, params.id, body, (row, values) => changeContact(viewer, row, values))
  ),

  route.delete('/contacts/:id', { right: contactEntity }, ({ viewer, params }) => setArchived(viewer, params.id, true)),

  route.post('/contacts/:id/restore', { right: contactEntity }, ({ viewer, params }) => setArchived(viewer, params.id, false)),
];
