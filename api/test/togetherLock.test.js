import { HOUR, MINUTE } from '../../common/dates.js';
import { apiClient } from '../src/utils/apiClient.js';
import { listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';
import { SECRET } from './support/routeTable.js';
import { addDraft, changeEntry, handOver, writeTogether } from './support/together.js';

const org = useOrganisation();
let anna;
let caseId;
let entryId;

const addGoal = (fields, inCase = caseId) =>
  anna.post('/goals', { caseId: inCase, title: 'School', indicator: SECRET, targetDate: '2199-01-01', ...fields });
const unlock = (device, password = anna.password) => device.send('POST', '/together/end', { password });

beforeEach(async () => {
  anna = await org.addWorker({ name: 'Anna Keller', role: 'Administrator' });
  caseId = (await org.addCase([anna], { clientName: `Mila ${SECRET}` })).id;
  entryId = (await addDraft(anna, caseId, { participants: [SECRET] })).id;
});
afterEach(() => org.server.setClock(null));

test("handing over ends the worker's tokens and socket on this device, and on no other", async () => {
  const elsewhere = await org.signIn(anna);
  const renewed = apiClient(org.server.url, (await anna.post('/auth/renew')).token);
  const live = await listenAs(org.server, anna);

  expect((await anna.post('/together', { entryId })).user).toBeUndefined();

  expect((await anna.send('GET', '/me')).status).toBe(401);
  expect((await renewed.send('GET', '/me')).status).toBe(401);
  expect(await live.closed).toBe(4401);
  expect((await elsewhere.send('GET', '/me')).status).toBe(200);
});

test.each([
  ['a draft', () => ({ entryId }), ['GET /together', 'PATCH /together']],
  ['a proof', () => ({}), []],
])('the limited token for %s is refused by the socket and by every route but its own, also after renewal', async (name, choice, ownRoutes) => {
  const first = await handOver(org, anna, choice());
  const renewal = await first.post('/auth/renew');
  expect(renewal.user).toBeUndefined();
  const device = apiClient(org.server.url, renewal.token);

  const withoutToken = ['GET /health', 'GET /setup', 'POST /setup', 'POST /auth/sign-in'];
  const accepted = [];
  for (const route of (await org.server.routes()).filter((one) => ![...withoutToken, 'POST /auth/sign-out'].includes(one))) {
    const [method, path] = route.split(' ');
    const address = path.replace(/:\w+/g, path.startsWith('/entries') ? entryId : caseId);
    const answer = await device.send(method, address, method === 'GET' ? undefined : { version: 1 });
    expect(answer.bytes.toString()).not.toContain(SECRET);
    if (answer.error?.code !== 'limited_token') accepted.push(route);
  }
  expect(accepted.sort()).toEqual([...ownRoutes, 'POST /auth/renew', 'POST /together/end'].sort());
  await expect(listenAs(org.server, device)).rejects.toThrow('403');
});

test('by default the client sees the active goals and what was agreed together, as in the preview, and nothing that is for staff', async () => {
  const goal = await addGoal({ clientWording: 'I want to be at school', scaleLow: 'I stay at home', scaleHigh: 'I go every day' });
  await addGoal({ title: SECRET, status: 'dropped', statusNote: SECRET });
  await anna.post('/ratings', { goalId: goal.id, value: 2, note: SECRET });
  await anna.post('/ratings', { goalId: goal.id, value: 0, note: SECRET, perspective: 'client' });
  await anna.post('/actions', { goalId: goal.id, text: SECRET });
  await writeTogether(org, anna, caseId, { agreements: [{ text: 'Charge the phone in the kitchen' }] });
  const preview = await anna.get(`/cases/${caseId}/together`);

  const device = await handOver(org, anna, { entryId });
  await anna.patch(`/goals/${goal.id}`, { version: goal.version, clientWording: SECRET });
  const { data, bytes } = await device.send('GET', '/together');

  expect(bytes.toString()).not.toContain(SECRET);
  expect(data.entry).toMatchObject({ text: 'Mila went to school.', displayName: 'Mila', workerName: 'Anna' });
  expect(data.goals).toEqual([{ ...preview.goals[0], ratings: [{ at: expect.any(Number), value: 0 }] }]);
  expect(data.actions).toEqual([preview.actions.find(({ text }) => text === 'Charge the phone in the kitchen')]);
});

test('the token opens the chosen goals and actions only', async () => {
  const [chosen, leftOut] = [await addGoal(), await addGoal({ title: SECRET })];
  const [picked, notPicked] = [
    await anna.post('/actions', { caseId, text: 'Ring the school' }),
    await anna.post('/actions', { caseId, text: SECRET }),
  ];
  const device = await handOver(org, anna, { entryId, goalIds: [chosen.id], actionIds: [picked.id], displayName: 'Mimi' });

  expect(await device.get('/together')).toMatchObject({ entry: { displayName: 'Mimi' }, goals: [{ id: chosen.id }], actions: [{ id: picked.id }] });
  for (const changes of [
    { clientRatings: [{ goalId: leftOut.id, value: 5 }] },
    { agreements: [{ text: 'Go', goalId: leftOut.id }] },
    { doneActionIds: [notPicked.id] },
    { state: 'final' },
    { participants: [] },
  ]) {
    await expect(device.write(changes)).rejects.toThrow('400');
  }
  const stale = await device.send('PATCH', '/together', { version: 99, text: 'x' });
  expect(stale).toMatchObject({ status: 409, error: { current: { version: 1 } } });
  expect(stale.bytes.toString()).not.toContain(SECRET);
});

test('a start that is refused leaves the worker signed in', async () => {
  const ben = await org.addWorker();
  await org.admin.put(`/cases/${caseId}/members/${ben.id}`, {});
  const otherGoal = await addGoal({}, (await org.addCase([anna])).id);
  const groupDraft = await anna.post('/entries', { groupId: (await org.addGroup([anna])).id, type: 'daily', text: 'Dinner.' });

  for (const [choice, status] of [
    [{ entryId: (await addDraft(ben, caseId)).id }, 404],
    [{ entryId: (await addDraft(anna, caseId, { state: 'final' })).id }, 409],
    [{ entryId: groupDraft.id }, 400],
    [{ entryId, goalIds: [otherGoal.id] }, 400],
  ]) {
    expect((await anna.send('POST', '/together', choice)).status).toBe(status);
  }
  expect((await anna.send('GET', '/me')).status).toBe(200);
});

test("the token stops opening the draft when it is made final or the worker's access ends", async () => {
  const device = await handOver(org, anna, { entryId });
  await org.admin.delete(`/cases/${caseId}/members/${anna.id}`);
  expect((await device.send('GET', '/together')).status).toBe(404);
  await org.admin.put(`/cases/${caseId}/members/${anna.id}`, {});
  expect((await device.send('GET', '/together')).status).toBe(200);
  await changeEntry(anna, entryId, { state: 'final' });
  expect((await device.send('GET', '/together')).status).toBe(404);
});

test("the worker's password on the fifth try gives a full sign-in and ends the limited one", async () => {
  const device = await handOver(org, anna, { entryId });
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    expect((await unlock(device, 'a guess')).error.message).toBe(`The password is wrong. ${left} left.`);
  }
  const { data } = await unlock(device);
  expect(await apiClient(org.server.url, data.token).get('/me')).toMatchObject({ id: anna.id });
  expect((await device.send('GET', '/together')).status).toBe(401);
});

