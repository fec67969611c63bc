import { entryEntity } from '../../../../common/entities/entries.js';
import { can, canRead } from '../../../../common/rights.js';
import { isBlank, shortened } from '../../../../common/text.js';
import { entries } from '../../access/entry.js';
import { allOf, sql } from '../../db/sql.js';
import { openExport, readAll, readContacts, within } from './gather.js';

const EXCERPT_CHARACTERS = 200;

const inShort = ({ id, amendsId, type, occurredAt, authorName, text, form }) => ({
  id,
  amendsId,
  type,
  occurredAt,
  authorName,
  text: text ? shortened(text, EXCERPT_CHARACTERS) : form?.name,
});

const markedEntries = async (viewer, caseId, period) => {
  if (!canRead(viewer.rights, entryEntity, 'notForClient')) return [];
  // An amendment belongs to the period of its original.
  const occurredAt = sql`coalesce((SELECT original."occurredAt" FROM entries original WHERE original.id = entries."amendsId"), entries."occurredAt")`;
  const where = allOf(sql`entries.state = 'final' AND entries."notForClient" AND NOT entries."enteredInError"`, within(occurredAt, period));
  return (await readAll(entries, viewer, { filters: { caseId }, where, order: ['occurredAt'], descending: true })).map(inShort);
};

/** What the client's copy of a period leaves out by itself, as far as the viewer may see it. */
export const previewClientCopy = async (viewer, caseId, dates) => {
  const { found, period } = await openExport(viewer, caseId, dates);
  const confidential = can(viewer.rights, 'contact.confidential') ? await readContacts(viewer, caseId, sql`contacts.confidential`) : [];
  return {
    period,
    summary: !isBlank(found.summary),
    warnings: found.warnings ?? [],
    contacts: confidential.map(({ id, name, role }) => ({ id, name, role })),
    entries: await markedEntries(viewer, caseId, period),
  };
};
