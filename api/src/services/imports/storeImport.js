import { randomUUID } from 'node:crypto';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { importedFields } from '../../../../common/importColumns.js';
import { requireRight } from '../../access/checks.js';
import { contactImports } from '../../access/contactImport.js';
import { refuseIfClosed } from '../../access/membership.js';
import { identifier, joinSql, sql } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { withNameWords } from '../cases.js';
import { requireGrants } from '../contactGrants.js';
import { stampOf } from '../contacts.js';
import { writeLog } from '../log.js';
import { announceImport } from './publishImport.js';

const BATCH_ROWS = 5000;

const defaults = Object.fromEntries(importedFields.map((key) => [key, contactEntity.fields[key].default]));

// Row by row through the stores, a long list would hold the database for minutes. `shared` has the values of columns that a row leaves out.
const insertAll = async (table, keys, rows, shared) => {
  const columns = joinSql([...new Set([...keys, ...Object.keys(shared)])].map((key) => identifier(key)));
  const base = sql`json_populate_record(NULL::${identifier(table)}, ${JSON.stringify(shared)})`;
  for (let first = 0; first < rows.length; first += BATCH_ROWS) {
    const batch = JSON.stringify(rows.slice(first, first + BATCH_ROWS));
    await sql`INSERT INTO ${identifier(table)} (${columns}) SELECT ${columns} FROM json_populate_recordset(${base}, ${batch})`.run();
  }
};

const log = async (viewer, action, { id }, caseIds) => {
  for (const caseId of caseIds) await writeLog(viewer, action, { caseId, entity: 'contactImport', recordId: id });
};

/** Imports run one after another, so that the same file sent twice at once is still added once. */
export const lockImports = () => sql`SELECT pg_advisory_xact_lock(hashtext('imports'))`.run();

/** Stores the new rows of a plan. Gives the import, which is then to be published, and by which it can be undone. */
export const storeImport = async (viewer, rows, caseId) => {
  const touched = [...new Set(rows.map((row) => row.case))];
  const made = { createdBy: viewer.id, createdAt: Date.now() };
  const newCases = touched.filter(({ isNew }) => isNew).map(({ id, clientName, birthDate }) => withNameWords({ id, clientName, birthDate }));
  const newCaseIds = newCases.map(({ id }) => id);
  const caseIds = touched.map(({ id }) => id);

  await insertAll('cases', ['id', 'clientName', 'nameWords', 'birthDate'], newCases, made);
  await requireGrants(viewer, caseIds);
  const record = await contactImports.insert(viewer, { caseId, contactCount: rows.length, caseCount: newCases.length, newCaseIds });
  const contacts = rows.map((row) => ({ id: randomUUID(), caseId: row.case.id, ...row.contact }));
  await insertAll('contacts', ['id', 'caseId', 'importKey'], contacts, { ...defaults, ...made, ...stampOf(viewer), importId: record.id });
  await log(viewer, 'imported', record, caseIds);
  return record;
};

const inUse = () => conflict('import_in_use', 'This import cannot be undone: some of what it made has been changed or worked with since.');

const FOREIGN_KEY_VIOLATIONS = ['23503', '23001'];

/** Takes back all that an import made, or nothing if any of it was touched. */
export const undoImport = async (viewer, record) => {
  if (!record.caseId) requireRight(viewer, 'admin.cases', 'write');
  await lockImports();
  const { id, newCaseIds } = record;
  const contacts = await sql`DELETE FROM contacts WHERE "importId" = ${id} RETURNING id, version, "caseId"`.all();
  const caseIds = [...new Set(contacts.map(({ caseId }) => caseId))];
  await requireGrants(viewer, caseIds);
  (await sql`SELECT DISTINCT status FROM cases WHERE id = ANY(${caseIds})`.all()).forEach(refuseIfClosed);

  await sql`DELETE FROM contact_grants WHERE "caseId" = ANY(${newCaseIds})`.run();
  // Whatever was added to a case since refers to it, and so keeps it.
  const cases = await sql`DELETE FROM cases WHERE id = ANY(${newCaseIds}) RETURNING id, version`
    .all()
    .catch((error) => Promise.reject(FOREIGN_KEY_VIOLATIONS.includes(error.code) ? inUse() : error));
  const removed = [...contacts, ...cases];
  if (removed.some(({ version }) => version > 1)) throw inUse();

  await sql`DELETE FROM people WHERE id = ANY(${removed.map((row) => row.id)})`.run();
  await contactImports.remove(viewer, record);
  await log(viewer, 'import undone', record, caseIds);
  await announceImport(record, caseIds);
};