test('five wrong passwords sign the device out, also when sent at once, and the draft is kept', async () => {
  const device = await handOver(org, anna, { entryId });
  await device.write({ clientWords: 'Mondays are the hard ones.' });

  const codes = (await Promise.all(Array.from({ length: 9 }, () => unlock(device, 'a guess')))).map(({ error }) => error.code);

  expect(codes.filter((code) => code !== 'not_signed_in').sort()).toEqual(['signed_out', ...Array(4).fill('wrong_password')]);
  expect((await unlock(device)).status).toBe(401);
  expect(await (await org.signIn(anna)).get(`/entries/${entryId}`)).toMatchObject({ state: 'draft', clientWords: 'Mondays are the hard ones.' });
});

test('a device that slept through part of the conversation goes on; one left for a day opens only to the password', async () => {
  const device = await handOver(org, anna, { entryId });
  await org.server.setClock(Date.now() + 50 * MINUTE);
  expect((await device.send('GET', '/together')).error.code).toBe('token_expired');
  const awake = apiClient(org.server.url, (await device.post('/auth/renew')).token);
  expect((await awake.send('GET', '/together')).status).toBe(200);

  await org.server.setClock(Date.now() + 24 * HOUR);
  expect((await awake.send('POST', '/auth/renew')).status).toBe(401);
  expect((await awake.send('POST', '/together/end', { password: 'a guess', stayLocked: true })).error.code).toBe('wrong_password');
  const stillLocked = apiClient(org.server.url, (await awake.post('/together/end', { password: anna.password, stayLocked: true })).token);
  expect([(await stillLocked.send('GET', '/together')).status, (await stillLocked.send('GET', '/cases')).status]).toEqual([200, 403]);
  expect((await unlock(awake)).data.user.id).toBe(anna.id);
});
