import { randomUUID } from 'node:crypto';
import { addDays, DAY } from '../../common/dates.js';
import { dateIn } from '../src/utils/zonedTime.js';
import { addGoal } from './support/goals.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
let anna;
let ben;
let caseId;
let goal;

const day = (offset) => addDays(dateIn(Date.now(), 'Europe/Berlin'), offset);
const valuesOf = (records, key) => records.map((record) => record[key]);
const rate = (value, fields, worker = anna) => worker.post('/ratings', { goalId: goal.id, value, ...fields });
const charted = async () => valuesOf(await anna.get(`/cases/${caseId}/developments`), 'value');
const change = (worker, path, record, changes) => worker.patch(`${path}/${record.id}`, { version: record.version, ...changes });
const join = async (options) => {
  const worker = await org.addWorker(options);
  await org.admin.put(`/cases/${caseId}/members/${worker.id}`);
  return worker;
};

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  ben = await org.addWorker({ name: 'Ben Okafor' });
});

beforeEach(async () => {
  caseId = (await org.addCase([anna, ben])).id;
  goal = await addGoal(anna, caseId);
});

describe('goals', () => {
  test('keep their dates and are listed in the order that the team sets', async () => {
    const second = await addGoal(ben, caseId, { title: 'Second', targetDate: '2027-03-01' });
    const third = await addGoal(ben, caseId, { title: 'Third' });
    expect(second).toMatchObject({ targetDate: '2027-03-01', status: 'active', trend: [], lastRatedAt: null, openActionCount: 0 });
    await anna.post('/goals/order', { caseId, ids: [third.id, goal.id] });
    expect(valuesOf(await ben.get(`/goals?caseId=${caseId}`), 'title')).toEqual(['Third', 'Second', 'Keep appointments']);
    expect((await anna.send('POST', '/goals/order', { caseId, ids: [randomUUID()] })).status).toBe(400);
  });

  test('are reached with a note and reopened, and the history keeps both', async () => {
    const reached = await change(anna, '/goals', goal, { status: 'reached', statusNote: 'Six in a row.' });
    expect(reached.statusChangedAt).toBeGreaterThanOrEqual(goal.createdAt);
    expect(await change(ben, '/goals', reached, { status: 'active' })).toMatchObject({ status: 'active', statusNote: null });
    expect(await anna.get(`/goals/${goal.id}/history`)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ field: 'status', before: 'active', after: 'reached', userName: 'Anna Keller' }),
        expect.objectContaining({ field: 'statusNote', before: 'Six in a row.', after: null, userName: 'Ben Okafor' }),
      ])
    );
  });

  test('cannot be changed, rated or added to in a closed case', async () => {
    const action = await anna.post('/actions', { caseId, text: 'Call', dueDate: day(0), responsible: 'staff' });
    const rating = await rate(3);
    await org.admin.patch(`/cases/${caseId}`, { version: 1, status: 'closed' });
    for (const [method, path, body] of [
      ['POST', '/goals', { caseId, title: 'New', indicator: 'New', targetDate: day(9) }],
      ['PATCH', `/goals/${goal.id}`, { version: 1, title: 'Changed' }],
      ['POST', '/goals/order', { caseId, ids: [goal.id] }],
      ['POST', '/ratings', { goalId: goal.id, value: 3 }],
      ['POST', `/ratings/${rating.id}/withdraw`],
      ['POST', '/actions', { goalId: goal.id, text: 'Call' }],
      ['PATCH', `/actions/${action.id}`, { version: 1, done: true }],
      ['DELETE', `/actions/${action.id}`],
      ['POST', '/reviews', { caseId }],
    ]) {
      expect([path, (await anna.send(method, path, body)).error?.code]).toEqual([path, 'case_closed']);
    }
    expect(valuesOf(await anna.get('/actions/due'), 'id')).not.toContain(action.id);
  });

  test('give no hidden rating or action away', async () => {
    await rate(7, { note: 'Private' });
    await anna.post('/actions', { goalId: goal.id, text: 'Call' });
    const read = async (rights) => (await join({ rights })).get(`/goals/${goal.id}`);
    expect(await read({})).toMatchObject({ trend: [{ value: 7, perspective: 'staff' }], openActionCount: 1 });
    expect(await read({ 'rating.value': 'none' })).not.toHaveProperty('trend');
    const withoutDates = await read({ 'rating.at': 'none', 'action.done': 'none' });
    expect(['trend', 'lastRatedAt', 'openActionCount'].filter((key) => key in withoutDates)).toEqual([]);
  });

  test('are live for the team and for nobody else', async () => {
    const [colleague, outsider] = [await listenAs(org.server, ben), await listenAs(org.server, org.admin)];
    const rating = await rate(4);
    const action = await anna.post('/actions', { caseId, text: 'Call' });
    await flushEvents(org, colleague, outsider);
    expect(colleague.events).toEqual(
      expect.arrayContaining([
        { event: 'rating.changed', id: rating.id, caseId },
        { event: 'goal.changed', id: goal.id, caseId },
        { event: 'action.changed', id: action.id, caseId },
      ])
    );
    expect(outsider.events.filter(({ event }) => /^(goal|rating|action)/.test(event))).toEqual([]);
    [colleague, outsider].forEach((listener) => listener.close());
  });
});

