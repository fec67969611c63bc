// For a longer search: FUZZ_RUNS=2000 FUZZ_SEED=7 npx jest badInput --testTimeout 600000
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { limits } from '../../common/limits.js';
import { applyMutation, mustBeRefused, mutationsOf } from './support/mutations.js';
import { setUpOrganisation } from './support/organisation.js';
import { buildWorld, routeRows } from './support/routeTable.js';
import { startServer } from './support/server.js';

const numRuns = Number(process.env.FUZZ_RUNS ?? 25);
const seed = Number(process.env.FUZZ_SEED ?? 2027);
const MEGABYTE = 1024 ** 2;

let org;
let member;
let inputKeys;
let memoryAtStart;

/** A request that would succeed, with its caller. */
const goodRequest = async (row) => {
  await org.server.sql('DELETE FROM guesses');
  // Some routes end their caller's sign-in.
  if ((await member.send('GET', '/me')).status !== 200) member = await org.signIn(member);
  const world = await buildWorld(org, member);
  const request = await row.request(world);
  return { request, caller: world.caller ?? member };
};

/** Sends the start of a body and never the rest, so the answer must come without it. */
const sendUnfinished = async (method, address, headers, start) => {
  const request = http.request(`${org.server.url}/api${address}`, { method, headers, agent: false }).on('error', () => {});
  request.write(start);
  const [response] = await once(request, 'response');
  const answer = await json(response);
  request.destroy();
  return { ...answer, status: response.statusCode };
};

beforeAll(async () => {
  org = await setUpOrganisation(await startServer({}, { execArgv: ['--expose-gc'] }));
  member = await org.addWorker({ role: 'Administrator' });
  inputKeys = await org.server.inputKeys();
  memoryAtStart = await org.server.memory();
});
afterAll(() => org.server.stop());

test.each(Object.entries(routeRows).map(([route, row], index) => [route, row, index]))('%s', async (route, row, index) => {
  const [method] = route.split(' ');
  let good = await goodRequest(row);

  if (method !== 'GET' && !(good.request[1] instanceof FormData)) {
    const headers = { authorization: `Bearer ${good.caller.token}`, 'content-type': 'application/json' };
    for (const body of ['{"text": ', 'null', '"text"']) {
      const response = await fetch(`${org.server.url}/api${good.request[0]}`, { method, headers, body });
      expect([response.status, (await response.json()).error.message]).toEqual([400, 'The request is not a valid JSON object.']);
    }
    expect(await sendUnfinished(method, good.request[0], { ...headers, 'content-length': 5000 * MEGABYTE }, '{"text": "')).toMatchObject({
      status: 413,
      error: { message: 'The request is over the limit of 1 MB.' },
    });
  }

  const isAnsweredWell = async (mutation) => {
    const { status, error } = await good.caller.send(method, ...applyMutation(good.request, mutation));
    const mustRefuse = mustBeRefused(good.request, mutation, inputKeys[route]);
    // A change that went through has used the request up.
    if (method !== 'GET' && [200, 401, 429].includes(status)) good = await goodRequest(row);

    if (status >= 500) throw new Error(`The server answered ${status}, and logged: ${org.server.output().slice(-1500)}`);
    if (mustRefuse) expect(status).toBeGreaterThanOrEqual(400);
    if (status >= 400) expect(error).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/^[^]{5,600}[.?]”?$/) });
    if (status === 400 && mutation.place[1] !== 'cursor') expect(error).toMatchObject({ fields: expect.any(Object) });
  };
  const property = fc.asyncProperty(mutationsOf(route, good.request, inputKeys[route]), isAnsweredWell);
  await fc.assert(property, { seed: seed + index, numRuns, endOnFailure: true, includeErrorInReport: true });
});

const asAdmin = (type) => ({ authorization: `Bearer ${org.admin.token}`, 'content-type': type });

test.each(['/files', '/imports/contacts'])('an upload to %s past the limit is refused before it has arrived', async (address) => {
  const headers = { ...asAdmin('multipart/form-data; boundary=b'), 'content-length': 5000 * MEGABYTE };
  expect(await sendUnfinished('POST', address, headers, '--b\r\n')).toMatchObject({ status: 413, error: { message: expect.stringMatching(/MB/) } });
});

test.each([
  ['/groups', 'application/json', '{"name": "'],
  ['/files', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="scan.pdf"\r\n\r\n'],
])('300 MB sent to %s without a length are refused, and not kept in memory', async (address, type, start) => {
  const request = http.request(`${org.server.url}/api${address}`, { method: 'POST', headers: asAdmin(type) }).on('error', () => {});
  const answered = once(request, 'response');
  const before = await org.server.memory();
  request.write(start);
  const block = Buffer.alloc(MEGABYTE, 'x');
  for (let sent = 0; sent < 300; sent += 1) await Promise.race([new Promise((resolve) => request.write(block, resolve)), answered]);
  const during = await org.server.memory();
  request.end();
  const [response] = await answered;
  request.destroy();
  expect(response.statusCode).toBe(413);
  expect(during.arrayBuffers + during.heapUsed - before.arrayBuffers - before.heapUsed).toBeLessThan(60 * MEGABYTE);
});

test('a small compressed body that unpacks past the limit is refused', async () => {
  const body = gzipSync(JSON.stringify({ name: 'x'.repeat(50 * limits.jsonBytes) }));
  const headers = { ...asAdmin('application/json'), 'content-encoding': 'gzip' };
  expect((await fetch(`${org.server.url}/api/groups`, { method: 'POST', headers, body })).status).toBe(413);
});

test('after all that the server has logged no failure, and holds on to none of it', async () => {
  expect(org.server.output()).toBe('');
  expect((await org.server.memory()).heapUsed - memoryAtStart.heapUsed).toBeLessThan(60 * MEGABYTE);
});
