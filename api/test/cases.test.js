import { addDays } from '../../common/dates.js';
import { uploadForm } from '../src/utils/uploadForm.js';
import { dateIn, endOfDate } from '../src/utils/zonedTime.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
const ZONE = 'Europe/Berlin';
const inDays = (days) => addDays(dateIn(Date.now(), ZONE), days);
const idsOf = (records) => records.map(({ id }) => id).sort();
const change = async (person, { id }, values) =>
  person.send('PATCH', `/cases/${id}`, { version: (await person.get(`/cases/${id}`)).version, ...values });
const untilOf = async ({ id }, person) => (await org.admin.get(`/cases/${id}`)).members.find((member) => member.id === person.id)?.until;

let anna;
let ben;

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  ben = await org.addWorker({ name: 'Ben Okafor' });
});

describe('the list', () => {
  test('holds only my cases, in alphabetical order, page by page', async () => {
    const worker = await org.addWorker();
    for (const clientName of ['Zoe Lang', 'anna Roth', 'Özil Kaya']) await org.addCase([worker], { clientName });
    await org.addCase([anna], { clientName: 'Berta Other' });
    const first = await worker.send('GET', '/cases?limit=2');
    const second = await worker.send('GET', `/cases?limit=2&cursor=${first.next}`);
    expect([...first.data, ...second.data].map(({ clientName }) => clientName)).toEqual(['anna Roth', 'Özil Kaya', 'Zoe Lang']);
    expect(second.next).toBeNull();
  });

  test('is searched by word beginnings in any order and spelling', async () => {
    const worker = await org.addWorker();
    const leon = await org.addCase([worker], { clientName: 'Leon Müller' });
    await org.addCase([worker], { clientName: 'Mila Brandt' });
    const find = async (query) => idsOf(await worker.get(`/cases?q=${encodeURIComponent(query)}`));
    for (const query of ['Mueller', 'muller', 'MÜLL', 'mül le']) expect(await find(query)).toEqual([leon.id]);
    expect(await find('ller')).toEqual([]);
    await change(worker, leon, { clientName: 'Leon Schmidt' });
    expect([await find('müller'), await find('schm')]).toEqual([[], [leon.id]]);
  });
});

describe('the header', () => {
  test('a birth date does not shift with the zone, and an impossible one is refused', async () => {
    const mila = await org.addCase([anna], { birthDate: '2011-03-01' });
    expect((await anna.get(`/cases/${mila.id}`)).birthDate).toBe('2011-03-01');
    await change(anna, mila, { birthDate: '2011-01-01' });
    expect(await anna.get(`/cases/${mila.id}/history`)).toMatchObject([{ field: 'birthDate', before: '2011-03-01', after: '2011-01-01' }]);
    expect((await change(anna, mila, { birthDate: '2011-02-30' })).error.fields.birthDate).toMatch(/^Birth date must be a real date/);
  });

  test('a hidden field is in no answer, cannot be written and survives a save', async () => {
    const restricted = await org.addWorker({ rights: { 'case.birthDate': 'none', 'case.address': 'read' } });
    const mila = await org.addCase([anna, restricted], { birthDate: '2011-03-01', address: 'Birkenweg 14' });
    await change(anna, mila, { birthDate: '2011-03-02' });
    const answers = [
      await restricted.send('PATCH', `/cases/${mila.id}`, { version: mila.version, summary: 'Stale.' }),
      await change(restricted, mila, { summary: 'Lives with her mother.' }),
      ...(await Promise.all(['', `/${mila.id}`, `/${mila.id}/history`].map((path) => restricted.send('GET', `/cases${path}`)))),
      await restricted.send('GET', `/cases/${mila.id}/history?field=birthDate`),
    ];
    expect(answers.map(({ status }) => status)).toEqual([409, 200, 200, 200, 200, 200]);
    for (const { bytes } of answers) expect(bytes.toString()).not.toMatch(/birthDate|2011-03/);
    expect((await change(restricted, mila, { birthDate: null })).status).toBe(403);
    expect((await change(restricted, mila, { address: 'Elsewhere' })).status).toBe(403);
    expect(await anna.get(`/cases/${mila.id}`)).toMatchObject({ birthDate: '2011-03-02', address: 'Birkenweg 14' });
  });

  test('a hidden name can be neither searched nor told from the order', async () => {
    const restricted = await org.addWorker({ rights: { 'case.clientName': 'none' } });
    const cases = [await org.addCase([restricted], { clientName: 'Zoe' }), await org.addCase([restricted], { clientName: 'Ada' })];
    expect((await restricted.get('/cases')).map(({ id }) => id)).toEqual(cases.map(({ id }) => id));
    expect((await restricted.send('GET', '/cases?q=zoe')).status).toBe(403);
  });

  test('summary and warnings keep their history, and are the team’s alone', async () => {
    const mila = await org.addCase([anna, ben]);
    await change(anna, mila, { summary: 'Quartz one', warnings: ['Quartz dog'] });
    await change(ben, mila, { summary: 'Quartz two' });
    expect(await ben.get(`/cases/${mila.id}/history?field=summary`)).toMatchObject([
      { before: 'Quartz one', after: 'Quartz two', userName: 'Ben Okafor' },
      { before: null, after: 'Quartz one', userName: 'Anna Keller' },
    ]);
    for (const path of ['/admin/cases', `/cases/${mila.id}`, `/cases/${mila.id}/history`, `/cases/${mila.id}/log`]) {
      expect(JSON.stringify(await org.admin.get(path))).not.toContain('Quartz');
    }
    expect((await change(org.admin, mila, { warnings: [] })).status).toBe(403);
    expect((await org.admin.send('POST', '/cases', { clientName: 'New', summary: 'Written blind' })).status).toBe(403);
  });
});

