import { userEntity } from '../../../common/entities/organisation.js';
import { can } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { User } from '../models/user.js';
import { createStore } from './createStore.js';

export const users = createStore({
  entity: userEntity,
  model: User,
  scope: () => sql`TRUE`,
  // Everyone may list colleagues' names, and no more.
  shape: (viewer, row) =>
    can(viewer.rights, 'admin.users') ? { ...row, orgId: viewer.organisation.id } : { id: row.id, name: row.name, active: row.active },
  event: 'user.changed',
  audience: () => ({ everyone: true }),
});
