import { randomUUID } from 'node:crypto';
import { DAY } from '../../common/dates.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
let anna;
let ben;
let caseId;

const draft = (author, values) => author.post('/entries', { caseId, type: 'daily', text: 'Home visit.', ...values });
const final = (author, values) => draft(author, { state: 'final', ...values });
const amend = (author, { id }, values) => author.post('/entries', { amendsId: id, type: 'daily', state: 'final', text: 'Correction.', ...values });
const refusalOf = async (person, ...request) => {
  const { status, error } = await person.send(...request);
  return [status, error?.fields ?? error?.code];
};
const textsIn = async (reader, filters = '') => (await reader.get(`/entries?caseId=${caseId}${filters}`)).map(({ text }) => text);

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  ben = await org.addWorker({ name: 'Ben Okafor' });
});

beforeEach(async () => {
  caseId = (await org.addCase([anna, ben])).id;
});

describe('a draft', () => {
  test("is its author's alone: the team learns only whose it is and since when", async () => {
    const listener = await listenAs(org.server, ben);
    const { id, createdAt } = await draft(anna);
    await flushEvents(org, listener);

    expect(await textsIn(ben)).toEqual([]);
    expect((await ben.send('GET', `/entries/${id}`)).status).toBe(404);
    expect((await ben.send('DELETE', `/entries/${id}`)).status).toBe(404);
    expect(await ben.get(`/entries/team-drafts?caseId=${caseId}`)).toEqual([{ authorId: anna.id, authorName: 'Anna Keller', createdAt }]);
    expect(listener.named('drafts.changed', caseId)).toHaveLength(1);
    expect(JSON.stringify(listener.events)).not.toContain(id);

    await anna.patch(`/entries/${id}`, { version: 1, state: 'final' });
    await listener.waitFor('entry.changed', id);
    expect(await textsIn(ben)).toEqual(['Home visit.']);
    listener.close();
  });

  test('refuses a stale save and says what is stored', async () => {
    const { id } = await draft(anna);
    await anna.patch(`/entries/${id}`, { version: 1, text: 'From the phone.' });
    const { status, error } = await anna.send('PATCH', `/entries/${id}`, { version: 1, text: 'From the desk.' });
    expect([status, error.current.text]).toEqual([409, 'From the phone.']);
  });

  test('is not deleted at a stale version', async () => {
    const { id } = await draft(anna);
    await anna.patch(`/entries/${id}`, { version: 1, text: 'From the phone.' });
    const { status, error } = await anna.send('DELETE', `/entries/${id}?version=1`);
    expect([status, error.current.text]).toEqual([409, 'From the phone.']);
    await anna.delete(`/entries/${id}?version=2`);
    expect(await textsIn(anna)).toEqual([]);
  });

  test('is kept while its author is off the case, and returns with the access', async () => {
    const { id } = await draft(anna);
    await org.admin.delete(`/cases/${caseId}/members/${anna.id}`);
    expect((await anna.get('/entries?state=draft')).map((entry) => entry.id)).not.toContain(id);
    await org.admin.put(`/cases/${caseId}/members/${anna.id}`, {});
    expect(await anna.get('/entries?state=draft')).toContainEqual(expect.objectContaining({ id, clientName: 'Mila Brandt' }));
    await anna.delete(`/entries/${id}`);
    expect(await textsIn(anna)).toEqual([]);
  });
});

