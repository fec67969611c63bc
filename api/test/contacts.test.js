import { approve } from './support/contacts.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
let anna;
let ben;

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  ben = await org.addWorker({ name: 'Ben Okafor' });
});

const addContact = (caseId, fields) => org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother', ...fields });

const caseWithContact = async (staff, fields) => {
  const { id: caseId } = await org.addCase(staff);
  const contact = await addContact(caseId, fields);
  return { caseId, contact, path: `/contacts/${contact.id}` };
};

const grantOf = async (worker, caseId) => (await org.admin.get(`/contact-grants?caseId=${caseId}&userId=${worker.id}`))[0];

describe('approval', () => {
  test('every change needs an approved grant for that very case', async () => {
    const { caseId, path } = await caseWithContact([anna]);
    await approve(org, anna, (await org.addCase([anna])).id);
    const attempts = async () => [
      await anna.send('POST', '/contacts', { caseId, name: 'Jan Brandt', role: 'Father' }),
      await anna.send('PATCH', path, { version: (await anna.get(path)).version, phone: '030 1' }),
      await anna.send('DELETE', path),
      await anna.send('POST', `${path}/restore`),
      await anna.send('PATCH', `/cases/${caseId}`, { version: (await anna.get(`/cases/${caseId}`)).version, phone: `030 ${Date.now()}` }),
    ];
    const outcomes = async () => [...new Set((await attempts()).map(({ status, error }) => error?.code ?? status))];

    expect(await outcomes()).toEqual(['grant_required']);
    const { id } = await anna.post('/contact-grants', { caseId });
    expect(await outcomes()).toEqual(['grant_required']);
    await org.admin.post(`/contact-grants/${id}/approve`);
    expect(await outcomes()).toEqual([200]);
    await org.admin.post(`/contact-grants/${id}/revoke`);
    expect(await outcomes()).toEqual(['grant_required']);
  });

  test("a case's other fields need no grant, even when the unchanged phone number is sent along", async () => {
    const { id, version } = await org.addCase([anna], { phone: '030 23125100' });
    expect(await anna.patch(`/cases/${id}`, { version, phone: '030 23125100', birthDate: '2011-03-01' })).toMatchObject({ birthDate: '2011-03-01' });
  });

  test('asking twice makes one request and one push, which names no client', async () => {
    const { id: caseId } = await org.addCase([anna]);
    const { requested } = await org.admin.get('/contact-grants/count');
    const live = await listenAs(org.server, org.admin);
    const [first, second] = await Promise.all([1, 2].map(() => anna.post('/contact-grants', { caseId, reason: 'Mila has moved' })));
    await flushEvents(org, live);

    expect(second).toEqual(first);
    expect(first).toMatchObject({ state: 'requested', userId: anna.id, reason: 'Mila has moved' });
    expect(await org.admin.get('/contact-grants/count')).toEqual({ requested: requested + 1 });
    expect(live.named('push')).toHaveLength(1);
    expect(await org.admin.get(`/notices/${live.named('push')[0].id}`)).toMatchObject({
      text: "Anna Keller asks for approval to edit a case's contacts.",
      subject: { type: 'contactGrant', id: first.id },
    });
    live.close();
  });

  test('many requests are declined at once with a reason, and can be made again', async () => {
    const worker = await org.addWorker();
    const caseIds = [(await org.addCase([worker])).id, (await org.addCase([worker])).id];
    const requests = await Promise.all(caseIds.map((caseId) => worker.post('/contact-grants', { caseId })));
    await org.admin.post('/contact-grants/decide', { ids: requests.map(({ id }) => id), decision: 'decline', reason: 'Ask Ben.' });

    const declined = { state: 'revoked', endedAs: 'declined', decisionReason: 'Ask Ben.', decidedByName: 'Dana Richter' };
    expect(await worker.get('/contact-grants')).toMatchObject([declined, declined]);
    expect(await worker.get('/notices')).toMatchObject([{ text: 'Dana Richter declined your editing of contacts for 2 cases.' }]);
    expect(await worker.post('/contact-grants', { caseId: caseIds[0] })).toMatchObject({ state: 'requested', endedAs: null, decisionReason: null });
  });

  test('a worker cannot approve themselves', async () => {
    const { id: caseId } = await org.addCase([anna]);
    expect((await anna.send('POST', '/contact-grants', { caseId, userId: anna.id })).status).toBe(403);
    expect((await anna.send('POST', '/contact-grants', { caseId, state: 'approved' })).status).toBe(400);
  });

  test('a tick when assigning approves, and leaving ends the grant for good', async () => {
    const { caseId, path } = await caseWithContact([]);
    await org.admin.put(`/cases/${caseId}/members/${ben.id}`, { approveContactEditing: true });
    const grant = await grantOf(ben, caseId);
    expect(grant).toMatchObject({ state: 'approved', decidedBy: org.admin.id });

    await org.admin.delete(`/cases/${caseId}/members/${ben.id}`);
    expect((await org.admin.send('POST', `/contact-grants/${grant.id}/approve`)).error.code).toBe('not_on_case');
    await org.admin.put(`/cases/${caseId}/members/${ben.id}`);
    expect(await grantOf(ben, caseId)).toMatchObject({ state: 'revoked', endedAs: 'left' });
    expect((await ben.send('PATCH', path, { version: 1, phone: '1' })).status).toBe(403);
  });

  test('a tick approves a substitute for each case that they take over', async () => {
    const [absent, substitute] = [await org.addWorker(), await org.addWorker()];
    const { path } = await caseWithContact([absent]);
    await org.admin.post('/substitutions', { fromUserId: absent.id, toUserId: substitute.id, until: '2199-01-01', approveContactEditing: true });
    expect(await substitute.patch(path, { version: 1, phone: '030 1' })).toMatchObject({ updatedBy: substitute.id });
  });

  test("the tick needs the right to approve, and an approver's own edit records their grant", async () => {
    const registrar = await org.addWorker({ rights: { 'admin.cases': 'write' } });
    const { caseId } = await caseWithContact([]);
    expect((await registrar.send('PUT', `/cases/${caseId}/members/${ben.id}`, { approveContactEditing: true })).status).toBe(403);
    expect(await grantOf(org.admin, caseId)).toMatchObject({ state: 'approved', decidedBy: org.admin.id });
  });
});

