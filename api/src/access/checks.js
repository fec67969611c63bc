import { can, canRead, canRemove, unwritableKeys } from '../../../common/rights.js';
import { validate } from '../../../common/validation.js';
import { badInput, forbidden } from '../errors.js';

export const parseInput = (schema, input, fields) => {
  const { values, problems } = validate(schema, input, fields);
  if (problems) throw badInput(problems);
  return values;
};

/** `subject` is a right's key, an entity, or a list of which any one will do. */
export const requireRight = (viewer, subject, level = 'read') => {
  if (!can(viewer.rights, subject, level)) throw forbidden();
};

export const requireReadable = (viewer, entity, key) => {
  if (!canRead(viewer.rights, entity, key)) throw forbidden(`Your role does not let you see “${entity.fields[key].label}”.`);
};

export const requireWritable = (viewer, entity, values) => {
  const [key] = unwritableKeys(viewer.rights, entity, values);
  if (key) throw forbidden(`Your role does not let you change “${entity.fields[key].label}”.`);
};

export const requireRemovable = (viewer, entity) => {
  if (!canRemove(viewer.rights, entity)) throw forbidden(`Your role does not let you remove this ${entity.label.toLowerCase()}.`);
};
