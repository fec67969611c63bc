import { roleEntity } from '../../../common/entities/organisation.js';
import { sql } from '../db/sql.js';
import { Role } from '../models/role.js';
import { createStore } from './createStore.js';

export const roles = createStore({
  entity: roleEntity,
  model: Role,
  scope: () => sql`TRUE`,
  event: 'role.changed',
  audience: () => ({ holdersOf: ['admin.roles', 'admin.users'] }),
});
