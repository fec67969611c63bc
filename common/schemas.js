import * as z from 'zod';
import { limits } from './limits.js';
import { isBlank } from './text.js';

// A message is the rest of a sentence that starts with the field's label; see validation.js.
const unless = (message) => ({ error: (issue) => (issue.input === undefined || issue.input === null || issue.input === '' ? undefined : message) });

const FIRST_INSTANT = Date.UTC(1900, 0, 1);
const LAST_INSTANT = Date.UTC(2200, 0, 1);
const dateProblem = 'must be a real date between 1900 and 2199';
const instantProblem = 'must be a time between 1900 and 2199, in milliseconds';

export const id = z.guid(unless('must be a UUID')).toLowerCase();
export const ids = z
  .array(id)
  .max(limits.listItems)
  .overwrite((list) => [...new Set(list)]);
export const text = (most = limits.text) => z.string().max(most);
export const filled = (schema) => schema.refine((value) => !isBlank(value), 'is required');
export const name = filled(z.string().trim().max(limits.name));
export const email = z
  .string()
  .trim()
  .max(limits.name)
  .check(z.email({ pattern: z.regexes.unicodeEmail, ...unless('must be an address such as name@example.org') }));
export const phone = z.string().trim().max(limits.name).regex(/\d/, 'must contain digits');
export const date = z.iso.date(unless(dateProblem)).refine((value) => value >= '1900' && value < '2200', dateProblem);
export const instant = z.int(unless(instantProblem)).min(FIRST_INSTANT, instantProblem).lt(LAST_INSTANT, instantProblem);
export const integer = (least, most) => {
  const problem = `must be a whole number from ${least} to ${most}`;
  return z.int(unless(problem)).min(least, problem).max(most, problem);
};
export const version = integer(0, 2 ** 31 - 1);
export const password = z.string().min(limits.shortestPassword, `must have at least ${limits.shortestPassword} characters`).max(limits.name);

// Query strings carry text only.
export const numeric = (schema) => z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
export const flag = z.stringbool({ error: 'must be true or false' });
export const search = text(limits.name);

/** The query of a list route: paging, and the given filters, all optional. */
export const listQuery = (filters = {}) => z.object({ ...filters, limit: numeric(integer(1, limits.pageRows)), cursor: text(4000) }).partial();

export const deleteQuery = z.object({ version: numeric(version) }).partial();
