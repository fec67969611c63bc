import { DAY, HOUR } from '../../common/dates.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';
import { uploadForm } from './support/upload.js';

const org = useOrganisation();
let anna, ben, mila, north, categoryId;

const write = (person, fields) => person.post('/entries', { type: 'daily', text: 'Home visit.', state: 'final', ...fields });
const idsIn = async (person, query = '') => (await person.get(`/handover${query}`)).map(({ id }) => id);
const unread = async (person, query = '') => (await person.get(`/handover/unread${query}`)).count;
const plan = (person, fields) =>
  person.post('/appointments', {
    title: 'Visit',
    start: Date.now() + DAY,
    end: Date.now() + DAY + HOUR,
    categoryId,
    participantUserIds: [person.id],
    ...fields,
  });
const upload = (person, caseId) => person.post('/files', uploadForm({ caseId }));

beforeAll(async () => {
  categoryId = (await org.admin.post('/time-categories', { name: 'Visits' })).id;
});

beforeEach(async () => {
  [anna, ben] = [await org.addWorker(), await org.addWorker()];
  mila = await org.addCase([anna, ben]);
  north = await org.addGroup([anna, ben], [mila]);
});

describe('the handover book', () => {
  test('holds entries, documents, appointments and notices, newest first, each with its record and each once', async () => {
    const entry = await write(anna, { caseId: mila.id });
    await write(anna, { caseId: mila.id, state: 'draft' });
    const file = await upload(anna, mila.id);
    const appointment = await plan(anna, { caseIds: [mila.id], groupId: north.id, participantUserIds: [anna.id, ben.id] });

    const items = await ben.get('/handover');
    expect(items.map(({ kind, record, read }) => [kind, record.id, read])).toEqual([
      ['appointment', appointment.id, false],
      ['file', file.id, false],
      ['entry', entry.id, false],
    ]);
    expect([await unread(ben), await unread(anna)]).toEqual([3, 0]);

    await anna.post(`/appointments/${appointment.id}/cancel`, { reason: 'Ill' });
    await anna.delete(`/files/${file.id}`);
    expect((await ben.get(`/handover?groupId=${north.id}`)).map(({ kind }) => kind).sort()).toEqual(['appointment', 'entry', 'notice']);
  });

  test('shows an appointment once, however long it takes to post it in all its places', async () => {
    await org.server.setClock(null, { stepMs: 1 });
    const { id } = await plan(anna, { caseIds: [mila.id], groupId: north.id, participantUserIds: [anna.id, ben.id] });
    await org.server.setClock(null);
    expect(await idsIn(ben)).toEqual([id]);
  });

  test("a group's book shows only the cases that the reader is on", async () => {
    const jonas = await org.addCase([anna], { groupIds: [north.id] });
    const elsewhere = await org.addCase([anna, ben]);
    const listener = await listenAs(org.server, ben);
    const hidden = await write(anna, { caseId: jonas.id });
    const forGroup = await write(anna, { groupId: north.id });
    const forMila = await write(anna, { caseId: mila.id });
    const outside = await write(anna, { caseId: elsewhere.id });

    expect(await idsIn(ben, `?groupId=${north.id}`)).toEqual([forMila.id, forGroup.id]);
    expect(await idsIn(ben, '?team=true')).toEqual([outside.id, forMila.id]);
    expect((await ben.send('PUT', `/handover/${hidden.id}/read`)).status).toBe(404);
    await flushEvents(org, listener);
    expect(listener.named('handover.added').map(({ id }) => id)).toEqual([forGroup.id, forMila.id, outside.id]);
    listener.close();
  });

  test('a read marker is per item, an amendment makes its entry unread again, and an entry made in error leaves', async () => {
    const [first, second] = [await write(anna, { caseId: mila.id }), await write(anna, { caseId: mila.id })];
    await ben.put(`/handover/${second.id}/read`);
    expect((await ben.get('/handover')).map(({ read }) => read)).toEqual([true, false]);
    await ben.put(`/handover/${first.id}/read`);
    expect(await unread(ben)).toBe(0);

    await write(anna, { amendsId: first.id, text: 'It was Tuesday.' });
    const [top] = await ben.get('/handover');
    expect([top.id, top.read, top.record.amendments[0].text]).toEqual([first.id, false, 'It was Tuesday.']);

    await write(anna, { amendsId: first.id, enteredInError: true, text: 'Wrong client.' });
    expect([await idsIn(ben), await unread(ben)]).toEqual([[second.id], 0]);
  });

  test('marking all read covers that book, up to what was on the screen', async () => {
    const elsewhere = await org.addCase([anna, ben]);
    await write(anna, { caseId: elsewhere.id });
    await plan(anna, { groupId: north.id, participantUserIds: [ben.id] });
    await write(anna, { caseId: mila.id });
    const [{ at }] = await ben.get('/handover');
    const later = await write(anna, { groupId: north.id });

    await ben.put('/handover/read', { groupId: north.id, upTo: at });
    expect((await ben.get(`/handover?groupId=${north.id}`)).filter(({ read }) => !read).map(({ id }) => id)).toEqual([later.id]);
    expect(await unread(ben)).toBe(2);
    await ben.put('/handover/read', {});
    expect(await unread(ben)).toBe(0);
  });

  test('an item that is committed after a later one was marked read is still unread', async () => {
    const { id } = await write(anna, { caseId: mila.id });
    await ben.put(`/handover/${id}/read`);
    await ben.put('/handover/read', {});
    const slow = await write(anna, { caseId: mila.id });
    await org.server.sql('UPDATE handover_items SET at = (SELECT at - 1 FROM handover_items WHERE id = $1) WHERE id = $2', [id, slow.id]);
    await ben.put('/handover/read', { shownIds: [id] });
    expect((await ben.get('/handover')).map(({ read }) => read)).toEqual([true, false]);
  });

  test('older items stay read under a bookmark alone', async () => {
    const { id } = await write(anna, { caseId: mila.id });
    await org.server.sql('UPDATE case_members SET "joinedAt" = 0 WHERE "caseId" = $1', [mila.id]);
    await org.server.sql('UPDATE handover_items SET at = at - $1 WHERE id = $2', [HOUR, id]);
    expect(await unread(ben)).toBe(1);
    await ben.put('/handover/read', {});
    expect([await unread(ben), await org.server.sql('SELECT * FROM handover_reads WHERE "userId" = $1', [ben.id])]).toEqual([0, []]);
  });

  test('the unread count starts from the day one joined, and pages lose nothing', async () => {
    const written = [];
    for (let count = 0; count < 5; count += 1) written.unshift((await write(anna, { caseId: mila.id })).id);
    await org.server.sql('UPDATE handover_items SET at = at - $1 WHERE id = ANY($2)', [2 * DAY, written.slice(2)]);
    const substitute = await org.addWorker();
    await org.admin.put(`/cases/${mila.id}/members/${substitute.id}`);

    expect(await unread(substitute)).toBe(2);
    const first = await substitute.send('GET', '/handover?limit=3');
    const second = await substitute.send('GET', `/handover?limit=3&cursor=${first.next}`);
    expect([...first.data, ...second.data].map(({ id }) => id)).toEqual(written);
    expect(second.next).toBeNull();
  });

  test('a document names its case, unless that name is hidden', async () => {
    const noName = await org.addWorker({ rights: { 'case.clientName': 'none' } });
    await upload(anna, (await org.addCase([anna, noName])).id);
    expect((await anna.get('/handover'))[0].record.clientName).toBe('Mila Brandt');
    expect(Object.keys((await noName.get('/handover'))[0].record)).not.toContain('clientName');
  });

  test('rights hold in the book', async () => {
    const [noText, noEntries] = [await org.addWorker({ rights: { 'entry.text': 'none' } }), await org.addWorker({ rights: { 'entry.*': 'none' } })];
    const { id: caseId } = await org.addCase([anna, noText, noEntries]);
    await write(anna, { caseId });
    const [{ record }] = await noText.get('/handover');
    expect([record.type, 'text' in record]).toEqual(['daily', false]);
    expect([await idsIn(noEntries), await unread(noEntries)]).toEqual([[], 0]);
  });
});

