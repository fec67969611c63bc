import * as z from 'zod';
import { answerProblems, answersSchema, isAnswered } from '../../../common/procedures.js';
import { allows } from '../../../common/rights.js';
import { same } from '../../../common/same.js';
import { parseInput } from '../access/checks.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';

const withAnswers = z.object({ answers: answersSchema });

const formAsItIs = async (procedureId) => {
  const form = await sql`SELECT id, name, description, version, fields FROM procedures WHERE id = ${procedureId} AND active`.first();
  if (!form) throw badInput({ procedureId: 'This form is no longer offered. Choose another, or write without one.' });
  return form;
};

const requireComplete = (viewer, { type, form, answers }) => {
  if (type !== 'technical') throw badInput({ type: 'Only a technical entry can be written on a form.' });
  // Nobody is asked for an answer that their role does not let them give.
  const fields = form.fields.map((field) => (allows(viewer.rights, `entry.${field.id}`, 'write') ? field : { ...field, required: false }));
  const problems = Object.entries(answerProblems(fields, answers));
  if (problems.length) throw badInput(Object.fromEntries(problems.map(([id, problem]) => [`answers.${id}`, problem])));
};

/** Gives an entry its own copy of the form that was chosen. A draft may be half filled in; a final entry must fit the form. */
export const applyForm = async ({ viewer, entry, before }) => {
  // A final entry only changes its marks, perhaps by someone who could have given more answers than its author.
  if (before?.state === 'final') return;
  if (!same(entry.procedureId, before?.procedureId)) entry.form = entry.procedureId ? await formAsItIs(entry.procedureId) : null;

  const given = Object.entries(parseInput(withAnswers, entry).answers).filter(([, value]) => isAnswered(value));
  const isAsked = ([id]) => entry.form?.fields.some((field) => field.id === id);
  // Answers to the form that was chosen before go with that form.
  if (given.some((answer) => !isAsked(answer) && !same(answer[1], before?.answers[answer[0]]))) {
    throw badInput({ answers: "One of the answers is to a question that is not on this entry's form." });
  }
  entry.answers = Object.fromEntries(given.filter(isAsked));
  if (entry.form && entry.state === 'final') requireComplete(viewer, entry);
};
