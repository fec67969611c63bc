import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { apiClient } from '../src/utils/apiClient.js';
import { onPostgres, useInstallations } from './support/installation.js';
import { eventually, listenAs } from './support/live.js';
import { PASSWORD } from './support/organisation.js';
import { listenOnFreePort } from './support/ports.js';

const { newFolder, newSettings, launch, run } = useInstallations();

const expectOneLine = (result, pattern) => {
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(/^.+\n$/) });
  expect(result.stderr).toMatch(pattern);
};

test('--help names every command, also when a setting is wrong', async () => {
  const { code, stdout } = await run(['--help'], { PORT: 'none' });
  expect(code).toBe(0);
  for (const name of ['start', 'demo', 'backup', 'restore', 'reset-password', 'DATABASE_URL']) expect(stdout).toMatch(new RegExp(`^  ${name} `, 'm'));
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://dana:hunter2@127.0.0.1/files'],
  ['TRUST_PROXY', 'true'],
  ['BACKUP_KEEP', '-1'],
])('%s=%s gives one line, which does not repeat the value', async (name, value) => {
  const result = await run(['start'], { [name]: value });
  expectOneLine(result, `The setting ${name} must`);
  expect(result.stderr).not.toContain(value);
});

test('a data folder that cannot be made gives one line', async () => {
  const file = path.join(newFolder(), 'file');
  fs.writeFileSync(file, '');
  expectOneLine(await run(['start'], { DATA_DIR: file }), `Cannot use ${file}`);
});

test('a database that does not answer gives one line, without the password', async () => {
  const { port, close } = await listenOnFreePort(net.createServer((connection) => connection.destroy()));
  const result = await run(['start'], { DATABASE_URL: `postgres://dana:hunter2@127.0.0.1:${port}/files` });
  await close();
  expectOneLine(result, 'Cannot reach the database in DATABASE_URL');
  expect(result.stderr).not.toContain('hunter2');
});

test('a command in the wrong place makes no installation there', async () => {
  const settings = await newSettings();
  expectOneLine(await run(['backup'], settings), 'There is no installation in');
  expect(fs.existsSync(settings.DATA_DIR)).toBe(false);
});

describe('an installation', () => {
  const email = 'dana@example.org';
  let settings;
  let server;
  let url;
  let token;

  const startCommand = async () => {
    server = launch(['start'], settings);
    const stopped = server.finished.then(({ stderr }) => Promise.reject(new Error(stderr)));
    [url] = await Promise.race([stopped, eventually(() => server.printed.stdout.match(/http:\S+/), 'the server')]);
  };
  const signIn = (password) => apiClient(url).send('POST', '/auth/sign-in', { email, password });
  const resetPassword = async () => (await run(['reset-password', 'Dana@example.org'], settings)).stdout.trim().split(' ').at(-1);

  beforeAll(async () => {
    settings = await newSettings();
    // Deeper than the path of a socket may be, and open to all.
    settings.DATA_DIR = path.join(settings.DATA_DIR, 'deep'.repeat(25));
    fs.mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o755 });
    await startCommand();
  });

  test('prints a set-up link that works', async () => {
    const [, setupCode] = await eventually(() => server.printed.stdout.match(/\/setup#(\S{16})\n/));
    const organisation = { orgName: 'Linden', timeZone: 'Europe/Berlin', country: 'DE' };
    ({ token } = await apiClient(url).post('/setup', { ...organisation, setupCode, name: 'Dana', email, password: PASSWORD }));
    expect(await apiClient(url, token).get('/me')).toMatchObject({ email });
  });

  (process.platform === 'win32' ? test.skip : test)("closes the data folder and the commands' socket to other accounts", () => {
    const inside = fs.readdirSync(settings.DATA_DIR).map((name) => path.join(settings.DATA_DIR, name));
    const socket = onPostgres ? [] : [fs.readFileSync(path.join(settings.DATA_DIR, 'control'), 'utf8')];
    for (const file of [settings.DATA_DIR, ...inside, ...socket]) expect([file, fs.statSync(file).mode % 0o100]).toEqual([file, 0]);
  });

  test('reset-password lets a locked-out administrator in while the server runs', async () => {
    const live = await listenAs({ url }, { token });
    for (let tries = 0; tries < 10; tries += 1) await signIn('a forgotten password');
    expect((await signIn(PASSWORD)).status).toBe(429);

    const password = await resetPassword();
    expect(await live.closed).toBe(4401);
    expect((await apiClient(url, token).send('GET', '/me')).status).toBe(401);
    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn(password)).data.user.mustChangePassword).toBe(true);
  });

  test('reset-password refuses an unknown address', async () => {
    expectOneLine(await run(['reset-password', 'nobody@example.org'], settings), 'No active account has the e-mail address nobody@example.org.');
  });

  test('stops cleanly on SIGTERM', async () => {
    expect(await server.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  });

  test('a taken port gives one line', async () => {
    const { port, close } = await listenOnFreePort();
    expectOneLine(await run(['start'], { ...settings, PORT: port }).finally(close), `Port ${port} is already in use.`);
  });

  test('reset-password works while the server is stopped, and no set-up link is printed again', async () => {
    const password = await resetPassword();
    await startCommand();
    expect((await signIn(password)).status).toBe(200);
    expect((await server.stop('SIGTERM')).stdout).not.toContain('/setup');
  });
});
