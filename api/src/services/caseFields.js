import { answerProblems, isAnswered } from '../../../common/procedures.js';
import { allows } from '../../../common/rights.js';
import { same } from '../../../common/same.js';
import { caseForms } from '../access/caseForm.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';

// The one record is stored when it is first changed.
export const CASE_FORM_ID = '00000000-0000-4000-8000-000000000001';
const emptyForm = { id: CASE_FORM_ID, version: 1, fields: [] };

export const readCaseForm = async () => (await sql`SELECT id, version, fields FROM case_forms`.first()) ?? emptyForm;

/** The definitions of the organisation's own case fields, in order. */
export const readCaseFields = async () => (await readCaseForm()).fields;

const isInUse = async ({ id }) => Boolean(await sql`SELECT 1 FROM cases WHERE jsonb_exists("customFields", ${id}) LIMIT 1`.first());

// What cases hold must stay readable: a field in use keeps its kind, and is retired instead of removed.
const keepingFieldsInUse = async (before, after) => {
  const kept = [];
  for (const field of before) {
    const successor = after.find(({ id }) => id === field.id);
    if (successor?.kind === field.kind || !(await isInUse(field))) continue;
    if (successor) throw badInput({ fields: `Cases already hold “${field.label}”, so its kind cannot change. Add a new field instead.` });
    kept.push({ ...field, retired: true });
  }
  return [...after, ...kept];
};

export const changeCaseForm = async (viewer, body) => {
  await sql`INSERT INTO case_forms (id, fields, "createdAt") VALUES (${emptyForm.id}, '[]', ${Date.now()}) ON CONFLICT DO NOTHING`.run();
  return caseForms.patch(viewer, emptyForm.id, body, async (row, { fields = row.fields }) =>
    caseForms.update(viewer, row, { fields: await keepingFieldsInUse(row.fields, fields) })
  );
};

/**
 * Checks a case's own fields and gives them without the empty ones. A stored case (`before`) is checked only in what changes,
 * so a field that became required later, or an option that is no longer offered, blocks no other edit.
 */
export const checkedCustomFields = (viewer, fields, answers, before) => {
  const changes = (id) => !same(answers[id], before?.[id]);
  const isOffered = (id) => fields.some((field) => field.id === id && !field.retired);
  if (Object.keys(answers).some((id) => changes(id) && isAnswered(answers[id]) && !isOffered(id))) {
    throw badInput({ customFields: 'One of these fields is not in use. Open the case again to see the current ones.' });
  }
  const toCheck = fields.filter(({ id }) => (before ? changes(id) : allows(viewer.rights, `case.${id}`, 'write')));
  const problems = Object.entries(answerProblems(toCheck, answers));
  if (problems.length) throw badInput(Object.fromEntries(problems.map(([id, problem]) => [`customFields.${id}`, problem])));
  return Object.fromEntries(Object.entries(answers).filter(([, value]) => isAnswered(value)));
};
