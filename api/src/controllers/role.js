import { listQuery } from '../../../common/schemas.js';
import { roles } from '../access/role.js';
import { route } from '../middleware/route.js';
import { addRole, changeRole, deleteRole } from '../services/roles.js';

// Whoever gives users their roles needs to see what these are.
const readers = ['admin.roles', 'admin.users'];

export default [
  route.get('/roles', { right: readers, query: listQuery() }, ({ viewer, query }) => roles.page(viewer, query, { order: ['name'] })),

  route.get('/roles/:id', { right: readers }, ({ viewer, params }) => roles.get(viewer, params.id)),

  route.post('/roles', { right: 'admin.roles' }, ({ viewer, body }) => roles.create(viewer, body, (values) => addRole(viewer, values))),

  route.patch('/roles/:id', { right: 'admin.roles' }, ({ viewer, params, body }) =>
    roles.patch(viewer, params.id, body, (row, values) => changeRole(viewer, row, values))
  ),

  route.delete('/roles/:id', { right: 'admin.roles' }, ({ viewer, params }) => roles.destroy(viewer, params, (row) => deleteRole(viewer, row))),
];
