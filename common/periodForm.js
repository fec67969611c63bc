import * as z from 'zod';
import * as field from './fields.js';

const fields = { from: field.date('First day'), to: field.date('Last day') };

export const periodForm = {
  fields,
  schema: z
    .object({ from: fields.from.schema, to: fields.to.schema })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day must not be before the first.' }),
};
