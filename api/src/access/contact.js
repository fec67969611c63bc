import { contactEntity } from '../../../common/entities/contacts.js';
import { can } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { notFound } from '../errors.js';
import { Contact } from '../models/contact.js';
import { numberToDial } from '../utils/phoneNumbers.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

/** The cases whose contacts the viewer sees, for a column that holds a case's id: their own, or all for the administration. */
export const onContactCases = (viewer, column) => (can(viewer.rights, 'admin.approvals') ? sql`TRUE` : onMyCases(viewer, column));

export const requireContactCase = async (viewer, caseId) => {
  const found = await sql`SELECT id, status FROM cases WHERE id = ${caseId} AND ${onContactCases(viewer, sql`id`)}`.first();
  if (!found) throw notFound('Case');
  return found;
};

export const clientNameOf = (column) => sql`(SELECT "clientName" FROM cases WHERE cases.id = ${column})`;

export const contactAudience = ({ caseId }) => ({ caseId, holdersOf: 'admin.approvals', right: 'contact' });

export const contacts = createStore({
  entity: contactEntity,
  model: Contact,
  scope: (viewer) => onContactCases(viewer, sql`contacts."caseId"`),
  columns: (viewer) => sql`
    ${clientNameOf(sql`contacts."caseId"`)} AS "clientName",
    (SELECT status FROM cases WHERE cases.id = contacts."caseId") AS "caseStatus",
    ${onMyCases(viewer, sql`contacts."caseId"`)} AS "isMember",
    ${userName(sql`contacts."updatedBy"`)} AS "updatedByName"`,
  shape: ({ organisation: { country } }, row) => ({
    ...row,
    phoneToDial: numberToDial(row.phone, country),
    secondPhoneToDial: numberToDial(row.secondPhone, country),
  }),
  event: 'contact.updated',
  audience: contactAudience,
  history: true,
});
