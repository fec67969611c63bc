import * as z from 'zod';
import { contactEntity } from '../../../common/entities/contacts.js';
import { columnTargets } from '../../../common/importColumns.js';
import * as schemas from '../../../common/schemas.js';
import { parseInput, requireRemovable } from '../access/checks.js';
import { contactImports } from '../access/contactImport.js';
import { sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { withUpload } from '../middleware/upload.js';
import { importContacts } from '../services/imports/importContacts.js';
import { undoImport } from '../services/imports/storeImport.js';

// One target for each column, separated by commas; a column that is left out has none.
const mapping = z
  .string()
  .transform((text) => text.split(',').map((target) => target || null))
  .pipe(z.array(z.enum(Object.keys(columnTargets)).nullable()));

const importForm = z
  .strictObject({ caseId: schemas.id, mapping, dateOrder: z.enum(['dayFirst', 'monthFirst']), sheet: schemas.search, skipProblems: schemas.flag })
  .partial();

export default [
  route.get('/imports/contacts', { right: contactEntity, query: schemas.listQuery({ caseId: schemas.id }) }, ({ viewer, query }) =>
    contactImports.page(viewer, query, {
      filters: { caseId: query.caseId },
      where: !query.caseId && sql`contact_imports."caseId" IS NULL`,
      descending: true,
    })
  ),

  route.post(
    '/imports/contacts',
    { right: contactEntity, query: z.strictObject({ preview: schemas.flag.optional() }), transaction: false },
    ({ viewer, query, ...exchange }) =>
      withUpload(exchange, ({ file, fields }) => importContacts(viewer, file.path, { ...parseInput(importForm, fields), ...query }))
  ),

  route.delete('/imports/contacts/:id', { right: contactEntity }, async ({ viewer, params }) => {
    requireRemovable(viewer, contactEntity);
    await undoImport(viewer, await contactImports.find(viewer, params.id, { lock: true }));
  }),
];
