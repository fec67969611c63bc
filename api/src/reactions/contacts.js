import { same } from '../../../common/same.js';
import { sql } from '../db/sql.js';
import { approveUnasked, endGrants, requireGrants } from '../services/contactGrants.js';
import { indexClients, indexContacts } from '../services/people/peopleIndex.js';
import { on } from '../services/signals.js';

const countryFor = async (viewer) => (viewer?.organisation ?? (await sql`SELECT country FROM organisations`.first())).country;

const indexContact = async ({ viewer, row }) => indexContacts([row], await countryFor(viewer));
on('contact.created', indexContact);
on('contact.changed', indexContact);

const indexClient = async ({ viewer, row, before }) => {
  if (row.clientName !== before?.clientName || row.phone !== before?.phone) await indexClients([row], await countryFor(viewer));
};
on('case.created', indexClient);
on('case.changed', indexClient);

on('case.changing', async ({ viewer, row, values }) => {
  if (values.phone !== undefined && !same(values.phone, row.phone)) await requireGrants(viewer, [row.id]);
});

on('assignment.made', async ({ viewer, caseId, userId, approveContactEditing }) => {
  if (approveContactEditing) await approveUnasked(viewer, { caseId, userId });
});

on('cases.handedOver', async ({ viewer, toUserId, caseIds, approveContactEditing }) => {
  if (approveContactEditing) for (const caseId of caseIds) await approveUnasked(viewer, { caseId, userId: toUserId });
});

on('assignment.ended', ({ viewer, caseId, userId }) => endGrants(viewer, { userId, caseId }));

on('user.deactivated', ({ viewer, row }) => endGrants(viewer, { userId: row.id }));
