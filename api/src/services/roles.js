import { entitiesWithRights } from '../../../common/entities/index.js';
import { adminRights, can } from '../../../common/rights.js';
import * as schemas from '../../../common/schemas.js';
import { roles } from '../access/role.js';
import { sql } from '../db/sql.js';
import { badInput, conflict } from '../errors.js';
import { keepingAnAdministrator } from './administrators.js';
import { announceRights } from './live/announce.js';

// A field without a right of its own may be listed, but not with a restriction that nothing would enforce.
const holdsAnyway = (rights, entity, field, level) =>
  level === 'write' || (level === 'read' && (field.server || !can(rights, field.right ?? entity, 'write')));

// A mistyped key would silently hide nothing, so it is refused.
const isKnownRight = (rights, [key, level]) => {
  if (key === 'admin.*' || Object.hasOwn(adminRights, key)) return true;
  const [name, field, ...rest] = key.split('.');
  const entity = Object.hasOwn(entitiesWithRights, name) && entitiesWithRights[name];
  if (!entity || rest.length) return false;
  if (field === '*' || entity.rightFields.includes(field)) return true;
  if (Object.hasOwn(entity.fields, field)) return holdsAnyway(rights, entity, entity.fields[field], level);
  return schemas.id.safeParse(field).data === field && Object.values(entity.fields).some(({ perKey }) => perKey);
};

const checkRights = ({ rights = {} }) => {
  const unknown = Object.entries(rights).find((right) => !isKnownRight(rights, right));
  if (unknown) throw badInput({ rights: `“${unknown[0]}” is not a right that a role can set.` });
};

const holdersOf = async (role) => (await sql`SELECT id FROM users WHERE ${role.id} = ANY("roleIds")`.all()).map(({ id }) => id);

export const addRole = (viewer, values) => {
  checkRights(values);
  return roles.insert(viewer, values);
};

export const changeRole = (viewer, role, values) =>
  keepingAnAdministrator(async () => {
    checkRights(values);
    await announceRights(await holdersOf(role));
    return roles.update(viewer, role, values);
  });

export const deleteRole = async (viewer, role) => {
  if ((await holdersOf(role)).length) throw conflict('in_use', 'Someone still has this role. Take it from them first.');
  await roles.remove(viewer, role);
};
