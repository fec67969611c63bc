import * as schemas from '../../../common/schemas.js';
import { users } from '../access/user.js';
import { inTransaction } from '../db/transaction.js';
import { route } from '../middleware/route.js';
import { hashPassword } from '../services/passwords.js';
import { addUser, changeUser } from '../services/users.js';

// Hashing takes too long to hold the database for. A password that is not valid is refused by the store.
const withPasswordHash = async ({ password }, work) => {
  const passwordHash = schemas.password.safeParse(password).success ? await hashPassword(password) : null;
  return inTransaction(() => work(passwordHash));
};

export default [
  route.get('/users', { right: null, query: schemas.listQuery({ active: schemas.flag }) }, ({ viewer, query }) =>
    users.page(viewer, query, { filters: { active: query.active }, order: ['name'] })
  ),

  route.get('/users/:id', { right: null }, ({ viewer, params }) => users.get(viewer, params.id)),

  route.post('/users', { right: 'admin.users', transaction: false }, ({ viewer, body }) =>
    withPasswordHash(body, (passwordHash) => users.create(viewer, body, (values) => addUser(viewer, values, passwordHash)))
  ),

  route.patch('/users/:id', { right: 'admin.users', transaction: false }, ({ viewer, params, body }) =>
    withPasswordHash(body, (passwordHash) => users.patch(viewer, params.id, body, (row, values) => changeUser(viewer, row, values, passwordHash)))
  ),
];
