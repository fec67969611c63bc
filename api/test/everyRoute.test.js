import { apiClient } from '../src/utils/apiClient.js';
import { useOrganisation } from './support/organisation.js';
import { buildWorld, routeRows, SECRET } from './support/routeTable.js';

const org = useOrganisation();
let member;
let outsider;
let role;

const setRights = async (rights) => {
  role = await org.admin.patch(`/roles/${role.id}`, { version: role.version, rights: { ...org.roles.Administrator.rights, ...rights } });
};

// The sign-in is limited in the database, so that this holds for every kind of limited token.
const limitedCopyOf = async (person) => {
  const copy = await org.signIn(person);
  const { sid } = JSON.parse(Buffer.from(copy.token.split('.')[1], 'base64url'));
  await org.server.sql(`UPDATE sign_ins SET "limitedTo" = '{}' WHERE id = $1`, [sid]);
  return copy;
};

beforeAll(async () => {
  member = await org.addWorker({ role: 'Administrator', rights: {} });
  role = await org.admin.get(`/roles/${member.roleIds[0]}`);
});

test('the table covers every route, and no other', async () => {
  expect(Object.keys(routeRows).sort()).toEqual((await org.server.routes()).sort());
});

test.each(Object.entries(routeRows))('%s', async (route, row) => {
  const [method] = route.split(' ');
  // Some routes end their caller's sign-in.
  if ((await member.send('GET', '/me')).status !== 200) member = await org.signIn(member);
  if ((await outsider?.send('GET', '/me'))?.status !== 200) outsider = await org.addWorker();
  await setRights({});
  const world = await buildWorld(org, member);
  const [address, body] = await row.request(world);
  const call = (caller) => caller.send(method, address, body);

  if (row.who !== 'anyone') {
    expect((await call(org.stranger)).status).toBe(401);
    expect((await call(apiClient(org.server.url, `${member.token.slice(0, -4)}AAAA`))).status).toBe(401);
    if (row.who !== 'limited') expect((await call(await limitedCopyOf(member))).status).toBe(row.limited ? 200 : 403);

    const toOutsider = await call(outsider);
    expect(toOutsider.status).toBe(row.outsider);
    expect(toOutsider.bytes.toString()).not.toContain(SECRET);

    for (const missing of row.rights) {
      await setRights(Object.fromEntries([missing].flat().map((key) => [key, 'none'])));
      expect({ missing, status: (await call(member)).status }).toEqual({ missing, status: 403 });
    }
    await setRights({});
  }

  const entitled = await call(world.caller ?? member);
  expect({ status: entitled.status, error: row.status ? undefined : entitled.error }).toEqual({ status: row.status ?? 200 });
  expect(entitled.headers.get('cache-control')).toBe('no-store');
});
