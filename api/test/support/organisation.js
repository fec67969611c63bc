import { randomUUID } from 'node:crypto';
import { apiClient } from '../../src/utils/apiClient.js';
import { SETUP_CODE, startServer } from './server.js';

export const PASSWORD = 'a password for tests';

/** Sets a server up. A "person" is a signed-in API client with the user's id, name, email and password. */
export const setUpOrganisation = async (server) => {
  const stranger = apiClient(server.url);
  const personOf = ({ token, user }) => ({ ...user, ...apiClient(server.url, token), password: PASSWORD });
  const signIn = async ({ email }) => personOf(await stranger.post('/auth/sign-in', { email, password: PASSWORD }));

  const admin = personOf(
    await stranger.post('/setup', {
      setupCode: SETUP_CODE,
      orgName: 'Linden Family Support',
      timeZone: 'Europe/Berlin',
      country: 'DE',
      name: 'Dana Richter',
      email: 'admin@example.org',
      password: PASSWORD,
    })
  );
  const roles = Object.fromEntries((await admin.get('/roles')).map((role) => [role.name, role]));

  /** A caseworker, or someone with another `role`. `rights` are laid over that role's, in a role of their own. */
  const addWorker = async ({ name = `Worker ${randomUUID().slice(0, 8)}`, role = 'Caseworker', rights } = {}) => {
    const { id: roleId } = rights ? await admin.post('/roles', { name: `For ${name}`, rights: { ...roles[role].rights, ...rights } }) : roles[role];
    const user = await admin.post('/users', { name, email: `${randomUUID()}@example.org`, password: PASSWORD, roleIds: [roleId] });
    await server.sql('UPDATE users SET "mustChangePassword" = false WHERE id = $1', [user.id]);
    return signIn(user);
  };

  const idsOf = (records) => records.map(({ id }) => id);
  const addCase = (staff = [], fields) => admin.post('/cases', { clientName: 'Mila Brandt', memberUserIds: idsOf(staff), ...fields });
  const addGroup = (staff = [], cases = [], fields) =>
    admin.post('/groups', { name: 'Group North', memberUserIds: idsOf(staff), caseIds: idsOf(cases), ...fields });

  return { server, stranger, admin, roles, signIn, addWorker, addCase, addGroup };
};

/** For Jest: one server and organisation for the file. The object is filled in before the first test. */
export const useOrganisation = (settings) => {
  const organisation = {};
  beforeAll(async () => Object.assign(organisation, await setUpOrganisation(await startServer(settings))));
  afterAll(() => organisation.server?.stop());
  return organisation;
};
