import * as z from 'zod';
import * as schemas from './schemas.js';

const emptyAsNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);

const inputSchema = (field) => (field.required || field.default !== undefined ? field.schema : z.preprocess(emptyAsNull, field.schema.nullable()));

const rightOf = (entityName, key, { link, follows }) => {
  if (link) return null;
  return follows?.includes('.') ? follows : `${entityName}.${follows ?? key}`;
};

/**
 * One row of the field table. Validation, field rights, the model, history and forms are all made from it.
 * An `administered` entity has no field rights: its routes ask for an `admin.*` right.
 */
export const defineEntity = (name, { label, administered = false, fields: declared }) => {
  const fields = Object.fromEntries(
    Object.entries(declared).map(([key, field]) => [key, { ...field, right: administered ? null : rightOf(name, key, field) }])
  );
  const inputs = Object.entries(fields).filter(([, field]) => !field.server);
  const onCreate = inputs.map(([key, field]) => [key, field.required ? field.schema : inputSchema(field).optional()]);
  const onPatch = inputs.filter(([, field]) => !field.fixed).map(([key, field]) => [key, inputSchema(field).optional()]);

  return {
    name,
    label,
    administered,
    fields,
    /** The keys of the fields that have a right of their own. */
    rightFields: Object.keys(fields).filter((key) => fields[key].right && !fields[key].follows),
    createSchema: z.strictObject({ id: schemas.id.optional(), ...Object.fromEntries(onCreate) }),
    patchSchema: z.strictObject({ version: schemas.version, ...Object.fromEntries(onPatch) }),
  };
};
