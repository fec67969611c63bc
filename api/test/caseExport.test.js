import { randomUUID } from 'node:crypto';
import { apiClient } from '../src/utils/apiClient.js';
import { useOrganisation } from './support/organisation.js';
import { readPdf } from './support/pdf.js';
import { uploadForm } from './support/upload.js';

const org = useOrganisation();
const schoolField = { id: randomUUID(), kind: 'text', label: 'School' };
const moodField = { id: randomUUID(), kind: 'scale', label: 'Mood' };
const file = {};
let anna;

const at = (time) => Date.parse(time);
const write = (caseId, text, values) => anna.post('/entries', { caseId, type: 'daily', state: 'final', text, ...values });
const attach = async (caseId, name) => [(await anna.post('/files', uploadForm({ caseId, forDraft: true }, { name }))).id];

const exported = async (caseId, { query = '', body, person = anna } = {}) => {
  const { status, headers, bytes } = await person.send(body ? 'POST' : 'GET', `/cases/${caseId}/export?${query}`, body);
  expect([status, headers.get('content-type')]).toEqual([200, 'application/pdf']);
  return { ...readPdf(bytes), disposition: headers.get('content-disposition') };
};

const foundIn = ({ text }, words) => words.filter((word) => text.includes(word));

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  await org.admin.patch('/case-fields', { version: 1, fields: [schoolField] });
  const procedure = await org.admin.post('/procedures', { name: 'Intake', fields: [moodField] });
  const header = { birthDate: '2011-03-01', address: 'Lindenweg 4', phone: '030 23125100', customFields: { [schoolField.id]: 'Canal School' } };
  const { id: caseId } = await org.addCase([anna], header);
  await anna.patch(`/cases/${caseId}`, { version: 1, summary: 'Prefers texts.', warnings: ['Dog bites'] });
  await org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother', notes: 'Often late' });
  await org.admin.post('/contacts', { caseId, name: 'Ida Neighbour', role: 'Informant', confidential: true });
  const goal = await anna.post('/goals', { caseId, title: 'Go to school', indicator: 'Five days a week', targetDate: '2199-01-01' });

  const visit = await write(caseId, 'Visit in March.', {
    occurredAt: at('2026-03-31T23:30+02:00'),
    attachmentIds: await attach(caseId, 'report.pdf'),
    participants: ['Ida Neighbour', 'Tom Weber'],
  });
  await write(undefined, 'It was a Tuesday.', { amendsId: visit.id });
  await write(undefined, 'Private correction.', { amendsId: visit.id, notForClient: true, attachmentIds: await attach(caseId, 'memo.pdf') });
  const form = await write(caseId, 'Talk in April.', {
    occurredAt: at('2026-04-01T00:30+02:00'),
    type: 'technical',
    procedureId: procedure.id,
    answers: { [moodField.id]: 0 },
  });
  const marked = await write(caseId, 'The father was seen.', {
    occurredAt: at('2026-02-02T10:00Z'),
    notForClient: true,
    attachmentIds: await attach(caseId, 'court-order.pdf'),
    goalRatings: [{ goalId: goal.id, value: 2, note: 'Shaken by the news' }],
  });
  await write(undefined, 'It was his brother.', { amendsId: marked.id, goalRatings: [{ goalId: goal.id, value: 4, note: 'Relieved' }] });
  const mistake = await write(caseId, 'About another child.', { attachmentIds: await attach(caseId, 'other-child.pdf') });
  await write(undefined, 'Wrong client.', { amendsId: mistake.id, enteredInError: true });
  await write(caseId, 'Only a draft.', { state: 'draft', attachmentIds: await attach(caseId, 'unfinished.pdf') });
  await anna.post('/files', uploadForm({ caseId }, { name: 'consent.pdf' }));
  Object.assign(file, { caseId, visit, form, marked });
});

