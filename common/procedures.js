// The fields that an organisation defines itself: the questions of a procedure's form, and its own fields on a case.
// A field is `{ id, kind, label, required, hint?, choices?, retired? }`, and answers are kept by the field's id.
import * as z from 'zod';
import { formatDate } from './dates.js';
import { limits } from './limits.js';
import * as schemas from './schemas.js';
import { isBlank } from './text.js';
import { validate } from './validation.js';

export const MOST_FIELDS = 100;
export const MOST_CHOICES = 50;

const offeredBy = ({ choices }) => z.enum(choices);

export const fieldKinds = {
  text: { label: 'Text', schema: () => schemas.text(limits.name) },
  longText: { label: 'Long text', schema: () => schemas.text() },
  number: { label: 'Number', schema: () => z.number() },
  date: { label: 'Date', schema: () => schemas.date },
  yesNo: { label: 'Yes or no', schema: () => z.boolean() },
  oneChoice: { label: 'One choice', schema: offeredBy, hasChoices: true },
  severalChoices: { label: 'Several choices', schema: (field) => z.array(offeredBy(field)), hasChoices: true },
  scale: { label: 'Scale from 0 to 10', schema: () => schemas.integer(0, 10) },
};

const hasRepeats = (list) => new Set(list).size < list.length;

/** What is wrong with a field's definition, as `{ label?, choices? }`. */
export const definitionProblems = ({ kind, label, choices = [] }) => {
  const problems = {};
  if (isBlank(label)) problems.label = 'Every field needs a label.';
  if (!fieldKinds[kind]?.hasChoices) return problems;
  if (choices.length < 2) problems.choices = 'A choice needs at least two options.';
  if (hasRepeats(choices)) problems.choices = 'An option is listed twice.';
  return problems;
};

const definitionSchema = z
  .strictObject({
    id: schemas.id,
    kind: z.enum(Object.keys(fieldKinds)),
    label: z.string().trim().max(limits.name),
    hint: schemas.text(limits.name).optional(),
    required: z.boolean().default(false),
    choices: z.array(schemas.name).max(MOST_CHOICES).optional(),
    retired: z.boolean().optional(),
  })
  .superRefine((field, context) => Object.values(definitionProblems(field)).forEach((message) => context.addIssue({ code: 'custom', message })));

export const definitionsSchema = z
  .array(definitionSchema)
  .max(MOST_FIELDS)
  .refine((fields) => !hasRepeats(fields.map(({ id }) => id)), 'Two fields have the same id.');

/** The shape of any answers, whatever their form. Null takes an answer away. */
export const answersSchema = z
  .record(schemas.id, z.union([schemas.text(), z.number(), z.boolean(), z.array(schemas.name).max(MOST_CHOICES), z.null()]))
  .refine((answers) => Object.keys(answers).length <= 2 * MOST_FIELDS, `holds more than ${MOST_FIELDS} answers`);

/** 0 and "no" are answers. */
export const isAnswered = (value) => {
  if (typeof value === 'string') return !isBlank(value);
  return Array.isArray(value) ? value.length > 0 : value !== undefined && value !== null;
};

const problemWith = (field, value) => {
  if (!isAnswered(value)) return field.required && !field.retired ? `“${field.label}” needs an answer.` : undefined;
  const schema = z.object({ value: fieldKinds[field.kind].schema(field) });
  return validate(schema, { value }, { value: { label: `“${field.label}”` } }).problems?.value;
};

/** One sentence for each of `fields` whose answer is missing or of the wrong kind, by the field's id. */
export const answerProblems = (fields, answers) =>
  Object.fromEntries(fields.map((field) => [field.id, problemWith(field, answers?.[field.id])]).filter(([, problem]) => problem));

/** An answer as people read it; empty if there is none. A draft's answer may not fit its kind yet. */
export const formatAnswer = ({ kind }, value) => {
  if (!isAnswered(value)) return '';
  if (Array.isArray(value)) return value.join(', ');
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (kind === 'date' && schemas.date.safeParse(value).success) return formatDate(value);
  return kind === 'scale' ? `${value} of 10` : String(value);
};

/** The answered fields in the form's order, as `{ id, label, text }`. Answers that were redacted are simply absent. */
export const listAnswers = (fields, answers) =>
  (fields ?? []).map((field) => ({ id: field.id, label: field.label, text: formatAnswer(field, answers?.[field.id]) })).filter(({ text }) => text);

/** "Yes" and "7 of 10" say nothing without their question, so a search skips them. */
export const isSearchable = ({ kind }) => kind !== 'yesNo' && kind !== 'scale';
