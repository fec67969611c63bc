import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { MINUTE } from '../../common/dates.js';
import { flushEvents, listenAs } from './support/live.js';
import { PASSWORD, useOrganisation } from './support/organisation.js';

const org = useOrganisation({ HEARTBEAT_SECONDS: '3' });

const change = async (path, values) => org.admin.send('PATCH', path, { version: (await org.admin.get(path)).version, ...values });
const addEntry = (worker, caseId, state = 'final') => worker.post('/entries', { caseId, type: 'daily', text: 'Home visit.', state });

describe('users', () => {
  test("colleagues see one another's names and no more", async () => {
    const worker = await org.addWorker();
    expect(await worker.get(`/users/${org.admin.id}`)).toEqual({ id: org.admin.id, name: 'Dana Richter', active: true });
    expect(await org.admin.get(`/users/${worker.id}`)).toMatchObject({ email: worker.email, roleIds: worker.roleIds });
  });

  test('an e-mail address has one account, and its roles must exist', async () => {
    const add = (values) => org.admin.send('POST', '/users', { name: 'Ben', email: 'ben@example.org', password: PASSWORD, ...values });
    expect(await add({ email: 'ADMIN@example.org' })).toMatchObject({ status: 409, error: { code: 'email_taken' } });
    expect((await add({ roleIds: [randomUUID()] })).error.fields).toEqual({ roleIds: 'One of the chosen roles does not exist.' });
  });

  test('a deactivated user is signed out at once, leaves the pickers and stays an author', async () => {
    const [leaving, staying] = [await org.addWorker(), await org.addWorker()];
    const entry = await addEntry(leaving, (await org.addCase([leaving, staying])).id);
    const live = await listenAs(org.server, leaving);
    await change(`/users/${leaving.id}`, { active: false });

    expect(await live.closed).toBe(4401);
    expect((await leaving.send('GET', '/me')).status).toBe(401);
    expect((await staying.get('/users?active=true')).map(({ id }) => id)).not.toContain(leaving.id);
    expect(await staying.get(`/entries/${entry.id}`)).toMatchObject({ authorName: leaving.name });
  });

  test("a user's open app hears of their new e-mail address", async () => {
    const worker = await org.addWorker();
    const live = await listenAs(org.server, worker);
    await change(`/users/${worker.id}`, { email: 'married@example.org' });
    await live.waitFor('rights.changed');
    expect((await worker.get('/me')).email).toBe('married@example.org');
    live.close();
  });

  test('a password reset by an administrator signs the user out and must be changed', async () => {
    const worker = await org.addWorker();
    await change(`/users/${worker.id}`, { password: 'told in person' });
    expect((await worker.send('GET', '/me')).status).toBe(401);
    expect((await org.stranger.post('/auth/sign-in', { email: worker.email, password: 'told in person' })).user.mustChangePassword).toBe(true);
  });

  test('whoever manages only users can neither become an administrator nor take over one', async () => {
    const [manager, worker] = [await org.addWorker({ rights: { 'admin.users': 'write' } }), await org.addWorker()];
    const statusOf = async ({ id }, values) => (await manager.send('PATCH', `/users/${id}`, { version: 1, ...values })).status;
    const roleIds = [org.roles.Administrator.id];
    expect(await statusOf(manager, { roleIds })).toBe(403);
    expect(await statusOf(org.admin, { password: 'known to the manager' })).toBe(403);
    expect((await manager.send('POST', '/users', { name: 'Eve', email: 'eve@example.org', password: PASSWORD, roleIds })).status).toBe(403);
    expect(await statusOf(worker, { roleIds: [org.roles['Read-only'].id] })).toBe(200);
  });

  test('the last administrator cannot be removed, in any way', async () => {
    const role = org.roles.Administrator;
    for (const [path, values] of [
      [`/users/${org.admin.id}`, { active: false }],
      [`/users/${org.admin.id}`, { roleIds: [] }],
      [`/roles/${role.id}`, { rights: { ...role.rights, 'admin.roles': 'read' } }],
    ]) {
      expect(await change(path, values)).toMatchObject({ status: 409, error: { code: 'last_administrator' } });
    }
    expect((await org.admin.get('/me')).rights['admin.roles']).toBe('write');
  });
});

describe('roles', () => {
  test('add up to the highest level, each with its own fallback', async () => {
    const first = await org.admin.post('/roles', { name: 'First', rights: { 'case.*': 'write', 'case.birthDate': 'none', 'case.phone': 'none' } });
    const second = await org.admin.post('/roles', { name: 'Second', rights: { 'case.phone': 'read' } });
    const worker = await org.addWorker();
    await change(`/users/${worker.id}`, { roleIds: [first.id, second.id] });
    expect((await worker.get('/me')).rights).toMatchObject({
      'case.clientName': 'write',
      'case.phone': 'read',
      'case.birthDate': 'none',
      'entry.text': 'none',
    });
  });

  test('a mistyped right is refused, and a role in use is not deleted', async () => {
    expect((await org.admin.send('POST', '/roles', { name: 'Typo', rights: { 'case.birthdate': 'none' } })).status).toBe(400);
    const [roleId] = (await org.addWorker({ rights: {} })).roleIds;
    expect(await org.admin.send('DELETE', `/roles/${roleId}`)).toMatchObject({ status: 409, error: { code: 'in_use' } });
  });

  test('a restriction that nothing would enforce is refused', async () => {
    const statusOf = async (rights) => (await org.admin.send('POST', '/roles', { name: 'Trainee', rights })).status;
    expect(await statusOf({ 'entry.*': 'write', 'entry.state': 'read' })).toBe(400);
    expect(await statusOf({ 'rating.*': 'write', 'rating.perspective': 'read' })).toBe(400);
    expect(await statusOf({ 'entry.*': 'read', 'entry.state': 'read' })).toBe(200);
  });

  test('a change holds from the next request, and on open sockets', async () => {
    const [writer, reader] = [await org.addWorker(), await org.addWorker({ rights: {} })];
    const { id: caseId } = await org.addCase([writer, reader]);
    const live = await listenAs(org.server, reader);
    await change(`/roles/${reader.roleIds[0]}`, { rights: { 'case.*': 'read' } });
    await live.waitFor('rights.changed');

    await addEntry(writer, caseId);
    await flushEvents(org, live);
    expect(live.named('entry.changed')).toEqual([]);
    expect((await reader.send('GET', `/entries?caseId=${caseId}`)).status).toBe(403);
    live.close();
  });
});