describe('a final entry', () => {
  test('is saved once however often it is sent', async () => {
    const id = randomUUID();
    await Promise.all([final(anna, { id }), final(anna, { id }), final(anna, { id })]);
    expect(await textsIn(ben)).toEqual(['Home visit.']);
  });

  test('keeps line breaks, markup and length', async () => {
    const text = `  A & B <3\n\n${'Ünïcode "quoted" \\ 100% '.repeat(220)}\r\n\nThe end.\n`;
    await final(anna, { text });
    expect(await textsIn(ben)).toEqual([text]);
  });

  test.each([
    [{ text: ' \n\uFFFC\u200B ' }, { text: 'Text is required.' }],
    [{ text: 'x'.repeat(100_001) }, { text: 'Text is over the limit of 100,000 characters.' }],
    [{ occurredAt: Date.now() + 3 * DAY }, { occurredAt: 'The date under “When” must not be in the future.' }],
    [{ enteredInError: true }, { enteredInError: 'Only an amendment can mark an entry as entered in error.' }],
    [{ authorId: randomUUID() }, { authorId: 'Author cannot be set here.' }],
  ])('is refused with a sentence that names the field (%#)', async (values, fields) => {
    expect(await refusalOf(anna, 'POST', '/entries', { caseId, type: 'daily', text: 'Visit.', state: 'final', ...values })).toEqual([400, fields]);
  });

  test('cannot be changed or deleted, not even in the database', async () => {
    const { id } = await final(anna);
    for (const change of [{ text: 'Other.' }, { state: 'draft' }, { significant: true, text: 'Other.' }]) {
      expect(await refusalOf(anna, 'PATCH', `/entries/${id}`, { version: 1, ...change })).toEqual([409, 'entry_final']);
    }
    expect(await refusalOf(anna, 'DELETE', `/entries/${id}`)).toEqual([409, 'entry_final']);
    for (const statement of [`UPDATE entries SET text = 'Other.'`, `UPDATE entries SET "clientWords" = 'Other.'`, 'DELETE FROM entries']) {
      await expect(org.server.sql(`${statement} WHERE id = $1`, [id])).rejects.toThrow('kept as it is');
    }
  });

  test('has marks that the team can change, with history', async () => {
    const { id } = await final(anna);
    expect(await ben.patch(`/entries/${id}`, { version: 1, significant: true })).toMatchObject({ significant: true, authorId: anna.id });
    expect(await anna.get(`/entries/${id}/history`)).toMatchObject([{ field: 'significant', before: false, after: true, userName: 'Ben Okafor' }]);
  });

  test('in a closed case can be amended and finished, but not begun or marked', async () => {
    const [done, begun] = [await final(anna), await draft(anna)];
    await org.server.sql(`UPDATE cases SET status = 'closed' WHERE id = $1`, [caseId]);
    await amend(ben, done);
    await anna.patch(`/entries/${begun.id}`, { version: 1, state: 'final' });
    expect(await refusalOf(anna, 'POST', '/entries', { caseId, type: 'daily', text: 'New.' })).toEqual([409, 'case_closed']);
    expect(await refusalOf(anna, 'PATCH', `/entries/${done.id}`, { version: 1, significant: true })).toEqual([409, 'case_closed']);
  });
});