describe('ratings', () => {
  test('0 is stored, listed and charted, and an earlier date takes its place in time', async () => {
    await rate(6);
    await rate(0, { at: Date.now() - 3 * DAY });
    expect(valuesOf(await ben.get(`/ratings?goalId=${goal.id}`), 'value')).toEqual([0, 6]);
    expect(await charted()).toEqual([0, 6]);
    expect(valuesOf((await ben.get(`/goals/${goal.id}`)).trend, 'value')).toEqual([0, 6]);
  });

  test.each([
    [{ value: 11 }, 'Rating must be a whole number from 0 to 10.'],
    [{ value: 2.5 }, 'Rating must be a whole number from 0 to 10.'],
    [{ value: -1 }, 'Rating must be a whole number from 0 to 10.'],
    [{ value: '5' }, 'Rating must be a whole number from 0 to 10.'],
    [{}, 'Rating is required.'],
    [{ value: 5, at: Date.now() + DAY }, 'The date of a rating must not be in the future.'],
    [{ value: 5, perspective: 'client', enteredByClient: true }, 'Entered by the client cannot be set here.'],
  ])('%j is refused', async (fields, message) => {
    expect(await anna.send('POST', '/ratings', { goalId: goal.id, ...fields })).toMatchObject({ status: 400, error: { message } });
    expect(await charted()).toEqual([]);
  });

  test('a double tap stores one', async () => {
    const id = randomUUID();
    await Promise.all([rate(5, { id }), rate(5, { id })]);
    expect(await charted()).toEqual([5]);
  });

  test("a client's rating names the worker who noted it", async () => {
    expect(await rate(8, { perspective: 'client' })).toMatchObject({ perspective: 'client', enteredByClient: false, authorName: 'Anna Keller' });
  });

  test('only its author withdraws one, which stays listed and leaves the chart', async () => {
    await rate(3);
    const mistake = await rate(9);
    expect((await ben.send('POST', `/ratings/${mistake.id}/withdraw`)).status).toBe(403);
    await anna.post(`/ratings/${mistake.id}/withdraw`);
    expect((await anna.send('POST', `/ratings/${mistake.id}/withdraw`)).status).toBe(409);
    expect(await ben.get(`/ratings?goalId=${goal.id}`)).toMatchObject([{ withdrawnAt: null }, { value: 9, withdrawnAt: expect.any(Number) }]);
    expect(await charted()).toEqual([3]);
    expect(valuesOf((await ben.get(`/goals/${goal.id}`)).trend, 'value')).toEqual([3]);
  });

  test('the database itself refuses to edit or delete one', async () => {
    const { id } = await rate(3);
    await expect(org.server.sql('UPDATE ratings SET value = 4 WHERE id = $1', [id])).rejects.toThrow('kept as it is');
    await expect(org.server.sql('DELETE FROM ratings WHERE id = $1', [id])).rejects.toThrow('kept as it is');
  });

  test('those in an entry count once it is final, on its day, and go if it was entered in error', async () => {
    const occurredAt = Date.now() - 4 * DAY;
    const draft = await anna.post('/entries', { caseId, type: 'daily', text: 'Visit.', occurredAt, goalRatings: [{ goalId: goal.id, value: 0 }] });
    expect(await charted()).toEqual([]);
    await change(anna, '/entries', draft, { state: 'final' });
    expect(await ben.get(`/ratings?goalId=${goal.id}`)).toMatchObject([{ value: 0, at: occurredAt, entryId: draft.id, authorId: anna.id }]);
    expect(valuesOf(await ben.get(`/entries?caseId=${caseId}&goalId=${goal.id}`), 'id')).toEqual([draft.id]);
    await anna.post('/entries', { amendsId: draft.id, type: 'daily', text: 'Wrong client.', enteredInError: true, state: 'final' });
    expect(await charted()).toEqual([]);
  });

  test("an entry can neither link nor rate another case's goal", async () => {
    const { id: goalId } = await addGoal(anna, (await org.addCase([anna])).id);
    for (const fields of [{ goalIds: [goalId] }, { goalRatings: [{ goalId, value: 5 }] }]) {
      const { error } = await anna.send('POST', '/entries', { caseId, type: 'daily', text: 'Visit.', ...fields });
      expect(Object.keys(error.fields)).toEqual(Object.keys(fields));
    }
  });

  test("the right to a rating's note holds in an entry too", async () => {
    const entry = { caseId, type: 'daily', text: 'Visit.', state: 'final', goalRatings: [{ goalId: goal.id, value: 5, note: 'Private' }] };
    const restricted = await join({ rights: { 'rating.note': 'none' } });
    expect((await restricted.send('POST', '/entries', entry)).status).toBe(403);
    await anna.post('/entries', entry);
    for (const path of [`/entries?caseId=${caseId}`, `/ratings?caseId=${caseId}`]) {
      const found = await restricted.get(path);
      expect(found).toHaveLength(1);
      expect(JSON.stringify(found)).not.toContain('Private');
    }
  });
});

