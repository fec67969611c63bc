import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import WebSocket from 'ws';
import { HOUR } from '../../common/dates.js';
import { keepWriting, lostEntries, useInstallations, via, writeEntries } from './support/installation.js';
import { eventually, listenAs } from './support/live.js';
import { setUpOrganisation } from './support/organisation.js';
import { uploadForm } from './support/upload.js';

const { preparedSettings, start, run } = useInstallations();
const laterRelease = path.resolve('api/test/support/migrateProcess.js');

let settings;
let server;
let signedIn;
let caseId;

const worker = () => via(server, signedIn);
const addEntry = () => worker().post('/entries', { caseId, type: 'daily', text: 'Home visit.', state: 'final' });
const incoming = () => (fs.existsSync(`${settings.DATA_DIR}/incoming`) ? fs.readdirSync(`${settings.DATA_DIR}/incoming`) : []);
const countFiles = async () => (await server.sql('SELECT id FROM files')).length;

/** Sends the first half of an upload, and waits until the server is writing it. */
const beginUpload = async () => {
  const form = new Response(uploadForm({ caseId }, { content: randomBytes(2_000_000) }));
  const bytes = Buffer.from(await form.arrayBuffer());
  const headers = { authorization: `Bearer ${signedIn.token}`, 'content-type': form.headers.get('content-type'), 'content-length': bytes.length };
  const before = incoming().length;
  const request = http.request(`${server.url}/api/files`, { method: 'POST', headers }).on('error', () => {});
  request.write(bytes.subarray(0, 1_000_000));
  await eventually(() => incoming().length > before);
  return { request, rest: bytes.subarray(1_000_000) };
};

beforeAll(async () => {
  settings = await preparedSettings();
  server = await start(settings);
  const org = await setUpOrganisation(server);
  signedIn = await org.addWorker();
  caseId = (await org.addCase([signedIn])).id;
});

// The other files' servers hash cheaply, so this is the one that shows the real cost.
test('a stolen disk gives passwords only as Argon2id hashes of 19 MiB and two passes', async () => {
  const [{ passwordHash }] = await server.sql('SELECT "passwordHash" FROM users');
  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an upload that is cut off half way leaves nothing behind', async () => {
  (await beginUpload()).request.destroy();
  await eventually(() => !incoming().length, 'the half file to go');
  expect(await countFiles()).toBe(0);
  expect(server.output()).toBe('');
});

test('a nearly full disk refuses uploads, and keeps its last space for text', async () => {
  await server.disk('reportFullDisk', true);
  expect(await worker().send('POST', '/files', uploadForm({ caseId }))).toMatchObject({ status: 507, error: { code: 'disk_full' } });
  expect(await addEntry()).toMatchObject({ state: 'final' });
  await server.disk('reportFullDisk', false);
  expect(await worker().post('/files', uploadForm({ caseId }))).toMatchObject({ name: 'scan.pdf' });
});

test.each([5, 120])('SIGKILL after %i entries loses no acknowledged entry or upload', async (entries) => {
  const writing = writeEntries(worker(), caseId);
  const uploading = keepWriting(async () => {
    const content = randomBytes(100_000);
    return { ...(await worker().post('/files', uploadForm({ caseId }, { content }))), content };
  }, 2);
  await eventually(() => writing.acknowledged.length >= entries && uploading.acknowledged.length);
  await server.stop('SIGKILL');
  await Promise.all([writing.stop(), uploading.stop()]);

  server = await start(settings);
  expect(await lostEntries(server, writing.acknowledged)).toEqual([]);
  for (const { id, content } of uploading.acknowledged) expect((await worker().send('GET', `/files/${id}/content`)).bytes.equals(content)).toBe(true);
  // Nor does any record, acknowledged or not, name a file that is incomplete.
  for (const { storagePath, size } of await server.sql('SELECT "storagePath", size FROM files')) {
    expect(fs.statSync(path.join(settings.DATA_DIR, 'files', storagePath)).size).toBe(size);
  }
});

test('SIGKILL in the middle of an upload leaves no record, and the half file is swept up', async () => {
  const before = await countFiles();
  await beginUpload();
  await server.stop('SIGKILL');
  server = await start(settings);
  expect(await countFiles()).toBe(before);

  await server.setClock(Date.now() + 2 * HOUR);
  await server.runJob('tidyFiles');
  await server.setClock(null);
  expect(incoming()).toEqual([]);
});

test('SIGTERM lets an upload under way finish, closes sockets and exits with 0', async () => {
  const live = await listenAs(server, signedIn);
  const { request, rest } = await beginUpload();
  const stopped = server.stop('SIGTERM');
  await live.closed;
  const [response] = await once(request.end(rest), 'response');
  response.resume();
  await stopped;
  expect([response.statusCode, (await server.exited)[0], server.output()]).toEqual([200, 0, '']);
});

test('a socket that goes silent is dropped, and one that answers is kept', async () => {
  server = await start({ ...settings, HEARTBEAT_SECONDS: '2' });
  const healthy = await listenAs(server, signedIn);
  const silent = new WebSocket(healthy.socket.url, { headers: { authorization: `Bearer ${signedIn.token}` }, autoPong: false });
  await once(silent, 'close');
  expect(await healthy.waitFor('entry.changed', (await addEntry()).id)).toMatchObject({ caseId });
});

test('SIGKILL during a migration leaves the data as it was', async () => {
  const entry = await addEntry();
  await server.stop('SIGTERM');
  expect(await run(['die'], settings, laterRelease)).toMatchObject({ signal: 'SIGKILL', stderr: '' });

  server = await start(settings);
  expect(await lostEntries(server, [entry])).toEqual([]);
  expect(await server.sql(`SELECT to_regclass('novelties') AS novelties`)).toEqual([{ novelties: null }]);
});

test('data from a newer release is refused', async () => {
  await server.stop('SIGTERM');
  expect(await run([], settings, laterRelease)).toMatchObject({ code: 0 });
  expect(await run(['start'], settings)).toMatchObject({
    code: 1,
    stderr: 'This data was written by a newer release. Install that release or a later one.\n',
  });
});