const forEveryone = ['1 Mar 2011', 'Lindenweg 4', 'Canal School', 'Sabine Brandt', 'Five days a week', 'Visit in March.', 'It was a Tuesday.'];
const alsoForEveryone = ['Tom Weber', 'Intake Mood 0 of 10', 'report.pdf', 'consent.pdf'];
const forStaff = ['Prefers texts.', 'Dog bites', 'Often late', 'Ida Neighbour', 'The father was seen.', 'court-order.pdf', 'Shaken by the news'];
const alsoForStaff = ['Private correction.', 'memo.pdf', 'It was his brother.', 'Relieved', "Not for the client's copy"];
const forNobody = ['About another child.', 'Wrong client.', 'other-child.pdf', 'Only a draft.', 'unfinished.pdf'];
const shared = [...forEveryone, ...alsoForEveryone];
const everything = [...shared, ...forStaff, ...alsoForStaff, ...forNobody];

test("the staff's copy has the whole file in order, with contents and page numbers", async () => {
  const pdf = await exported(file.caseId);
  expect(foundIn(pdf, everything)).toEqual([...shared, ...forStaff, ...alsoForStaff]);
  expect(pdf.text).toMatch(/father was seen.*Visit in March\..*Amendment · Anna Keller.*It was a Tuesday\..*Talk in April/);
  pdf.pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pdf.pages.length}`));
  for (const title of ['Contacts', 'Goals', 'Documentation', 'April 2026', 'Attachments and files']) {
    const [, number] = new RegExp(`${title} (\\d+)`).exec(pdf.pages[0]);
    expect(pdf.pages[number - 1].split('\n')).toContain(title);
  }
});

test("the client's copy leaves out what the preview says", async () => {
  expect(foundIn(await exported(file.caseId, { query: 'audience=client' }), everything)).toEqual(shared);
  expect(await anna.get(`/cases/${file.caseId}/export/left-out`)).toMatchObject({
    summary: true,
    warnings: ['Dog bites'],
    contacts: [{ name: 'Ida Neighbour' }],
    entries: [{ text: 'Private correction.', amendsId: file.visit.id }, { id: file.marked.id }],
  });
  const inMarch = await anna.get(`/cases/${file.caseId}/export/left-out?from=2026-03-01&to=2026-03-31`);
  expect(inMarch.entries).toMatchObject([{ text: 'Private correction.' }]);
});

test('the worker can leave out more', async () => {
  const withoutVisit = await exported(file.caseId, { body: { audience: 'client', leaveOutEntryIds: [file.visit.id] } });
  expect(foundIn(withoutVisit, ['Visit in March.', 'It was a Tuesday.', 'report.pdf', 'Talk in April.'])).toEqual(['Talk in April.']);
  const leaveOutParts = ['reachability', 'customFields', 'contacts', 'goals', 'files'];
  const bare = await exported(file.caseId, { body: { audience: 'client', leaveOutParts } });
  expect(foundIn(bare, everything)).toEqual(['1 Mar 2011', 'Visit in March.', 'It was a Tuesday.', 'Tom Weber', 'Intake Mood 0 of 10']);
});

test("a period includes its last day, in the organisation's zone", async () => {
  const pdf = await exported(file.caseId, { query: 'from=2026-03-01&to=2026-03-31' });
  const inPeriod = ['31 Mar 2026, 23:30', 'It was a Tuesday.', 'report.pdf'];
  expect(foundIn(pdf, [...inPeriod, 'Talk in April.', 'father was seen', 'court-order.pdf', 'consent.pdf'])).toEqual(inPeriod);
});

test('hidden fields are in no export, and marks hold where they are hidden', async () => {
  const hidden = ['case.birthDate', 'case.clientName', `case.${schoolField.id}`, `entry.${moodField.id}`, 'entry.notForClient', 'entry.authorId'];
  const rights = Object.fromEntries([...hidden, 'file.name', 'goal.*', 'contact.confidential'].map((key) => [key, 'none']));
  const person = await org.addWorker({ rights });
  await org.admin.put(`/cases/${file.caseId}/members/${person.id}`);
  const staffCopy = await exported(file.caseId, { person });
  const secrets = ['2011', 'Mila', 'Canal School', '0 of 10', "Not for the client's", 'Amendment · Anna', '.pdf', 'Go to school', 'undefined'];
  expect(foundIn(staffCopy, [...secrets, 'Visit in March.'])).toEqual(['Visit in March.']);
  expect(staffCopy.disposition).not.toContain('Mila');

  expect(foundIn(await exported(file.caseId, { person, query: 'audience=client' }), [...forStaff, ...alsoForStaff])).toEqual([]);
  expect(await person.get(`/cases/${file.caseId}/export/left-out`)).toMatchObject({ contacts: [], entries: [] });
});

test('a role that reads nothing but the name gets the name alone', async () => {
  const none = Object.fromEntries(Object.keys(org.roles.Caseworker.rights).map((key) => [key, 'none']));
  const person = await org.addWorker({ rights: { ...none, 'case.clientName': 'read' } });
  await org.admin.put(`/cases/${file.caseId}/members/${person.id}`);
  expect(foundIn(await exported(file.caseId, { person }), ['Mila Brandt', 'undefined', ...everything])).toEqual(['Mila Brandt']);
});

test('long text keeps every word and its paragraphs', async () => {
  const { id } = await org.addCase([anna]);
  const words = Array.from({ length: 1500 }, (_, index) => `word${index}`);
  const address = `https://example.org/${'x'.repeat(300)}`;
  await write(id, `First: A & B <3\n\nSecond (a\\b).\r\n${words.join(' ')} ${address}`);
  const { pages, text } = await exported(id);
  expect(pages.join('\n')).toMatch(/^First: A & B <3\nSecond \(a\\b\)\.\nword0 /m);
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(text.match(/x{2,}/g).join('')).toHaveLength(300);
});

