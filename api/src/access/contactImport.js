import { contactImportEntity } from '../../../common/entities/contacts.js';
import { anyOf, sql } from '../db/sql.js';
import { ContactImport } from '../models/contactImport.js';
import { onContactCases } from './contact.js';
import { isApprover } from './contactGrant.js';
import { createStore } from './createStore.js';
import { userName } from './membership.js';

/** An import is for its maker and the administration to undo. */
export const contactImports = createStore({
  entity: contactImportEntity,
  model: ContactImport,
  scope: (viewer) =>
    anyOf(
      isApprover(viewer) && sql`TRUE`,
      sql`contact_imports."createdBy" = ${viewer.id} AND ${onContactCases(viewer, sql`contact_imports."caseId"`)}`
    ),
  columns: () => sql`${userName(sql`contact_imports."createdBy"`)} AS "createdByName"`,
});
