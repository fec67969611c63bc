import { addGoal } from './support/goals.js';
import { useOrganisation } from './support/organisation.js';
import { readPdf } from './support/pdf.js';
import { writeTogether } from './support/together.js';

const org = useOrganisation();
let anna;
let caseId;
let goal;

/** Moves the clock, which ends the sign-ins. */
const travelTo = async (time) => {
  await org.server.setClock(Date.parse(time));
  org.admin = await org.signIn(org.admin);
  anna = await org.signIn(anna);
};

const write = (text, fields) => anna.post('/entries', { caseId, type: 'daily', text, goalIds: [goal.id], state: 'final', ...fields });
const rate = (value, time, fields) => anna.post('/ratings', { goalId: goal.id, value, at: Date.parse(time), ...fields });
const file = (fields) => anna.post('/reviews', { caseId, state: 'final', ...fields });
const mark = async ({ id }, marks) => anna.patch(`/entries/${id}`, { version: (await anna.get(`/entries/${id}`)).version, ...marks });
const textAt = async (path, reader = anna) => readPdf((await reader.send('GET', path)).bytes).text;
const textOf = (review, reader) => textAt(`/reviews/${review.id}/pdf`, reader);

const join = async (rights) => {
  const role = await org.admin.post('/roles', { name: JSON.stringify(rights), rights: { ...org.roles.Caseworker.rights, ...rights } });
  const reader = await org.admin.get(`/users/${org.reader.id}`);
  await org.admin.patch(`/users/${reader.id}`, { version: reader.version, roleIds: [role.id] });
  await org.admin.put(`/cases/${caseId}/members/${reader.id}`);
  return org.signIn(reader);
};

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  org.reader = await org.addWorker();
});

beforeEach(async () => {
  await travelTo('2031-01-02T10:00+01:00');
  caseId = (await org.admin.post('/cases', { clientName: 'Mila Brandt', birthDate: '2011-03-01', memberUserIds: [anna.id] })).id;
  goal = await addGoal(anna, caseId, { clientWording: 'Turn up when I said I would' });
});

test('a report runs from the last review that took place, not from the one that is planned', async () => {
  await travelTo('2031-01-15T10:00+01:00');
  expect(await file({ nextReviewDate: '2031-07-15' })).toMatchObject({ periodFrom: '2031-01-02', periodTo: '2031-01-15' });
  await travelTo('2031-03-10T10:00+01:00');
  const entry = await write('A visit in March.');
  await anna.post('/reviews', { caseId });

  await travelTo('2031-07-01T00:30+02:00');
  expect(await anna.get(`/cases/${caseId}/review-period`)).toEqual({ periodFrom: '2031-01-15', periodTo: '2031-07-01' });
  expect(await textOf(await file({ entryIds: [entry.id] }))).toContain('A visit in March.');
});

test("it holds each goal's wording, ratings, actions and picked entries, then both views", async () => {
  const action = await anna.post('/actions', { goalId: goal.id, text: 'Buy a diary', responsible: 'client' });
  await anna.post('/actions', { goalId: goal.id, text: 'Set reminders', dueDate: '2031-03-01' });
  await anna.post('/actions', { caseId, text: 'No phone at dinner' });
  await anna.patch(`/actions/${action.id}`, { version: 1, done: true });
  await travelTo('2031-04-02T10:00+02:00');
  await rate(0, '2031-01-02T00:30+01:00');
  await rate(6, '2031-03-31T23:30+02:00');
  await rate(9, '2031-04-01T00:30+02:00');
  await rate(4, '2031-02-01T12:00+01:00', { perspective: 'client' });
  const lastDay = await write('Late on the last day.', { occurredAt: Date.parse('2031-03-31T17:00+02:00') });
  const tooLate = await write('After the period.');
  await write('Not picked.', { occurredAt: Date.parse('2031-03-01') });
  await anna.post('/entries', { amendsId: lastDay.id, type: 'daily', text: 'It was a phone call.', state: 'final' });

  const review = await file({ periodTo: '2031-03-31', entryIds: [lastDay.id, tooLate.id], assessment: 'A & B <3', clientView: 'It is going okay.' });
  const text = await textOf(review);
  const inOrder = [
    'Mila Brandt · 2 Jan 2031 to 31 Mar 2031',
    '1 Mar 2011',
    'Keep appointments',
    'Turn up when I said I would',
    'Four in a row are kept.',
    'Staff 0 on 2 Jan 2031 6 on 31 Mar 2031 +6',
    'Client 4 on 1 Feb 2031',
    'Open actions',
    'Set reminders Unassigned 1 Mar 2031',
    'Actions done',
    'Buy a diary Client 2 Jan 2031 · Anna Keller',
    'Late on the last day.',
    'It was a phone call.',
    'No phone at dinner',
    'A & B <3',
    'It is going okay.',
  ];
  expect(text).toMatch(new RegExp(inOrder.map((part) => part.replace(/[+.]/g, '\\$&')).join('.*')));
  expect(text).not.toMatch(/After the period|Not picked|Not enough ratings/);
});

