import { contactAudience } from '../../access/contact.js';
import { identifier, sql } from '../../db/sql.js';
import { inTransaction } from '../../db/transaction.js';
import { inSlices } from '../../utils/inSlices.js';
import { announce } from '../live/announce.js';
import { indexClients, indexContacts } from '../people/peopleIndex.js';

const SLICE_ROWS = 200;

/** Tells the staff of the cases that an import or its undoing touched, and the administration. */
export const announceImport = async ({ newCaseIds }, caseIds) => {
  const isNew = new Set(newCaseIds);
  for (const caseId of caseIds.filter((id) => !isNew.has(id))) {
    await announce({ event: 'contact.updated', id: null, caseId }, contactAudience({ caseId }));
  }
  if (!newCaseIds.length) return;
  await announce({ event: 'contact.updated', id: null }, contactAudience({}));
  await announce({ event: 'case.changed', id: null }, { holdersOf: 'admin.cases', right: 'case' });
};

// Each slice is read afresh and held, since a row can be edited or taken back meanwhile.
const indexAll = (table, ids, index, country) =>
  inSlices(ids, SLICE_ROWS, (slice) =>
    inTransaction(async () => index(await sql`SELECT * FROM ${identifier(table)} WHERE id = ANY(${slice}) FOR SHARE`.all({ replan: true }), country))
  );

/** Enters what a stored import made into people search, and announces it. This takes longer than storing it, so it is not part of that transaction. */
export const publishImport = async (record, country) => {
  const contacts = await sql`SELECT id, "caseId" FROM contacts WHERE "importId" = ${record.id}`.all();
  await indexAll('cases', record.newCaseIds, indexClients, country);
  await indexAll(
    'contacts',
    contacts.map(({ id }) => id),
    indexContacts,
    country
  );
  await inTransaction(async () => {
    await sql`UPDATE contact_imports SET published = true WHERE id = ${record.id}`.run();
    await announceImport(record, [...new Set(contacts.map(({ caseId }) => caseId))]);
  });
};
