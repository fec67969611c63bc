import * as z from 'zod';

/** The fields and the schema of an input that is not a record, for its form and its route alike. */
export const defineForm = (fields) => {
  const inputs = Object.entries(fields).map(([key, { schema, required }]) => [key, required ? schema : schema.nullish()]);
  return { fields, schema: z.strictObject(Object.fromEntries(inputs)) };
};
