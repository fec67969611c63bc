import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/organisation.js';
import { SETUP_CODE } from '../support/server.js';

const newUser = () => ({ name: 'Ben Okafor', email: `${randomUUID()}@example.org`, password: PASSWORD });
const addRole = ({ admin }) => admin.post('/roles', { name: 'Intern', rights: {} });
const forAllStaff = (request) => ({ rights: [], outsider: 200, request });
const forHoldersOf = (right, request) => ({ rights: [right], outsider: 403, request });
const roleReaders = ['admin.roles', 'admin.users'];

export default {
  'GET /health': { who: 'anyone', request: () => ['/health'] },
  'GET /setup': { who: 'anyone', request: () => ['/setup'] },
  'POST /setup': {
    who: 'anyone',
    status: 409,
    request: () => ['/setup', { ...newUser(), setupCode: SETUP_CODE, orgName: 'Another', timeZone: 'UTC', country: 'DE' }],
  },
  'POST /auth/sign-in': { who: 'anyone', request: ({ member }) => ['/auth/sign-in', { email: member.email, password: PASSWORD }] },
  'POST /auth/password': forAllStaff(async (world) => {
    world.caller = await world.addWorker();
    return ['/auth/password', { currentPassword: PASSWORD, newPassword: 'another password' }];
  }),
  'POST /auth/renew': { ...forAllStaff(() => ['/auth/renew']), limited: true },
  'POST /auth/sign-out': { ...forAllStaff(() => ['/auth/sign-out']), limited: true },
  'GET /me': forAllStaff(() => ['/me']),

  'GET /organisation': forAllStaff(() => ['/organisation']),
  'PATCH /organisation': forHoldersOf('admin.settings', async ({ admin }) => [
    '/organisation',
    { version: (await admin.get('/organisation')).version, idleMinutes: 20 },
  ]),

  'GET /users': forAllStaff(() => ['/users']),
  'GET /users/:id': forAllStaff(({ member }) => [`/users/${member.id}`]),
  'POST /users': forHoldersOf('admin.users', () => ['/users', newUser()]),
  'PATCH /users/:id': forHoldersOf('admin.users', async ({ admin }) => [
    `/users/${(await admin.post('/users', newUser())).id}`,
    { version: 1, name: 'Ben Keller' },
  ]),

  'GET /roles': forHoldersOf(roleReaders, () => ['/roles']),
  'GET /roles/:id': forHoldersOf(roleReaders, ({ roles }) => [`/roles/${roles.Caseworker.id}`]),
  'POST /roles': forHoldersOf('admin.roles', () => ['/roles', { name: 'Intern', rights: { 'case.*': 'read' } }]),
  'PATCH /roles/:id': forHoldersOf('admin.roles', async (world) => [`/roles/${(await addRole(world)).id}`, { version: 1, name: 'Trainee' }]),
  'DELETE /roles/:id': forHoldersOf('admin.roles', async (world) => [`/roles/${(await addRole(world)).id}`]),
};