describe('a contact', () => {
  test.each([
    ['030 / 23125-101', '+493023125101'],
    ['+49 (0)30 23125101', '+493023125101'],
    ['0043 1 5877766', '+4315877766'],
    ['030 23125101 (mornings from 9)', '+493023125101'],
    ['030 23125101 ext. 12', '+493023125101;ext=12'],
    ['116 111', '116111'],
    ['23125101', '23125101'],
  ])('keeps %s as typed and dials %s', async (phone, phoneToDial) => {
    expect((await caseWithContact([], { phone })).contact).toMatchObject({ phone, phoneToDial });
  });

  test('keeps the changes of two editors, each in the history', async () => {
    const { caseId, path } = await caseWithContact([anna, ben], { phone: '030 23125100' });
    for (const worker of [anna, ben]) await approve(org, worker, caseId);
    await anna.patch(path, { version: 1, phone: '030 23125101' });
    const stale = await ben.send('PATCH', path, { version: 1, email: 's.brandt@example.org' });
    expect(stale).toMatchObject({ status: 409, error: { current: { phone: '030 23125101', email: null } } });

    const saved = await ben.patch(path, { version: stale.error.current.version, email: 's.brandt@example.org' });
    expect(saved).toMatchObject({ phone: '030 23125101', email: 's.brandt@example.org', updatedBy: ben.id, updatedByName: 'Ben Okafor' });
    expect(await anna.get(`${path}/history`)).toMatchObject([
      { field: 'email', before: null, after: 's.brandt@example.org', userName: 'Ben Okafor' },
      { field: 'phone', before: '030 23125100', after: '030 23125101', userName: 'Anna Keller' },
    ]);
  });

  test('is archived and restored, never erased, and is read-only in a closed case', async () => {
    const { caseId, contact, path } = await caseWithContact([anna]);
    await org.admin.delete(path);
    expect(await anna.get(`/contacts?caseId=${caseId}`)).toEqual([]);
    expect(await anna.get(`/contacts?caseId=${caseId}&q=sabine`)).toEqual([]);
    expect(await anna.get(`/contacts?caseId=${caseId}&archived=true`)).toMatchObject([{ id: contact.id }]);
    await org.admin.post(`${path}/restore`);
    expect(await anna.get(`/contacts?caseId=${caseId}&q=sabine`)).toMatchObject([{ id: contact.id, archived: false }]);

    await org.admin.patch(`/cases/${caseId}`, { version: 1, status: 'closed' });
    expect((await org.admin.send('DELETE', path)).error.code).toBe('case_closed');
  });

  test('is pointed out as a likely duplicate by a similar name or the same number', async () => {
    const { caseId, contact } = await caseWithContact([anna], { phone: '030 23125101' });
    const duplicates = async (typed) => (await anna.get(`/contacts/duplicates?${new URLSearchParams({ caseId, ...typed })}`)).map(({ id }) => id);
    expect(await duplicates({ name: 'Brandt, Sabina' })).toEqual([contact.id]);
    expect(await duplicates({ name: 'Mum', phone: '+49 30 23125101' })).toEqual([contact.id]);
    expect(await duplicates({ name: 'Jan Brandt', phone: '030' })).toEqual([]);
  });

  test('reaches its staff and the administration live, and no former member', async () => {
    const { caseId, contact, path } = await caseWithContact([anna, ben]);
    const listeners = await Promise.all([anna, org.admin, ben].map((person) => listenAs(org.server, person)));
    await org.admin.delete(`/cases/${caseId}/members/${ben.id}`);
    await org.admin.patch(path, { version: 1, phone: '030 23125101' });
    await flushEvents(org, ...listeners);

    const event = { event: 'contact.updated', id: contact.id, caseId };
    expect(listeners.map((live) => live.named('contact.updated'))).toEqual([[event], [event], []]);
    expect(listeners[2].named('push')).toEqual([]);
    expect((await ben.send('GET', path)).status).toBe(404);
    listeners.forEach((live) => live.close());
  });
});

