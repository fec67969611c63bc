import { createHash } from 'node:crypto';
import { caseEntity } from '../../../../common/entities/cases.js';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { importedFields } from '../../../../common/importColumns.js';
import { redact } from '../../../../common/rights.js';
import { foldedWords } from '../../../../common/text.js';
import { requireWritable } from '../../access/checks.js';
import { allOf, identifier, sql } from '../../db/sql.js';
import { groupBy } from '../../utils/groupBy.js';
import { inSlices } from '../../utils/inSlices.js';
import { significantDigits } from '../../utils/phoneNumbers.js';
import { nameKey } from '../people/words.js';
import { placeInCase, placeInRegister } from './matchCases.js';

/** The role of someone for whom the file gives none. */
export const DEFAULT_ROLE = 'Contact';

// Keeps a file with thousands of rows under one name from comparing each with all the others.
const MOST_COMPARED = 10;
const SLICE_ROWS = 500;

const isSameValue = (key, a, b, country) => {
  if (a === b || typeof a !== 'string' || typeof b !== 'string') return a === b;
  if (contactEntity.fields[key].kind === 'phone') return significantDigits(a, country) === significantDigits(b, country);
  return foldedWords(a).join(' ') === foldedWords(b).join(' ');
};

const saysNothingNew = (fields, contact, country) =>
  Object.keys(fields).every((key) => key === 'name' || isSameValue(key, fields[key], contact[key], country));

// Stored with the contact, so that a second run knows it again even after it was edited.
const fingerprintOf = (fields) => createHash('sha256').update(JSON.stringify(fields)).digest('base64url');

const contactFieldsOf = (values) => Object.fromEntries(importedFields.filter((key) => values[key] !== undefined).map((key) => [key, values[key]]));

const requireFieldRights = (viewer, rows) => {
  const isGiven = (key) => key === 'role' || rows.some(({ values }) => values[key] !== undefined);
  requireWritable(viewer, contactEntity, Object.fromEntries(importedFields.filter(isGiven).map((key) => [key, ''])));
  const newCases = rows.map((row) => row.case).filter((found) => found?.isNew);
  if (newCases.length) requireWritable(viewer, caseEntity, { clientName: '', ...(newCases.some(({ birthDate }) => birthDate) && { birthDate: '' }) });
};

const place = async (viewer, rows, caseId) => {
  if (!caseId) return placeInRegister(rows);
  const target = await sql`SELECT id, "clientName", "birthDate", status FROM cases WHERE id = ${caseId}`.first();
  return placeInCase(rows, redact(viewer.rights, caseEntity, target));
};

/** Decides what becomes of each row: its `case`, and an `outcome` of 'new', 'known' or 'problem'. It stores nothing. */
export const planImport = async (viewer, fileRows, caseId) => {
  const rows = await place(viewer, fileRows, caseId);
  requireFieldRights(viewer, rows);

  const namesakes = new Map();
  const fingerprints = new Set();
  const loaded = new Set();
  const loadContactsFor = async (slice) => {
    const caseIds = [...new Set(slice.filter((row) => row.case && !row.case.isNew && !loaded.has(row.case.id)).map((row) => row.case.id))];
    caseIds.forEach((id) => loaded.add(id));
    const stored = await sql`SELECT * FROM contacts WHERE "caseId" = ANY(${caseIds})`.all({ replan: true });
    groupBy(stored, (contact) => contact.caseId + nameKey(contact.name)).forEach((alike, key) => namesakes.set(key, alike));
    stored.forEach((contact) => fingerprints.add(contact.caseId + contact.importKey));
  };

  const decide = (row) => {
    if (row.problems.length) return { ...row, outcome: 'problem' };
    const fields = contactFieldsOf(row.values);
    const importKey = fingerprintOf(fields);
    const key = row.case.id + nameKey(fields.name);
    const alike = namesakes.get(key) ?? [];
    if (fingerprints.has(row.case.id + importKey) || alike.some((contact) => saysNothingNew(fields, contact, viewer.organisation.country))) {
      return { ...row, outcome: 'known' };
    }
    if (row.case.status === 'closed') return { ...row, outcome: 'problem', problems: ["This client's case is closed. Reopen it first."] };
    namesakes.set(key, [...alike.slice(-MOST_COMPARED), fields]);
    fingerprints.add(row.case.id + importKey);
    return { ...row, outcome: 'new', hasNamesake: alike.length > 0, contact: { role: DEFAULT_ROLE, ...fields, importKey } };
  };

  const planned = [];
  await inSlices(rows, SLICE_ROWS, async (slice) => {
    await loadContactsFor(slice);
    planned.push(...slice.map(decide));
  });
  return planned;
};

/** Differs once the case or, without one, any case has been added, changed or removed, or one of its contacts. The plan may then differ too. */
export const stateOfCases = async (caseId) => {
  const summaryOf = (table, key) =>
    sql`SELECT concat_ws(' ', count(*), sum(version), max("createdAt")) FROM ${identifier(table)} WHERE ${allOf(caseId && sql`${identifier(key)} = ${caseId}`)}`;
  return (await sql`SELECT (${summaryOf('cases', 'id')}) || ', ' || (${summaryOf('contacts', 'caseId')}) AS state`.first()).state;
};
