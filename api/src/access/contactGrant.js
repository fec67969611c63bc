import { contactEditGrantEntity } from '../../../common/entities/contacts.js';
import { can } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { ContactGrant } from '../models/contactGrant.js';
import { clientNameOf } from './contact.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

export const isApprover = (viewer) => can(viewer.rights, 'admin.approvals', 'write');

/** The cases for which the viewer may ask for approval: those whose contacts or client's phone number they see. */
export const onApprovableCases = (viewer, column) => (can(viewer.rights, ['admin.approvals', 'admin.cases']) ? sql`TRUE` : onMyCases(viewer, column));

/** A worker sees their own grants, and the administration all. */
export const contactGrants = createStore({
  entity: contactEditGrantEntity,
  model: ContactGrant,
  scope: (viewer) =>
    can(viewer.rights, 'admin.approvals')
      ? sql`TRUE`
      : sql`contact_grants."userId" = ${viewer.id} AND ${onApprovableCases(viewer, sql`contact_grants."caseId"`)}`,
  columns: () => sql`
    ${clientNameOf(sql`contact_grants."caseId"`)} AS "clientName",
    ${userName(sql`contact_grants."userId"`)} AS "userName",
    ${userName(sql`contact_grants."decidedBy"`)} AS "decidedByName"`,
  shape: (viewer, row) => (can(viewer.rights, 'case.clientName') ? row : { ...row, clientName: undefined }),
  event: 'grant.changed',
  audience: (row) => ({ userIds: [row.userId], holdersOf: 'admin.approvals' }),
  history: true,
});