test('a birth date in the future is refused', async () => {
  const { error } = await org.admin.send('POST', '/cases', { clientName: 'Mila', birthDate: inDays(1) });
  expect(error.fields).toEqual({ birthDate: 'Birth date must not be in the future.' });
});

test("a group's cases and a case's groups are not saved over a change from the other side", async () => {
  const [mila, jonas] = [await org.addCase(), await org.addCase()];
  const group = await org.addGroup([], [mila]);
  await change(org.admin, jonas, { groupIds: [group.id] });
  const fromGroup = await org.admin.send('PATCH', `/groups/${group.id}`, { version: group.version, caseIds: [mila.id] });
  expect(fromGroup.error.current.caseIds.toSorted()).toEqual(idsOf([mila, jonas]));
  const fromCase = await org.admin.send('PATCH', `/cases/${mila.id}`, { version: mila.version, groupIds: [] });
  expect(fromCase.error.current.groupIds).toEqual([group.id]);
});

describe('a hidden time or author', () => {
  test("is left out of a record's history", async () => {
    const reader = await org.addWorker({ rights: { 'contact.updatedBy': 'none', 'contact.updatedAt': 'none' } });
    const { id: caseId } = await org.addCase([reader]);
    const { id, version } = await org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother' });
    await org.admin.patch(`/contacts/${id}`, { version, role: 'Guardian' });
    const history = await reader.get(`/contacts/${id}/history`);
    expect(history.at(0)).toEqual({ id: expect.anything(), version: 2, field: 'role', before: 'Mother', after: 'Guardian' });
  });

  test("is in no list's cursor", async () => {
    const reader = await org.addWorker({ rights: { 'file.at': 'none' } });
    const { id: caseId } = await org.addCase([anna, reader]);
    for (const name of ['a.txt', 'b.txt']) await anna.post('/files', uploadForm({ caseId }, { name, content: 'Notes' }));
    const { data, next } = await reader.send('GET', `/files?caseId=${caseId}&limit=1`);
    expect(JSON.parse(Buffer.from(next, 'base64url'))).toEqual([data[0].id]);
  });
});

test("deleting a file that has an entry's id leaves that entry in the handover book", async () => {
  const [author, other] = [await org.addWorker(), await org.addWorker()];
  const { id: caseId } = await org.addCase([author, other]);
  const { id } = await author.post('/entries', { caseId, type: 'handover', text: 'Needs her inhaler.', state: 'final' });
  await other.post('/files', uploadForm({ id, caseId }, { name: 'a.txt', content: 'Notes' }));
  await other.delete(`/files/${id}`);
  expect(await other.get('/handover')).toMatchObject([{ kind: 'entry', record: { text: 'Needs her inhaler.' } }]);
});

describe('closing', () => {
  test("counts drafts of review reports too, and none that the asker's role may not read", async () => {
    const blind = await org.addWorker({ rights: { 'entry.*': 'none' } });
    const { id: caseId } = await org.addCase([anna, blind]);
    await anna.post('/entries', { caseId, type: 'daily', text: 'Half a thought' });
    await anna.post('/reviews', { caseId, periodFrom: inDays(-30), periodTo: inDays(0) });
    expect(await org.admin.get(`/drafts/count?caseId=${caseId}&userId=${anna.id}`)).toEqual({ count: 2 });
    expect(await blind.get(`/drafts/count?caseId=${caseId}`)).toEqual({ count: 1 });
    expect((await blind.send('GET', `/drafts/count?caseId=${caseId}&userId=${anna.id}`)).status).toBe(403);
  });

  test('counts the drafts first, makes the case read-only and is undone by reopening', async () => {
    const mila = await org.addCase([anna, ben]);
    const write = (person) => person.send('POST', '/entries', { caseId: mila.id, type: 'daily', text: 'Half a thought' });
    await write(anna);
    await write(ben);
    expect(await anna.get(`/drafts/count?caseId=${mila.id}`)).toEqual({ count: 2 });
    expect(await org.admin.get(`/drafts/count?caseId=${mila.id}&userId=${ben.id}`)).toEqual({ count: 1 });
    expect((await anna.send('GET', `/drafts/count?userId=${ben.id}`)).status).toBe(403);

    expect((await change(anna, mila, { status: 'closed' })).data).toMatchObject({ status: 'closed', closedAt: expect.any(Number) });
    expect((await change(anna, mila, { summary: 'Too late' })).error.code).toBe('case_closed');
    expect((await write(anna)).error.code).toBe('case_closed');
    expect(idsOf(await anna.get('/cases?status=open'))).not.toContain(mila.id);

    expect((await change(anna, mila, { status: 'open' })).data).toMatchObject({ status: 'open', closedAt: null });
    expect((await write(anna)).status).toBe(200);
  });
});