describe('correcting', () => {
  test('amendments show under their original once they are final, and hide what it hides', async () => {
    const original = await final(anna);
    const first = await amend(ben, original, { text: 'First.' });
    await amend(anna, first, { text: 'Second.' });
    await amend(anna, original, { text: 'Unfinished.', state: 'draft' });
    const [shown, ...others] = await ben.get(`/entries?caseId=${caseId}&amendments=false`);
    expect(others).toEqual([]);
    expect(shown.amendments).toMatchObject([
      { text: 'First.', authorName: 'Ben Okafor', amendsId: original.id },
      { text: 'Second.', authorName: 'Anna Keller', amendsId: original.id },
    ]);

    const reader = await org.addWorker({ rights: { 'entry.text': 'none', 'entry.authorId': 'none' } });
    await org.admin.put(`/cases/${caseId}/members/${reader.id}`, {});
    const { bytes, data } = await reader.send('GET', `/entries/${original.id}`);
    expect(data.amendments).toHaveLength(2);
    expect(bytes.toString()).not.toMatch(new RegExp(`First|Home visit|Okafor|${ben.id}`));
  });

  test('an amendment cannot be put into another file', async () => {
    const { id } = await final(anna);
    const other = await org.addCase([anna]);
    expect((await anna.send('POST', '/entries', { amendsId: id, caseId: other.id, type: 'daily', text: 'Here.' })).status).toBe(400);
  });

  test('only the author marks an entry as entered in error, with a reason and for good', async () => {
    const original = await final(anna, { text: 'About the quarrel.' });
    await amend(ben, original, { text: 'The quarrel was on Monday.' });
    const marking = { amendsId: original.id, type: 'daily', state: 'final', enteredInError: true };
    expect((await ben.send('POST', '/entries', { ...marking, text: 'Wrong client.' })).status).toBe(403);
    expect(await refusalOf(anna, 'POST', '/entries', marking)).toEqual([400, { text: 'A reason is required.' }]);

    await anna.post('/entries', { ...marking, text: 'Wrong client.' });
    const kept = await ben.get(`/entries/${original.id}`);
    expect(kept).toMatchObject({ text: 'About the quarrel.', enteredInError: true });
    expect(kept.amendments.at(-1).text).toBe('Wrong client.');
    expect(await textsIn(ben, '&q=quarrel')).toEqual([]);
    expect(await textsIn(ben, '&enteredInError=false')).toEqual([]);
    expect((await ben.get(`/cases/${caseId}`)).lastEntryAt).toBeNull();
    expect(await refusalOf(ben, 'POST', '/entries', { amendsId: original.id, type: 'daily', text: 'More.' })).toEqual([409, 'entered_in_error']);
    await expect(org.server.sql('UPDATE entries SET "enteredInError" = false WHERE id = $1', [original.id])).rejects.toThrow('kept as it is');
  });
});

describe('reading', () => {
  test('the file is ordered by when things happened, and filters narrow it', async () => {
    const monday = Date.now() - 4 * DAY;
    await final(anna, { text: 'Friday', clientParticipated: true });
    await final(ben, { text: 'Monday', occurredAt: monday, type: 'handover' });
    await final(anna, { text: 'Tuesday', occurredAt: monday + DAY, significant: true });

    expect(await textsIn(ben)).toEqual(['Friday', 'Tuesday', 'Monday']);
    expect(await textsIn(ben, '&type=handover')).toEqual(['Monday']);
    expect(await textsIn(ben, `&authorId=${anna.id}`)).toEqual(['Friday', 'Tuesday']);
    expect(await textsIn(ben, '&significant=true')).toEqual(['Tuesday']);
    expect(await textsIn(ben, '&clientParticipated=true')).toEqual(['Friday']);
    expect(await textsIn(ben, `&from=${monday}&to=${monday + DAY}`)).toEqual(['Monday']);
    expect((await ben.get(`/entries/authors?caseId=${caseId}`)).map(({ name }) => name)).toEqual(['Anna Keller', 'Ben Okafor']);
  });

  test('a filter on a hidden field is refused', async () => {
    const reader = await org.addWorker({ rights: { 'entry.significant': 'none', 'entry.occurredAt': 'none' } });
    for (const filter of ['significant=true', 'q=visit&significant=true', 'from=0', 'q=visit&to=0']) {
      expect((await reader.send('GET', `/entries?${filter}`)).status).toBe(403);
    }
  });

  test('what colleagues finalised or amended since the last look is new, wherever it is filed', async () => {
    const old = await final(anna, { text: 'Old' });
    await ben.post('/entries/seen', { caseId });
    await final(anna, { text: 'Late', occurredAt: Date.now() - 30 * DAY });
    await amend(anna, old);
    await amend(anna, old);
    await final(ben, { text: 'My own' });
    await draft(anna);

    expect((await ben.get(`/cases/${caseId}`)).newEntryCount).toBe(2);
    const { since, count } = await ben.post('/entries/seen', { caseId });
    expect(count).toBe(2);
    expect(await textsIn(ben, `&newSince=${since}`)).toEqual(['Old', 'Late']);
    expect((await ben.get(`/cases/${caseId}`)).newEntryCount).toBe(0);
  });

  test('someone assigned later sees the whole history, none of it as new', async () => {
    await final(anna);
    const substitute = await org.addWorker();
    await org.admin.put(`/cases/${caseId}/members/${substitute.id}`, {});
    expect(await textsIn(substitute)).toEqual(['Home visit.']);
    expect((await substitute.get(`/cases/${caseId}`)).newEntryCount).toBe(0);
  });
});

