import { MINUTE } from '../../../common/dates.js';
import { sql } from '../db/sql.js';
import { publishImport } from '../services/imports/publishImport.js';

export const everyMs = MINUTE;

/** Finishes the imports that were stored just before the server stopped. */
export const run = async () => {
  const unpublished = await sql`
    SELECT id, "newCaseIds", (SELECT country FROM organisations) FROM contact_imports
    WHERE NOT published AND "createdAt" < ${Date.now() - MINUTE}`.all();
  for (const record of unpublished) await publishImport(record, record.country);
};