describe('assignments', () => {
  test('someone assigned later is told at once and reads the whole past', async () => {
    const mila = await org.addCase([anna]);
    const entry = await anna.post('/entries', { caseId: mila.id, type: 'daily', text: 'Before Ben.', state: 'final' });
    const live = await listenAs(org.server, ben);
    await org.admin.put(`/cases/${mila.id}/members/${ben.id}`);
    await live.waitFor('rights.changed', mila.id);
    expect(idsOf(await ben.get(`/entries?caseId=${mila.id}`))).toEqual([entry.id]);
    live.close();
  });

  test('a former member is told nothing more, and gets their drafts back with the access', async () => {
    const mila = await org.addCase([anna, ben]);
    const draft = await ben.post('/entries', { caseId: mila.id, type: 'daily', text: 'Not finished' });
    const [former, staying] = [await listenAs(org.server, ben), await listenAs(org.server, anna)];
    await org.admin.delete(`/cases/${mila.id}/members/${ben.id}`);
    await change(anna, mila, { summary: 'After Ben.' });
    await anna.post('/entries', { caseId: mila.id, type: 'handover', text: 'After Ben.', state: 'final' });
    await flushEvents(org, former, staying);

    expect(former.events.filter(({ caseId }) => caseId === mila.id).map(({ event }) => event)).toEqual(['rights.changed']);
    expect(staying.named('case.changed', mila.id)).not.toEqual([]);
    for (const path of [`/cases/${mila.id}`, `/cases/${mila.id}/log`, `/entries/${draft.id}`]) expect((await ben.send('GET', path)).status).toBe(404);
    await org.admin.put(`/cases/${mila.id}/members/${ben.id}`);
    expect((await ben.get(`/entries/${draft.id}`)).text).toBe('Not finished');
    [former, staying].forEach((live) => live.close());
  });

  test('a list of staff from before a removal cannot bring the person back', async () => {
    const mila = await org.addCase([anna, ben]);
    await org.admin.delete(`/cases/${mila.id}/members/${ben.id}`);
    const stale = { version: mila.version, memberUserIds: [...mila.memberUserIds, org.admin.id] };
    expect((await org.admin.send('PATCH', `/cases/${mila.id}`, stale)).status).toBe(409);
  });

  test('a past last day, an inactive account and a caseworker’s own list of staff are refused', async () => {
    const mila = await org.addCase([anna]);
    const gone = await org.admin.post('/users', { name: 'Gone', email: 'gone@example.org', password: 'no longer here', active: false });
    expect((await org.admin.send('PUT', `/cases/${mila.id}/members/${ben.id}`, { until: inDays(-1) })).status).toBe(400);
    expect((await org.admin.send('PUT', `/cases/${mila.id}/members/${gone.id}`)).status).toBe(400);
    expect((await change(anna, mila, { memberUserIds: [anna.id, ben.id] })).status).toBe(403);
  });

  test('a substitute gets all open cases in one step, and no assignment is shortened', async () => {
    const absent = await org.addWorker();
    const [fresh, shared, briefly, closed] = [
      await org.addCase([absent]),
      await org.addCase([absent, ben]),
      await org.addCase([absent]),
      await org.addCase([absent], { status: 'closed' }),
    ];
    await org.admin.put(`/cases/${briefly.id}/members/${ben.id}`, { until: inDays(2) });
    const { caseIds } = await org.admin.post('/substitutions', { fromUserId: absent.id, toUserId: ben.id, until: inDays(14) });

    expect(caseIds).toEqual(idsOf([fresh, shared, briefly]));
    expect(await Promise.all([fresh, shared, briefly, closed].map((one) => untilOf(one, ben)))).toEqual([inDays(14), null, inDays(14), undefined]);
    expect(await absent.get('/cases')).toHaveLength(4);
    expect((await org.admin.send('POST', '/substitutions', { fromUserId: ben.id, toUserId: ben.id })).status).toBe(400);
  });
});