test("it never holds an entry that is not for the client's copy, whenever that was marked", async () => {
  const [before, meanwhile, afterwards] = [
    await write('Marked before.', { notForClient: true }),
    await write('Marked meanwhile.'),
    await write('Marked afterwards.'),
  ];
  const foreign = await anna.post('/entries', {
    caseId: (await org.admin.post('/cases', { clientName: 'Jonas', memberUserIds: [anna.id] })).id,
    type: 'daily',
    text: 'Jonas.',
    state: 'final',
  });
  for (const { id } of [before, foreign, await write('A draft.', { state: 'draft' })]) {
    expect((await anna.send('POST', '/reviews', { caseId, entryIds: [id] })).status).toBe(400);
  }

  const draft = await anna.post('/reviews', { caseId, entryIds: [meanwhile.id, afterwards.id] });
  await mark(meanwhile, { notForClient: true });
  const review = await anna.patch(`/reviews/${draft.id}`, { version: 1, state: 'final' });
  expect(review.entryIds).toEqual([afterwards.id]);
  expect((await textOf(review)).match(/Marked \w+/g)).toEqual(['Marked afterwards']);

  await mark(afterwards, { notForClient: true });
  const text = await textOf(review);
  expect(text).not.toContain('Marked afterwards');
  expect(text).toContain('Withheld: 1 entry');
});

test('what came with an entry that is entered in error is withheld with it, and leaves the open agreements', async () => {
  const visit = await writeTogether(org, anna, caseId, { clientRatings: [{ goalId: goal.id, value: 7 }], agreements: [{ text: 'See the doctor' }] });
  const review = await file();
  const fromTheVisit = /7 on 2 Jan 2031|See the doctor/g;
  expect(new Set((await textOf(review)).match(fromTheVisit)).size).toBe(2);

  await anna.post('/entries', { amendsId: visit.id, type: 'daily', text: 'Wrong client.', state: 'final', enteredInError: true });
  const text = await textOf(review);
  expect(text).not.toMatch(fromTheVisit);
  expect(text).toContain('Withheld: 1 entry, 1 rating, 1 agreement.');
  expect(await anna.get(`/actions?caseId=${caseId}`)).toEqual([]);
});

test('a confidential contact is not named as present', async () => {
  await org.admin.post('/contacts', { caseId, name: 'Ida Müller', role: 'Neighbour', confidential: true });
  const entry = await write('A talk.', { participants: ['Mueller, Ida', 'Tom Weber'] });
  expect(await textOf(await file({ entryIds: [entry.id] }))).toMatch(/A talk\. Present: Tom Weber(?!.*Ida)/);
});

