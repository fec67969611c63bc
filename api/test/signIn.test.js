import { MINUTE } from '../../common/dates.js';
import { apiClient } from '../src/utils/apiClient.js';
import { listenAs } from './support/live.js';
import { PASSWORD, setUpOrganisation } from './support/organisation.js';
import { SETUP_CODE, startServer } from './support/server.js';

let server;
let org;

const statusOf = async (token) => (await apiClient(server.url, token).send('GET', '/me')).status;

/** The server trusts loopback as its proxy here, so a test can call from any address. */
const trySignIn = async (email, password, address = '192.0.2.1') => {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
  const response = await fetch(`${server.url}/api/auth/sign-in`, { method: 'POST', headers, body: JSON.stringify({ email, password }) });
  return { status: response.status, ...(await response.json()) };
};

beforeAll(async () => {
  server = await startServer({ TRUST_PROXY: 'loopback' });
});
afterEach(() => server.setClock(null));
afterAll(() => server.stop());

describe('set-up', () => {
  const form = { orgName: 'Linden', timeZone: 'Europe/Berlin', country: 'DE', name: 'Eve', email: 'eve@example.org', password: PASSWORD };
  const setUp = (changes) => apiClient(server.url).send('POST', '/setup', { ...form, setupCode: SETUP_CODE, ...changes });

  test('needs the code and a usable form, and no account exists before it', async () => {
    expect(await setUp({ setupCode: 'a guess' })).toMatchObject({ status: 403, error: { code: 'wrong_setup_code' } });
    const { error } = await setUp({ timeZone: 'Mars/Olympus', password: 'short' });
    expect(Object.keys(error.fields).sort()).toEqual(['password', 'timeZone']);
    expect(Object.keys((await setUp({ country: 'UK' })).error.fields)).toEqual(['country']);
    expect(await server.sql('SELECT id FROM users')).toEqual([]);
    expect(await apiClient(server.url).get('/setup')).toEqual({ needed: true });
  });

  test('makes the three roles, some time categories and an administrator, once', async () => {
    org = await setUpOrganisation(server);
    expect(Object.keys(org.roles)).toEqual(['Administrator', 'Caseworker', 'Read-only']);
    expect((await org.admin.get('/time-categories')).map(({ name }) => name)).toEqual(['Direct contact', 'Team and documentation', 'Travel']);
    expect(new Set(Object.values((await org.admin.get('/me')).rights))).toEqual(new Set(['write']));
    expect(await setUp()).toMatchObject({ status: 409, error: { code: 'already_set_up' } });
  });
});

describe('signing in', () => {
  test('takes the address in any case, and stores the password only as an Argon2id hash', async () => {
    const { data } = await trySignIn(' Admin@Example.org ', PASSWORD);
    expect(data.user).toMatchObject({ id: org.admin.id });
    expect(JSON.stringify(data)).not.toMatch(/argon2|passwordHash/);
    expect(await server.sql('SELECT "passwordHash" FROM users')).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  test('answers an unknown address, a wrong password and a deactivated account alike', async () => {
    const gone = await org.admin.post('/users', { name: 'Gone', email: 'gone@example.org', password: PASSWORD, active: false });
    const wrong = await trySignIn(org.admin.email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, error: { code: 'wrong_password' } });
    expect(await trySignIn('nobody@example.org', PASSWORD)).toEqual(wrong);
    expect(await trySignIn(gone.email, PASSWORD)).toEqual(wrong);
  });

  test('counts every character of a long password', async () => {
    const long = 'é'.repeat(150);
    await org.admin.post('/users', { name: 'Long', email: 'long@example.org', password: `${long}1` });
    expect((await trySignIn('long@example.org', `${long}2`)).status).toBe(401);
    expect((await trySignIn('long@example.org', `${long}1`)).status).toBe(200);
  });

  test('allows ten wrong tries from one address, even at once, and then waits 15 minutes', async () => {
    const { email } = await org.addWorker();
    const tries = await Promise.all(Array.from({ length: 14 }, () => trySignIn(email, 'a guess')));
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await trySignIn(email, PASSWORD)).toMatchObject({ status: 429, error: { message: 'Too many wrong tries. Try again in 15 minutes.' } });
    expect((await trySignIn(email, PASSWORD, '192.0.2.2')).status).toBe(200);
    await server.setClock(Date.now() + 16 * MINUTE);
    expect((await trySignIn(email, PASSWORD)).status).toBe(200);
  });

  test('lets any number of right tries in, even at once', async () => {
    const { email } = await org.addWorker();
    const tries = await Promise.all(Array.from({ length: 14 }, () => trySignIn(email, PASSWORD)));
    expect(tries.map(({ status }) => status)).toEqual(Array(14).fill(200));
  });

  test('allows fifty wrong tries from all addresses together, and does not count right ones', async () => {
    const { email } = await org.addWorker();
    for (let times = 0; times < 11; times += 1) expect((await trySignIn(email, PASSWORD)).status).toBe(200);
    await Promise.all(Array.from({ length: 50 }, (_, index) => trySignIn(email, 'a guess', `198.51.100.${index}`)));
    expect((await trySignIn(email, 'a guess', '198.51.100.200')).status).toBe(429);
  });
});