describe('groups', () => {
  test('open no case by themselves, and offer the assignments that are missing', async () => {
    const [mine, other, closed] = [await org.addCase([anna]), await org.addCase(), await org.addCase([], { status: 'closed' })];
    const group = await org.addGroup([anna, ben], [mine, other, closed]);
    expect((await anna.get(`/groups/${group.id}`)).caseIds).toEqual([mine.id]);
    expect((await ben.send('GET', `/cases/${mine.id}`)).status).toBe(404);

    const missing = async (query = '') =>
      (await org.admin.get(`/groups/${group.id}/missing-assignments${query}`)).map(({ caseId, userId }) => ({ caseId, userId }));
    expect(await missing(`?userIds=${anna.id}`)).toEqual([{ caseId: other.id, userId: anna.id }]);
    expect(await missing(`?caseIds=${mine.id}`)).toEqual([{ caseId: mine.id, userId: ben.id }]);
    expect(await org.admin.post('/assignments', { assignments: await missing() })).toHaveLength(3);
    expect((await ben.get(`/groups/${group.id}`)).caseIds).toEqual(idsOf([mine, other]));
    expect(await missing()).toEqual([]);
  });

  test('one that holds documentation cannot be deleted', async () => {
    const mila = await org.addCase([anna]);
    const group = await org.addGroup([anna], [mila]);
    await anna.post('/entries', { groupId: group.id, type: 'daily', text: 'A quiet evening.', state: 'final' });
    expect((await org.admin.send('DELETE', `/groups/${group.id}`)).error).toMatchObject({ code: 'in_use', message: expect.stringMatching(/group/) });
    expect(await anna.get(`/groups/${group.id}`)).toMatchObject({ memberUserIds: [anna.id], caseIds: [mila.id] });
  });
});

describe('the log', () => {
  const linesOf = async (person, path) =>
    (await person.get(path)).map(({ userName, action, recordName, entity }) => [userName, action, recordName ?? entity].filter(Boolean).join(' '));

  test('says who opened, changed and closed a case, and who was let in', async () => {
    const mila = await org.addCase([anna]);
    await change(anna, mila, { address: 'Birkenweg 14' });
    await org.admin.put(`/cases/${mila.id}/members/${org.admin.id}`);
    await change(anna, mila, { status: 'closed' });
    expect((await linesOf(anna, `/cases/${mila.id}/log`)).reverse()).toEqual([
      'Dana Richter created case',
      'Dana Richter assigned Anna Keller',
      'Anna Keller opened',
      'Anna Keller changed case',
      'Dana Richter assigned Dana Richter',
      'Anna Keller closed',
    ]);
    const today = `from=${inDays(0)}&to=${inDays(0)}`;
    expect(await org.admin.get(`/admin/log?caseId=${mila.id}&action=closed&${today}`)).toMatchObject([{ clientName: 'Mila Brandt' }]);
    expect(await org.admin.get(`/admin/log?caseId=${mila.id}&to=${inDays(-1)}`)).toEqual([]);
  });

  test('leaves out what the reader’s role hides', async () => {
    const restricted = await org.addWorker({ name: 'Rita', rights: { 'entry.*': 'none', 'case.memberUserIds': 'none' } });
    const auditor = await org.addWorker({ rights: { 'admin.log': 'read' } });
    const mila = await org.addCase([anna, restricted]);
    await anna.post('/entries', { caseId: mila.id, type: 'daily', text: 'Visit.', state: 'final' });
    expect(await linesOf(restricted, `/cases/${mila.id}/log`)).toEqual(['Dana Richter created case']);
    expect(new Set((await auditor.get(`/admin/log?caseId=${mila.id}`)).map(({ clientName }) => clientName))).toEqual(new Set([null]));
  });
});

// Last, because moving the clock ends everyone's tokens.
test('an assignment includes its last day in the organisation’s zone, and then ends on open devices', async () => {
  const lastDay = inDays(3);
  const mila = await org.addCase([anna]);
  await org.admin.put(`/cases/${mila.id}/members/${ben.id}`, { until: lastDay });

  await org.server.setClock(endOfDate(lastDay, ZONE) - 5 * 60_000);
  const late = await org.signIn(ben);
  const live = await listenAs(org.server, late);
  expect((await late.send('GET', `/cases/${mila.id}`)).status).toBe(200);

  await org.server.setClock(endOfDate(lastDay, ZONE));
  expect((await late.send('GET', `/cases/${mila.id}`)).status).toBe(404);
  await live.waitFor('rights.changed', mila.id);
  expect(await (await org.signIn(anna)).get(`/cases/${mila.id}/log?action=unassigned`)).toMatchObject([{ userId: null, recordName: 'Ben Okafor' }]);
  live.close();
});
