import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../common/dates.js';
import { berlin, calendarOf, spanOn } from './support/calendar.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
const TEN = spanOn('2035-01-10', '10:00', '11:00');
const THAT_DAY = `from=${berlin('2035-01-10', '00:00')}&to=${berlin('2035-01-11', '00:00')}`;
let calendar;
let anna;
let ben;
let cara;

const idsOf = (records) => records.map(({ id }) => id);
const bookingsOf = (resource) => anna.get(`/bookings?resourceId=${resource.id}`);

beforeAll(async () => {
  calendar = await calendarOf(org);
  [anna, ben, cara] = await Promise.all(['Anna', 'Ben', 'Cara'].map((name) => org.addWorker({ name })));
});

describe('planning', () => {
  test.each([
    ['an end at the start', { end: TEN.start }, { end: 'The end must be after the start.' }],
    ['over 24 hours', { end: TEN.start + DAY + 1 }, { end: 'The end must be at most 24 hours after the start.' }],
    ['no participant', { participantUserIds: [] }, { participantUserIds: 'Choose at least one participant.' }],
    ['an unknown participant', { participantUserIds: [randomUUID()] }, { participantUserIds: 'One of the chosen people has no active account.' }],
  ])('%s is refused, on create and on patch', async (name, fields, problems) => {
    const { id } = await calendar.plan(anna, TEN);
    expect((await anna.send('POST', '/appointments', calendar.appointment(anna, { ...TEN, ...fields }))).error.fields).toEqual(problems);
    expect((await anna.send('PATCH', `/appointments/${id}`, { version: 1, ...fields })).error.fields).toEqual(problems);
  });

  test('an appointment across midnight is in both days, and one that ends at midnight is not', async () => {
    const start = berlin('2035-02-01', '22:00');
    const night = await calendar.plan(anna, { start, end: start + DAY });
    const evening = await calendar.plan(anna, { start: start + HOUR, end: start + 2 * HOUR });
    const day = async (date) => idsOf(await anna.get(`/appointments?from=${berlin(date, '00:00')}&to=${berlin(date, '00:00') + DAY}`));
    expect(await day('2035-02-01')).toEqual([night.id, evening.id]);
    expect(await day('2035-02-02')).toEqual([night.id]);
  });

  test('a period over 92 days is refused', async () => {
    expect((await anna.send('GET', `/appointments?from=0&to=${92 * DAY}`)).status).toBe(200);
    expect((await anna.send('GET', `/appointments?from=0&to=${93 * DAY}`)).error.message).toBe('The period is over the limit of 92 days.');
  });

  test("a group appointment is in each participant's calendar and in the group's, and reaches them live", async () => {
    const outsider = await org.addWorker();
    const group = await org.addGroup([anna, ben]);
    const listeners = await Promise.all([ben, cara, outsider].map((person) => listenAs(org.server, person)));
    const { id } = await calendar.plan(anna, { ...TEN, groupId: group.id, participantUserIds: idsOf([anna, ben, cara]) });

    for (const person of [anna, ben, cara]) expect(idsOf(await person.get(`/appointments?${THAT_DAY}&userId=${person.id}`))).toContain(id);
    expect(idsOf(await ben.get(`/appointments?${THAT_DAY}&groupId=${group.id}`))).toEqual([id]);
    expect(await outsider.get(`/appointments?${THAT_DAY}&userId=${anna.id}`)).toEqual([]);

    await anna.patch(`/appointments/${id}`, { version: 1, participantUserIds: [anna.id] });
    await flushEvents(org, ...listeners);
    expect(listeners.map((listener) => listener.named('appointment.changed', id).length)).toEqual([2, 2, 0]);
    expect((await cara.send('GET', `/appointments/${id}`)).status).toBe(404);
  });

  test('a reader sees only the cases that they are on, and their edit keeps the others', async () => {
    const mila = await org.addCase([anna], { clientName: 'Mila Brandt' });
    const jonas = await org.addCase([anna, ben], { clientName: 'Jonas Weiß' });
    const { id } = await calendar.plan(anna, { ...TEN, caseIds: [mila.id, jonas.id], participantUserIds: idsOf([anna, ben]) });

    const seen = await ben.get(`/appointments/${id}`);
    expect(seen.cases).toEqual([{ id: jonas.id, clientName: 'Jonas Weiß' }]);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Mila|${mila.id}`));
    expect((await ben.send('PATCH', `/appointments/${id}`, { version: 1, caseIds: [mila.id] })).status).toBe(404);
    await ben.patch(`/appointments/${id}`, { version: 1, caseIds: [] });
    expect((await anna.get(`/appointments/${id}`)).caseIds).toEqual([mila.id]);
  });

  test("a role that hides the client's name hides it in appointments", async () => {
    const worker = await org.addWorker({ rights: { 'case.clientName': 'none' } });
    const { id } = await org.addCase([worker]);
    expect((await calendar.plan(worker, { ...TEN, caseIds: [id] })).cases).toEqual([{ id }]);
  });

  test("a closed case's appointments can only be cancelled", async () => {
    const closed = await org.addCase([anna]);
    const { id } = await calendar.plan(anna, { ...TEN, caseIds: [closed.id] });
    await anna.patch(`/cases/${closed.id}`, { version: closed.version, status: 'closed' });
    expect((await anna.send('POST', '/appointments', calendar.appointment(anna, { ...TEN, caseIds: [closed.id] }))).error.code).toBe('case_closed');
    expect((await anna.send('PATCH', `/appointments/${id}`, { version: 1, title: 'Walk' })).error.code).toBe('case_closed');
    expect((await anna.post(`/appointments/${id}/cancel`, { reason: 'Closed' })).state).toBe('cancelled');
  });

  test('a retired category stays on its appointments, and cannot be chosen again', async () => {
    const { category, plan, appointment } = await calendarOf(org);
    const { id } = await plan(anna, TEN);
    await org.admin.patch(`/time-categories/${category.id}`, { version: 1, active: false });
    expect(await anna.patch(`/appointments/${id}`, { version: 1, title: 'Walk', categoryId: category.id })).toMatchObject({
      categoryName: category.name,
    });
    expect((await anna.send('POST', '/appointments', appointment(anna, TEN))).error.fields).toHaveProperty('categoryId');
  });
});

describe('cancelling', () => {
  test('needs a reason, releases the booking and pushes the other participants', async () => {
    const room = await calendar.addResource();
    const { id } = await calendar.plan(anna, { ...TEN, title: 'Visit to Mila', resourceId: room.id, participantUserIds: idsOf([anna, ben]) });
    const [booking] = await bookingsOf(room);
    const [annas, bens] = await Promise.all([anna, ben].map((person) => listenAs(org.server, person)));
    expect((await anna.send('POST', `/appointments/${id}/cancel`, { reason: ' ' })).error.message).toBe('Reason is required.');

    expect(await anna.post(`/appointments/${id}/cancel`, { reason: 'Ill' })).toMatchObject({
      state: 'cancelled',
      cancelReason: 'Ill',
      cancelledEarly: true,
    });
    expect(await bookingsOf(room)).toEqual([]);
    await bens.waitFor('booking.released', booking.id);
    const notice = await ben.get(`/notices/${(await bens.waitFor('push')).id}`);
    expect(notice).toMatchObject({ text: 'Anna cancelled an appointment with you.', subject: { type: 'appointment', id } });
    await flushEvents(org, annas);
    expect(annas.named('push')).toEqual([]);

    for (const [action, body] of [['confirm'], ['cancel', { reason: 'Again' }]]) {
      expect((await anna.send('POST', `/appointments/${id}/${action}`, body)).status).toBe(409);
    }
    expect((await anna.send('PATCH', `/appointments/${id}`, { version: 2, resourceId: room.id })).status).toBe(409);
  });

  test('works after the start, but not once the appointment is done', async () => {
    const missed = await calendar.plan(anna, spanOn('2025-01-10', '10:00', '11:00'));
    expect(await anna.post(`/appointments/${missed.id}/cancel`, { reason: 'Nobody was in' })).toMatchObject({
      state: 'cancelled',
      cancelledEarly: false,
    });
    const held = await calendar.plan(anna, spanOn('2025-01-10', '10:00', '11:00'));
    await anna.post(`/appointments/${held.id}/record-time`);
    expect((await anna.send('POST', `/appointments/${held.id}/cancel`, { reason: 'Too late' })).status).toBe(409);
  });
});

describe('resources', () => {
  test('an overlap is refused and stores nothing, and back-to-back bookings are fine', async () => {
    const room = await calendar.addResource();
    const worker = await org.addWorker();
    await anna.post('/bookings', { ...TEN, resourceId: room.id });
    const overlapping = { ...spanOn('2035-01-10', '10:30', '11:30'), resourceId: room.id };

    for (const answer of [
      await worker.send('POST', '/bookings', overlapping),
      await worker.send('POST', '/appointments', calendar.appointment(worker, overlapping)),
    ]) {
      expect([answer.status, answer.error.message]).toEqual([409, 'Resource already booked 10:00–11:00.']);
    }
    expect(await worker.get('/appointments')).toEqual([]);
    await worker.post('/bookings', { ...spanOn('2035-01-10', '11:00', '12:00'), resourceId: room.id });
    await worker.post('/bookings', { ...spanOn('2035-01-10', '09:00', '10:00'), resourceId: room.id });
    expect(await bookingsOf(room)).toHaveLength(3);
  });

  test('of 20 simultaneous overlapping bookings and appointments exactly one wins', async () => {
    const room = await calendar.addResource();
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, index) => {
        const slot = { start: TEN.start + index * MINUTE, end: TEN.end + index * MINUTE, resourceId: room.id };
        return index % 2 ? anna.send('POST', '/bookings', slot) : ben.send('POST', '/appointments', calendar.appointment(ben, slot));
      })
    );
    expect(answers.map(({ error }) => error?.code ?? 'won').sort()).toEqual([...Array(19).fill('already_booked'), 'won']);
    expect(await bookingsOf(room)).toHaveLength(1);
  });

  test('a booking that is sent twice at once is made once, and both are answered', async () => {
    const room = await calendar.addResource();
    const booking = { ...TEN, id: randomUUID(), resourceId: room.id };
    expect(idsOf(await Promise.all([anna.post('/bookings', booking), anna.post('/bookings', booking)]))).toEqual([booking.id, booking.id]);
  });

  test('moving an appointment moves its booking, or fails whole', async () => {
    const [room, van] = [await calendar.addResource(), await calendar.addResource('Van')];
    const { id } = await calendar.plan(anna, { ...TEN, resourceId: room.id });
    const noon = await ben.post('/bookings', { ...spanOn('2035-01-10', '12:00', '13:00'), resourceId: room.id });

    const later = spanOn('2035-01-10', '10:30', '11:30');
    await anna.patch(`/appointments/${id}`, { version: 1, ...later });
    const refused = await anna.send('PATCH', `/appointments/${id}`, { version: 2, title: 'Long visit', end: noon.end });
    expect(refused.error.message).toBe('Resource already booked 12:00–13:00.');
    expect(await anna.get(`/appointments/${id}`)).toMatchObject({ ...later, title: 'Home visit', version: 2 });
    expect(await bookingsOf(room)).toMatchObject([later, noon]);

    await anna.patch(`/appointments/${id}`, { version: 2, resourceId: van.id });
    expect([await bookingsOf(room), await bookingsOf(van)]).toMatchObject([[noon], [later]]);
  });

  test("a booking moves by itself, unless it is an appointment's", async () => {
    const room = await calendar.addResource();
    await calendar.plan(anna, { ...TEN, resourceId: room.id });
    const noon = await anna.post('/bookings', { ...spanOn('2035-01-10', '12:00', '13:00'), resourceId: room.id });
    const move = ({ id }, start) => anna.send('PATCH', `/bookings/${id}`, { version: 1, start });
    expect((await move((await bookingsOf(room))[0], TEN.start - HOUR)).error.code).toBe('wrong_state');
    expect((await move(noon, TEN.end - MINUTE)).error.code).toBe('already_booked');
    expect((await move(noon, TEN.end)).data).toMatchObject({ start: TEN.end, end: noon.end });
  });

  test("releasing an appointment's booking takes the resource off it", async () => {
    const room = await calendar.addResource();
    const { id } = await calendar.plan(anna, { ...TEN, resourceId: room.id });
    await anna.delete(`/bookings/${(await bookingsOf(room))[0].id}`);
    expect(await anna.get(`/appointments/${id}`)).toMatchObject({ resourceId: null, state: 'planned' });
  });

  test('a retired resource keeps its bookings and takes no new ones', async () => {
    const room = await calendar.addResource();
    const { id } = await calendar.plan(anna, { ...TEN, resourceId: room.id });
    await org.admin.patch(`/resources/${room.id}`, { version: 1, active: false });
    await anna.patch(`/appointments/${id}`, { version: 1, title: 'Still here' });
    expect((await anna.send('POST', '/bookings', { ...spanOn('2035-01-11', '10:00', '11:00'), resourceId: room.id })).status).toBe(400);
    expect(await bookingsOf(room)).toHaveLength(1);
  });

  test('an appointment books nothing for a role that may not book', async () => {
    const worker = await org.addWorker({ rights: { 'booking.*': 'read' } });
    const room = await calendar.addResource();
    expect((await worker.send('POST', '/appointments', calendar.appointment(worker, { ...TEN, resourceId: room.id }))).status).toBe(403);
  });
});

test("a substitute takes over that period's appointments of the cases handed over", async () => {
  const [mila, jonas] = [await org.addCase([anna]), await org.addCase([anna])];
  const room = await calendar.addResource();
  const plan = (date, cases, fields) => calendar.plan(anna, { ...spanOn(date, '23:00', '23:30'), caseIds: idsOf(cases), ...fields });
  const planned = [
    await plan('2035-01-10', [mila], { resourceId: room.id }),
    await plan('2035-01-10', [mila, jonas]),
    await plan('2035-01-10', [jonas]),
    await plan('2035-01-11', [mila]),
    await plan('2025-01-10', [mila]),
  ];
  await anna.patch(`/cases/${jonas.id}`, { version: jonas.version, status: 'closed' });
  await org.admin.post('/substitutions', { fromUserId: anna.id, toUserId: ben.id, until: '2035-01-10', appointments: true });

  const after = await Promise.all(planned.map(({ id }) => anna.get(`/appointments/${id}`)));
  expect(after.map(({ participants }) => participants.map(({ name }) => name).join())).toEqual(['Ben', 'Anna,Ben', 'Anna', 'Anna', 'Anna']);
  expect(await bookingsOf(room)).toMatchObject([{ userId: ben.id }]);
});

describe('when staff changes', () => {
  const namesOn = async (reader, { id }) => (await reader.get(`/appointments/${id}`)).participants.map(({ name }) => name).join();

  test('someone who leaves a case leaves its coming appointments, and hears no more of them', async () => {
    const vera = await org.addWorker({ name: 'Vera' });
    const [mila, jonas] = [await org.addCase([cara, vera]), await org.addCase([vera])];
    const room = await calendar.addResource();
    const planned = [
      await calendar.plan(vera, { ...TEN, caseIds: [mila.id], participantUserIds: idsOf([vera, cara]) }),
      await calendar.plan(vera, { ...TEN, caseIds: [mila.id], resourceId: room.id }),
      await calendar.plan(vera, { ...TEN, caseIds: [mila.id, jonas.id] }),
    ];
    await org.admin.delete(`/cases/${mila.id}/members/${vera.id}`);
    expect(await Promise.all(planned.map((appointment) => namesOn(cara, appointment)))).toEqual(['Cara', 'Cara', 'Vera']);
    expect(await bookingsOf(room)).toMatchObject([{ userId: cara.id }]);
    expect((await cara.get('/notices'))[0]).toMatchObject({ kind: 'appointment.passedOn', subject: { id: planned[1].id } });

    await cara.post(`/appointments/${planned[0].id}/cancel`, { reason: 'In hospital' });
    expect([idsOf(await vera.get('/appointments')), await vera.get('/notices')]).toEqual([[planned[2].id], []]);
  });

  test("a substitute's appointments go back when the assignment runs out", async () => {
    const { id: caseId } = await org.addCase([cara, ben]);
    const visit = await calendar.plan(ben, { ...TEN, caseIds: [caseId] });
    await org.server.sql(`UPDATE case_members SET until = '2020-01-01' WHERE "caseId" = $1 AND "userId" = $2`, [caseId, ben.id]);
    await org.server.runJob('endAssignments');
    expect(await namesOn(cara, visit)).toBe('Cara');
  });

  test('the next worker on a case that had nobody takes over its appointments', async () => {
    const { id: caseId } = await org.addCase([ben]);
    const visit = await calendar.plan(ben, { ...TEN, caseIds: [caseId] });
    await org.admin.delete(`/cases/${caseId}/members/${ben.id}`);
    await org.admin.put(`/cases/${caseId}/members/${cara.id}`);
    expect(await namesOn(cara, visit)).toBe('Cara');
  });

  test('a participant who is not on the case does not read why it was cancelled', async () => {
    const { id } = await calendar.plan(cara, { ...TEN, caseIds: [(await org.addCase([cara])).id], participantUserIds: idsOf([cara, ben]) });
    await cara.post(`/appointments/${id}/cancel`, { reason: 'In hospital' });
    expect(await ben.get(`/appointments/${id}`)).toMatchObject({ state: 'cancelled', cancelReason: null });
  });

  test('a deactivated user blocks no resource', async () => {
    const leaver = await org.addWorker();
    const [car, room, van] = await Promise.all(['Car', 'Room', 'Van'].map(calendar.addResource));
    await leaver.post('/bookings', { ...TEN, resourceId: car.id });
    await calendar.plan(leaver, { ...TEN, resourceId: room.id });
    const shared = await calendar.plan(leaver, { ...TEN, resourceId: van.id, participantUserIds: idsOf([leaver, cara]) });
    await org.admin.patch(`/users/${leaver.id}`, { version: (await org.admin.get(`/users/${leaver.id}`)).version, active: false });
    expect(await Promise.all([car, room, van].map(bookingsOf))).toMatchObject([[], [], [{ userId: cara.id }]]);
    expect(await namesOn(cara, shared)).toBe('Cara');
  });
});