describe('a token', () => {
  test('runs out after 15 minutes; renewing gives a new one and leaves the old to run out', async () => {
    const worker = await org.addWorker();
    await server.setClock(Date.now() + 10 * MINUTE);
    const renewed = await worker.post('/auth/renew');
    expect([await statusOf(worker.token), await statusOf(renewed.token)]).toEqual([200, 200]);
    await server.setClock(Date.now() + 16 * MINUTE);
    expect(await worker.send('POST', '/auth/renew')).toMatchObject({ status: 401, error: { code: 'token_expired' } });
    expect(await statusOf(renewed.token)).toBe(200);
  });

  test('cannot be altered, or sent unsigned', async () => {
    const [header, claims, signature] = (await org.addWorker()).token.split('.');
    const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
    const longer = encode({ ...JSON.parse(Buffer.from(claims, 'base64url')), exp: 2 ** 33 });
    expect(await statusOf(`${header}.${longer}.${signature}`)).toBe(401);
    expect(await statusOf(`${encode({ alg: 'none' })}.${claims}.`)).toBe(401);
  });

  test('ends at sign-out with its renewals and sockets, while other devices stay', async () => {
    const phone = await org.addWorker();
    const desk = await org.signIn(phone);
    const renewed = await phone.post('/auth/renew');
    const live = await listenAs(server, renewed);
    await phone.post('/auth/sign-out');
    expect(await live.closed).toBe(4401);
    expect(await Promise.all([phone, renewed, desk].map(({ token }) => statusOf(token)))).toEqual([401, 401, 200]);
  });
});

describe('a password', () => {
  test('that an administrator set opens nothing until it is changed', async () => {
    const user = await org.admin.post('/users', { name: 'Ben', email: 'ben@example.org', password: PASSWORD, roleIds: [org.roles.Caseworker.id] });
    const ben = await org.signIn(user);
    expect(await ben.send('GET', '/cases')).toMatchObject({ status: 403, error: { code: 'password_change_required' } });
    await expect(listenAs(server, ben)).rejects.toThrow('403');
    expect((await ben.send('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: PASSWORD })).status).toBe(400);

    const { token } = await ben.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'known only to Ben' });
    expect(await apiClient(server.url, token).get('/cases')).toEqual([]);
  });

  test('is changed only with the current one, and that signs every device out', async () => {
    const phone = await org.addWorker();
    const desk = await org.signIn(phone);
    const change = (currentPassword) => phone.send('POST', '/auth/password', { currentPassword, newPassword: 'something new' });
    expect((await change('a guess')).error.fields).toEqual({ currentPassword: 'The current password is wrong.' });

    const { data } = await change(PASSWORD);
    expect(await Promise.all([phone, desk, data].map(({ token }) => statusOf(token)))).toEqual([401, 401, 200]);
    expect((await trySignIn(phone.email, PASSWORD)).status).toBe(401);
  });
});