test('a finished report stays as it was while the case moves on', async () => {
  const rating = await rate(3, '2031-01-01');
  const entry = await write('As it was.');
  const review = await file({ entryIds: [entry.id], assessment: 'Steady.' });
  const withoutPrintTime = async () => (await textOf(review)).replace(/Printed [^:]+:\d\d/g, '');
  const filed = await withoutPrintTime();
  expect(filed).toContain('3 on 1 Jan 2031');

  await anna.patch(`/goals/${goal.id}`, { version: 1, title: 'Reworded' });
  await anna.post(`/ratings/${rating.id}/withdraw`);
  await anna.post('/actions', { goalId: goal.id, text: 'Added later' });
  await anna.post('/entries', { amendsId: entry.id, type: 'daily', text: 'Amended later.', state: 'final' });
  await mark(entry, { significant: true, goalIds: [] });
  expect(await withoutPrintTime()).toBe(filed);

  expect((await anna.send('PATCH', `/reviews/${review.id}`, { version: review.version, assessment: 'Other.' })).error.code).toBe('review_final');
  expect((await anna.send('DELETE', `/reviews/${review.id}`)).error.code).toBe('review_final');
  await expect(org.server.sql(`UPDATE reviews SET assessment = '' WHERE id = $1`, [review.id])).rejects.toThrow('kept as it is');
});

test("each reader gets it with their own rights, and a draft is its author's alone", async () => {
  await rate(3, '2031-01-01');
  const review = await file({ entryIds: [(await write('The visit.')).id], assessment: 'Steady.', clientView: 'Okay.' });
  const draft = await anna.post('/reviews', { caseId });
  const reader = await join({
    'case.birthDate': 'none',
    'goal.indicator': 'none',
    'rating.value': 'none',
    'entry.text': 'none',
    'review.assessment': 'none',
  });

  const hidden = /1 Mar 2011|Four in a row|3 on 1 Jan|The visit|Steady/g;
  expect(new Set((await textOf(review)).match(hidden)).size).toBe(5);
  const text = await textOf(review, reader);
  expect(text).toMatch(/Keep appointments.*Okay\./);
  expect(text).not.toMatch(hidden);
  expect(await reader.get(`/reviews?caseId=${caseId}`)).toMatchObject([{ id: review.id }]);
  expect((await reader.send('GET', `/reviews/${draft.id}/pdf`)).status).toBe(404);
});

test('finishing sets the next review, which is announced two weeks ahead until it has taken place', async () => {
  const isAnnounced = async () => (await anna.get('/reviews/due')).some(({ id }) => id === caseId);
  await file({ nextReviewDate: '2031-07-15' });
  await file();
  expect((await anna.get(`/cases/${caseId}`)).nextReviewDate).toBe('2031-07-15');
  await travelTo('2031-06-30T23:00+02:00');
  expect(await isAnnounced()).toBe(false);
  await travelTo('2031-07-01T00:30+02:00');
  expect(await isAnnounced()).toBe(true);
  await file();
  expect(await isAnnounced()).toBe(false);
});

test.each([
  [{ periodTo: '2031-01-03' }, 'The period must not end in the future.'],
  [{ periodFrom: '2031-01-02', periodTo: '2031-01-01' }, 'The period must not begin after it ends.'],
  [{ nextReviewDate: '2031-01-02' }, 'The next review must be after today.'],
])('%j is refused', (fields, message) => expect(file(fields)).rejects.toThrow(`400: ${message}`));

test("the case's PDF holds the goals, and the client's copy no rating from an entry that it leaves out", async () => {
  await rate(0, '2031-01-01', { note: 'A start.' });
  const ratedWith = (note) => [{ goalId: goal.id, value: 2, note }];
  const { id: amendsId } = await write('Among ourselves.', { notForClient: true, goalRatings: ratedWith('A worry.') });
  await anna.post('/entries', { amendsId, type: 'daily', text: 'More.', state: 'final', goalRatings: ratedWith('Another worry.') });
  expect(await textAt(`/cases/${caseId}/export`)).toMatch(/Keep appointments.*0 · rated by Anna Keller A start\..*Another worry\./);
  const copy = await textAt(`/cases/${caseId}/export?audience=client`);
  expect(copy).toContain('A start.');
  expect(copy).not.toContain('worry');
});
