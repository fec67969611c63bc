// Rights are a map from `entity.field` to a level. `entity.*` is the fallback, and a missing key is 'none'.
export const levels = ['none', 'read', 'write'];

export const adminRights = {
  'admin.users': 'Users',
  'admin.roles': 'Roles',
  'admin.cases': 'Cases, groups and assignment',
  'admin.approvals': 'Contacts and approvals',
  'admin.settings': 'Settings',
  'admin.reports': 'Reports',
  'admin.log': 'Log',
};

const rank = { none: 0, read: 1, write: 2 };

export const levelOf = (rights, key) => rights[key] ?? rights[`${key.slice(0, key.indexOf('.'))}.*`] ?? 'none';

export const allows = (rights, key, level) => rank[levelOf(rights, key)] >= rank[level];

/** What several roles add up to: for each key, the highest level. */
export const mergeRights = (maps) => {
  if (maps.length === 1) return maps[0];
  const keys = new Set(maps.flatMap(Object.keys));
  return Object.fromEntries([...keys].map((key) => [key, levels[Math.max(...maps.map((rights) => rank[levelOf(rights, key)]))]]));
};

const allowsField = (rights, entity, key, level) => {
  const { right } = entity.fields[key];
  return !right || allows(rights, right, level);
};

export const canRead = (rights, entity, key) => allowsField(rights, entity, key, 'read');

export const canWrite = (rights, entity, key) => allowsField(rights, entity, key, 'write');

/** `subject` is a right's key, an entity (any one of its fields will do) or a list of these (any one will do). */
export const can = (rights, subject, level = 'read') => {
  if (Array.isArray(subject)) return subject.some((one) => can(rights, one, level));
  if (typeof subject === 'string') return allows(rights, subject, level);
  return subject.administered || subject.rightFields.some((key) => allowsField(rights, subject, key, level));
};

/** Deleting and archiving need `write` on all of an entity's fields. */
export const canRemove = (rights, entity) => entity.rightFields.every((key) => canWrite(rights, entity, key));

const readableKeysOf = (rights, entity, values) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => allows(rights, `${entity.name}.${key}`, 'read')));

// A list asks the same of every row.
const readableByRights = new WeakMap();
const readableFields = (rights, entity) => {
  if (!readableByRights.has(rights)) readableByRights.set(rights, {});
  const byEntity = readableByRights.get(rights);
  return (byEntity[entity.name] ??= Object.entries(entity.fields).filter(([key, field]) => !field.secret && canRead(rights, entity, key)));
};

/** The part of a record that these rights may see. Whatever the field table does not list is left out too. */
export const redact = (rights, entity, record) => {
  const visible = { id: record.id, version: record.version };
  for (const [key, field] of readableFields(rights, entity)) {
    const value = record[key];
    if (value !== undefined) visible[key] = field.perKey && value ? readableKeysOf(rights, entity, value) : value;
  }
  return visible;
};

/** The keys among `values` that these rights may not write. */
export const unwritableKeys = (rights, entity, values) =>
  Object.keys(values).filter((key) => {
    const field = entity.fields[key];
    if (!field) return false;
    if (!canWrite(rights, entity, key)) return true;
    return field.perKey && Object.keys(values[key] ?? {}).some((inner) => !allows(rights, `${entity.name}.${inner}`, 'write'));
  });