describe('the hours report', () => {
  const record = (person, start, minutes, fields) =>
    person.post('/time-records', { caseId: mila.id, categoryId, start: Date.parse(start), end: Date.parse(start) + minutes * 60_000, ...fields });
  const rowsOfMarch = async (person) =>
    (await person.get('/reports/hours?from=2026-03-01&to=2026-03-31')).rows.filter((row) => row.caseId === mila.id);

  test("counts records in every state by their start, in the organisation's zone, with the last day", async () => {
    await record(anna, '2026-02-28T23:30+01:00', 60);
    const first = await record(anna, '2026-03-01T00:30+01:00', 45, { specialist: true });
    await record(ben, '2026-03-31T17:00+02:00', 90);
    await record(ben, '2026-04-01T00:00+02:00', 30);
    await anna.post('/time-records/submit', { ids: [first.id] });
    await anna.post('/goals', { caseId: mila.id, title: 'Sleep', indicator: 'Eight hours', targetDate: '2027-06-30' });

    expect(await rowsOfMarch(org.admin)).toEqual([
      { caseId: mila.id, clientName: 'Mila Brandt', categoryId, categoryName: 'Visits', minutes: 135, specialistMinutes: 45, unsubmittedMinutes: 90 },
    ]);
    expect((await org.admin.get('/reports/hours?from=2026-03-01&to=2026-03-31')).goals).toEqual({ active: 1, reached: 0, dropped: 0 });
  });

  test('is logged when it is read', async () => {
    const reader = await org.addWorker({ rights: { 'admin.reports': 'read' } });
    await rowsOfMarch(reader);
    expect((await org.admin.get(`/admin/log?userId=${reader.id}`))[0]).toMatchObject({ action: 'read the hours report' });
  });

  test('leaves hidden fields out, and refuses a period that ends before it starts', async () => {
    await record(anna, '2026-03-10T10:00+01:00', 45, { specialist: true });
    const reader = await org.addWorker({ rights: { 'admin.reports': 'read', 'case.clientName': 'none', 'timeRecord.specialist': 'none' } });
    expect(await rowsOfMarch(reader)).toEqual([{ caseId: mila.id, categoryId, categoryName: 'Visits', minutes: 45, unsubmittedMinutes: 45 }]);
    expect((await reader.send('GET', '/reports/hours?from=2026-03-02&to=2026-03-01')).error.fields).toEqual({
      to: 'The last day must not be before the first.',
    });
  });
});