describe('actions', () => {
  const plan = (fields) => anna.post('/actions', { goalId: goal.id, text: 'Call the school', ...fields });
  const holderOf = async ({ id }) => (await anna.get(`/actions/${id}`)).responsibleUserId;

  test('belong to a colleague on the case, the client or a named person, with or without a goal', async () => {
    const action = await plan({ responsibleUserId: ben.id });
    expect(action).toMatchObject({ caseId, responsible: 'staff', responsibleUserName: 'Ben Okafor' });
    const named = await change(anna, '/actions', action, { responsible: 'other', responsibleName: 'Sabine Brandt' });
    expect(named).toMatchObject({ responsibleUserId: null, responsibleName: 'Sabine Brandt' });
    expect(await change(anna, '/actions', named, { responsible: 'client' })).toMatchObject({ responsible: 'client', responsibleName: null });
    expect(await anna.post('/actions', { caseId, text: 'No phone at dinner' })).toMatchObject({ goalId: null, responsible: null });

    const otherCaseId = (await org.addCase([anna])).id;
    for (const fields of [{ responsibleUserId: org.admin.id }, { responsible: 'other' }, { goalId: null }, { caseId: otherCaseId }]) {
      await expect(plan(fields)).rejects.toThrow('answered 400');
    }
  });

  test('record who ticked them off and when, until that is undone', async () => {
    const done = await change(ben, '/actions', await plan(), { done: true });
    expect(done).toMatchObject({ doneByName: 'Ben Okafor', doneAt: expect.any(Number) });
    expect(await change(anna, '/actions', done, { done: true, text: 'Call again' })).toMatchObject({ doneBy: ben.id, doneAt: done.doneAt });
    expect(await change(anna, '/actions', await anna.get(`/actions/${done.id}`), { done: false })).toMatchObject({ doneBy: null, doneAt: null });
  });

  test('my due list spans my cases, oldest first, and keeps what I ticked off today', async () => {
    const me = await join();
    const other = await org.addCase([me], { clientName: 'Jonas Weiß' });
    const mine = (text, dueDate, where = caseId) => me.post('/actions', { caseId: where, text, dueDate, responsible: 'staff' });
    await change(me, '/actions', await mine('today', day(0)), { done: true });
    await mine('overdue', day(-3), other.id);
    await mine('later', day(2));
    await plan({ dueDate: day(-1), responsibleUserId: ben.id });
    const old = await change(me, '/actions', await mine('done long ago', day(-9)), { done: true });
    await org.server.sql('UPDATE actions SET "doneAt" = $1 WHERE id = $2', [Date.now() - 2 * DAY, old.id]);
    expect(await me.get('/actions/due')).toMatchObject([
      { text: 'overdue', clientName: 'Jonas Weiß' },
      { text: 'today', done: true },
    ]);
  });

  test('become unassigned when their owner leaves the case or is deactivated, unless they are done', async () => {
    const leaver = await join();
    const [open, toDo, ofLeaver] = [
      await plan({ responsibleUserId: ben.id }),
      await plan({ responsibleUserId: ben.id }),
      await plan({ responsibleUserId: leaver.id }),
    ];
    const done = await change(ben, '/actions', toDo, { done: true });
    await org.admin.delete(`/cases/${caseId}/members/${ben.id}`);
    await change(org.admin, '/users', await org.admin.get(`/users/${leaver.id}`), { active: false });
    expect([await holderOf(open), await holderOf(ofLeaver), await holderOf(done)]).toEqual([null, null, ben.id]);
    expect(await change(anna, '/actions', done, { done: false })).toMatchObject({ responsible: null });
  });

  test('pass to a substitute, and go back when the substitute leaves', async () => {
    const [absent, substitute] = [await join(), await org.addWorker()];
    const action = await plan({ responsibleUserId: absent.id });
    const substitution = { fromUserId: absent.id, toUserId: substitute.id, until: day(7) };
    await org.admin.post('/substitutions', { ...substitution, actions: false });
    expect(await holderOf(action)).toBe(absent.id);
    await org.admin.post('/substitutions', { ...substitution, actions: true });
    expect(await holderOf(action)).toBe(substitute.id);
    await org.admin.delete(`/cases/${caseId}/members/${substitute.id}`);
    expect(await holderOf(action)).toBe(absent.id);
  });
});

test('goals that are added at once each get a place of their own', async () => {
  const added = await Promise.all([1, 2, 3, 4].map(() => addGoal(anna, caseId)));
  expect(valuesOf(added, 'position').sort()).toEqual([2, 3, 4, 5]);
});