test("the organisation's settings reach everyone, and an unknown country is refused", async () => {
  const worker = await org.addWorker();
  expect(Object.keys((await change('/organisation', { country: 'UK' })).error.fields)).toEqual(['country']);
  await change('/organisation', { country: 'gb', idleMinutes: 5 });
  expect((await worker.get('/me')).organisation).toMatchObject({ country: 'GB', idleMinutes: 5 });
});

describe('the log', () => {
  test('names the role or the group that was changed', async () => {
    const auditor = await org.addWorker({ name: 'Audrey', rights: { 'admin.log': 'read' } });
    await org.addGroup([], [], { name: 'Linden House' });
    const names = (await auditor.get('/admin/log?action=created&limit=3')).map(({ recordName }) => recordName);
    expect(names).toEqual(['Linden House', 'Audrey', 'For Audrey']);
  });

  test('does not tell a reader the author or the time that their role hides', async () => {
    const author = await org.addWorker();
    const readers = [await org.addWorker({ rights: { 'entry.authorId': 'none' } }), await org.addWorker({ rights: { 'entry.finalizedAt': 'none' } })];
    const { id: caseId } = await org.addCase([author, ...readers]);
    await addEntry(author, caseId);
    const tellsOfEntries = async (person) => (await person.get(`/cases/${caseId}/log`)).some(({ entity }) => entity === 'entry');
    expect(await Promise.all([author, ...readers].map(tellsOfEntries))).toEqual([true, false, false]);
  });

  test('says who signed in, and who opened, changed and exported which case', async () => {
    const worker = await org.addWorker();
    const { id: caseId } = await org.addCase([worker]);
    await worker.get(`/cases/${caseId}`);
    await worker.get(`/entries?caseId=${caseId}`);
    await addEntry(worker, caseId);
    await worker.send('GET', `/cases/${caseId}/export`);
    await worker.post('/auth/sign-out');

    const lines = await org.server.sql('SELECT action, "caseId" FROM log WHERE "userId" = $1 ORDER BY id', [worker.id]);
    expect(lines).toEqual([
      { action: 'signed in', caseId: null },
      ...['opened', 'created', 'exported'].map((action) => ({ action, caseId })),
      { action: 'signed out', caseId: null },
    ]);
  });

  test.each([`UPDATE log SET action = 'x'`, 'DELETE FROM log', 'TRUNCATE log'])('the database refuses %s', (statement) =>
    expect(org.server.sql(statement)).rejects.toThrow('is kept as it is')
  );
});

describe('live events', () => {
  const open = async (path, protocols) => {
    const socket = new WebSocket(org.server.url.replace('http', 'ws') + path, protocols);
    await once(socket, 'open');
    return socket;
  };

  test('take the token from a browser as a subprotocol, and never from the address', async () => {
    const socket = await open('/api/live', ['bearer', org.admin.token]);
    expect(socket.protocol).toBe('bearer');
    socket.send('ping');
    expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ event: 'pong' });
    socket.send('x'.repeat(1000));
    expect((await once(socket, 'close'))[0]).toBe(1009);

    await expect(open('/api/live')).rejects.toThrow('401');
    await expect(open('/api/live', ['bearer', 'a-guess'])).rejects.toThrow('401');
    await expect(open(`/api/live?token=${org.admin.token}`)).rejects.toThrow('404');
  });

  test('hold ids only, reach the team alone, and stop for someone who leaves it', async () => {
    const [writer, colleague, outsider] = [await org.addWorker(), await org.addWorker(), await org.addWorker()];
    const { id: caseId } = await org.addCase([writer, colleague]);
    const sockets = await Promise.all([colleague, outsider, org.admin].map((person) => listenAs(org.server, person)));
    const [team, ...others] = sockets;

    const { id } = await addEntry(writer, caseId);
    expect(await team.waitFor('entry.changed', id)).toEqual({ event: 'entry.changed', id, caseId });
    await org.admin.delete(`/cases/${caseId}/members/${colleague.id}`);
    await team.waitFor('rights.changed', caseId);
    const later = await addEntry(writer, caseId);

    await flushEvents(org, ...sockets);
    expect(team.named('entry.changed', later.id)).toEqual([]);
    for (const socket of others) expect(socket.named('entry.changed')).toEqual([]);
    sockets.forEach((socket) => socket.close());
  });

  test('are not sent for a change that is rolled back', async () => {
    const live = await listenAs(org.server, org.admin);
    expect((await change(`/users/${org.admin.id}`, { active: false })).status).toBe(409);
    await flushEvents(org, live);
    expect(live.named('user.changed', org.admin.id)).toEqual([]);
    live.close();
  });

  test('end when the sign-in runs out unrenewed', async () => {
    const live = await listenAs(org.server, await org.addWorker());
    await org.server.setClock(Date.now() + 16 * MINUTE);
    expect(await live.closed).toBe(4401);
    await org.server.setClock(null);
  });
});