describe('group documentation', () => {
  let groupId;
  let annasOwn;
  const evening = (values) => ({ groupId, type: 'daily', text: 'We cooked.', ...values });
  const notes = () => [
    { caseId, text: 'Mila laid the table.' },
    { caseId: annasOwn, text: 'Jonas stayed upstairs.' },
  ];

  beforeEach(async () => {
    annasOwn = (await org.addCase([anna], { clientName: 'Jonas Weiß' })).id;
    groupId = (await org.addGroup([anna, ben], [{ id: caseId }, { id: annasOwn }])).id;
  });

  test("each note goes into its case's file only", async () => {
    const { id, occurredAt } = await anna.post('/entries', evening({ caseNotes: notes() }));
    await anna.patch(`/entries/${id}`, { version: 1, state: 'final' });
    expect(await ben.get(`/entries?caseId=${caseId}`)).toMatchObject([{ text: 'Mila laid the table.', state: 'final', occurredAt }]);
    expect(await anna.get(`/entries?caseId=${annasOwn}`)).toMatchObject([{ text: 'Jonas stayed upstairs.' }]);
    expect(await org.server.sql('SELECT text, "caseNotes" FROM entries WHERE "groupId" = $1', [groupId])).toEqual([
      { text: 'We cooked.', caseNotes: [] },
    ]);
    expect(await ben.get('/entries?q=upstairs')).toEqual([]);
  });

  test("notes of a group entry that is not for the client's copy are not for it either", async () => {
    await anna.post('/entries', evening({ caseNotes: notes(), state: 'final', notForClient: true }));
    expect(await ben.get(`/entries?caseId=${caseId}`)).toMatchObject([{ text: 'Mila laid the table.', notForClient: true }]);
  });

  test("a note for someone else's case is refused, and nothing is stored", async () => {
    expect((await ben.send('POST', '/entries', evening({ caseNotes: notes(), state: 'final' }))).status).toBe(400);
    expect([...(await textsIn(ben)), ...(await ben.get(`/entries?groupId=${groupId}`))]).toEqual([]);
  });

  test('a note for a case that its author has left is hidden, and returns with the access', async () => {
    const { id } = await anna.post('/entries', evening({ caseNotes: notes() }));
    await org.admin.delete(`/cases/${annasOwn}/members/${anna.id}`);
    const { caseNotes } = await anna.get(`/entries/${id}`);
    expect(caseNotes).toEqual(notes().slice(0, 1));
    await anna.patch(`/entries/${id}`, { version: 1, caseNotes, state: 'final' });
    await org.admin.put(`/cases/${annasOwn}/members/${anna.id}`, {});
    expect(await anna.get(`/entries?caseId=${annasOwn}`)).toMatchObject([{ text: 'Jonas stayed upstairs.', state: 'draft' }]);
  });
});

describe('a create', () => {
  test('that is sent twice at once is answered twice with the one record, also where a rule allows only one', async () => {
    const { id: amendsId } = await anna.post('/entries', { caseId, type: 'daily', text: 'Wrong client.', state: 'final' });
    const amendment = { id: randomUUID(), amendsId, type: 'daily', text: 'Meant for Jonas.', enteredInError: true, state: 'final' };
    const answers = await Promise.all([anna.post('/entries', amendment), anna.post('/entries', amendment)]);
    expect(answers.map(({ id }) => id)).toEqual([amendment.id, amendment.id]);
  });

  test('may name its own author, but no other', async () => {
    const entry = { caseId, type: 'daily', text: 'Home visit.' };
    expect(await anna.post('/entries', { ...entry, authorId: anna.id })).toMatchObject({ authorId: anna.id });
    expect((await anna.send('POST', '/entries', { ...entry, authorId: ben.id })).error.fields).toEqual({ authorId: 'Author cannot be set here.' });
  });
});