test('names come out in any European script and in Arabic', async () => {
  const { id } = await org.addCase([anna], { clientName: 'أميرة حداد' });
  const names = ['Zofia Kołodziej', 'Şükrü Yılmaz', 'Ελένη Παππά', 'Ірина Ґудзь', 'ნინო', 'Արամ', 'Nguyễn Thị Hương'];
  await write(id, `${names.join('\n')}\n李`);
  const pdf = await exported(id);
  expect(foundIn(pdf, names)).toEqual(names);
  // Words are read back from left to right, so the first name comes last.
  expect(pdf.pages[0]).toContain(['حداد', 'أميرة'].join(' '));
  expect(pdf.text).toContain('[U+674E]');
});

test("the client's words and answer are printed", async () => {
  const { id } = await org.addCase([anna]);
  const device = await org.signIn(anna);
  const draft = await write(id, 'We packed the bag.', { state: 'draft' });
  const client = apiClient(org.server.url, (await device.post('/together', { entryId: draft.id })).token);
  const { version } = (await client.get('/together')).entry;
  const signature = [[[0.1, 0.5], [0.9, 0.6]]]; // prettier-ignore
  await client.patch('/together', { version, clientWords: 'Mondays are hard.', clientResponse: 'disagreed', signature });
  await anna.patch(`/entries/${draft.id}`, { version: (await anna.get(`/entries/${draft.id}`)).version, state: 'final' });
  expect((await exported(id)).text).toMatch(/Written together We packed the bag\..*Mondays are hard\..*Disagreed/);
});

test('each export is logged, and a wrong request is refused', async () => {
  const { id } = await org.addCase([anna]);
  const statusOf = async (query, person = anna) => (await person.send('GET', `/cases/${id}/export?${query}`)).status;
  for (const query of ['from=2026-04-02&to=2026-04-01', 'from=2026-02-30', 'audience=parent', 'audiance=client'])
    expect(await statusOf(query)).toBe(400);
  expect([await statusOf('', org.admin), await statusOf(''), await statusOf('audience=client')]).toEqual([404, 200, 200]);
  const lines = await org.server.sql(`SELECT action, "userId" FROM log WHERE "caseId" = $1 AND action LIKE 'exported%' ORDER BY id`, [id]);
  expect(lines).toEqual(['exported', 'exported for the client'].map((action) => ({ action, userId: anna.id })));
});