describe('people search', () => {
  let worker;
  let caseId;
  const names = async (q, person = worker) => (await person.get(`/people?${new URLSearchParams({ q })}`)).map(({ name }) => name);

  beforeAll(async () => {
    worker = await org.addWorker();
    ({ id: caseId } = await org.addCase([worker], { clientName: 'Zofia Kołodziej', phone: '0151 23456789' }));
    await addContact(caseId, { name: 'Jürgen Müller', role: 'Teacher', organisation: 'Lindenschule', phone: '030 / 23125-777' });
    await addContact(caseId, { name: 'Samuel Meyer', role: 'Doctor', secondPhone: '+43 1 5877766' });
    await addContact(caseId, { name: 'Tom Meier', role: 'Uncle' });
    await addContact(caseId, { name: 'Ольга Петрова', role: 'Interpreter' });
    await addContact((await org.addCase([ben], { clientName: 'Leon Müller' })).id, { name: 'Eva Müller' });
  });

  test.each([
    ...['Mueller', 'muller', 'MÜLL', 'müller jürgen', 'teacher', 'linden müller'].map((q) => [q, ['Jürgen Müller']]),
    ...['Müler', 'Mülller', 'Nüller', 'üller', 'Mlüler', 'taecher', 'lindenshule'].map((q) => [q, ['Jürgen Müller']]),
    ...['+49 30 23125777', '0049 (0)30 23125777', '03023125777', '23125777', '030 2312'].map((q) => [q, ['Jürgen Müller']]),
    ['0043 15877766', ['Samuel Meyer']],
    ['Samiel', ['Samuel Meyer']],
    ['tmo meier', ['Tom Meier']],
    ['meier', ['Tom Meier', 'Samuel Meyer']],
    ['петрва', ['Ольга Петрова']],
    ['kolodziej', ['Zofia Kołodziej']],
    ['+4915123456789', ['Zofia Kołodziej']],
    ['Nüllar', []],
    ['eva', []],
    ['%', []],
  ])('%s finds %j', async (q, expected) => {
    expect(await names(q)).toEqual(expected);
  });

  test('says which case each person belongs to, and shows the administration everyone', async () => {
    expect(await org.admin.get('/people?q=müller')).toMatchObject([
      { kind: 'contact', name: 'Eva Müller', clientName: 'Leon Müller' },
      { kind: 'contact', name: 'Jürgen Müller', clientName: 'Zofia Kołodziej', caseId, phoneToDial: '+493023125777' },
      { kind: 'client', name: 'Leon Müller' },
    ]);
  });

  test('pages from the exact matches on to the near ones', async () => {
    const first = await worker.send('GET', '/people?q=meier&limit=1');
    const second = await worker.send('GET', `/people?q=meier&limit=1&cursor=${first.next}`);
    expect([first.data, second.data, second.next]).toMatchObject([[{ name: 'Tom Meier' }], [{ name: 'Samuel Meyer' }], null]);
  });

  test('neither matches nor shows a hidden field', async () => {
    const restricted = await org.addWorker({ rights: { 'contact.phone': 'none', 'contact.organisation': 'none', 'case.phone': 'none' } });
    await org.admin.put(`/cases/${caseId}/members/${restricted.id}`);
    for (const q of ['23125777', 'lindenschule', 'lindenshule', '0151 23456789']) expect(await names(q, restricted)).toEqual([]);
    const everyone = await restricted.get('/people');
    expect(everyone).toHaveLength(5);
    expect(JSON.stringify(everyone)).not.toMatch(/23125|Linden|23456789/);
  });
});
