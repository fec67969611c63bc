import { randomUUID } from 'node:crypto';
import { excerptOf } from '../../common/entrySearch.js';
import { matchesWords } from '../../common/text.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
let anna;
let caseId;

const write = (text, values) => anna.post('/entries', { caseId, type: 'daily', state: 'final', text, ...values });
const find = async (query, { reader = anna, where = `caseId=${caseId}` } = {}) =>
  (await reader.get(`/entries?${where}&q=${encodeURIComponent(query)}`)).map(({ text }) => text);
const highlighted = (text, query) => excerptOf(text, query).map((part) => (part.isMatch ? `[${part.text}]` : part.text));

beforeAll(async () => {
  anna = await org.addWorker();
});

beforeEach(async () => {
  caseId = (await org.addCase([anna])).id;
});

test.each([
  ['Frau Müller called.', ['Mueller', 'muller', 'MÜLL', 'cal fr', 'm'], ['ller', 'Müller school', '%', '_'], 'Müller'],
  ['Die Straße zur Schule', ['strasse', 'STRAß'], ['strassen'], 'Straße'],
  ['Встреча с Ёлкиной', ['елкин', 'ВСТР'], ['треча'], 'Ёлкиной'],
  ['زيارة مُحَمَّد اليوم', ['محمد', 'زيار'], ['حمد'], 'مُحَمَّد'],
  ['今天和母亲谈了学校的事情', ['学校', '母亲谈了学校', '事'], ['校学'], '学校'],
])('“%s” is found by word beginnings in any order, whatever the case and accents', async (text, hits, misses, marked) => {
  await write(text);
  for (const query of hits) expect([query, await find(query)]).toEqual([query, [text]]);
  for (const query of misses) expect([query, await find(query)]).toEqual([query, []]);
  expect(highlighted(text, hits[0])).toContain(`[${marked}]`);
});

test('an excerpt is the stretch around the match', () => {
  const excerpt = highlighted(`${'Before it. '.repeat(100)}The dentist\ncalled. ${'After it. '.repeat(100)}`, 'call dent').join('');
  expect(excerpt).toMatch(/^… .{30,60}The \[dentist\] \[called\]\. .{100,200} …$/);
  expect(excerptOf('Nothing here.', 'dentist')).toBeNull();
});

test('a word in an amendment finds the original, with the amendment under it', async () => {
  const { id } = await write('Review on Tuesday.');
  await Promise.all(['It is Wednesday.', 'In room four.'].map((text) => write(text, { amendsId: id })));
  const [hit, ...others] = await anna.get(`/entries?caseId=${caseId}&q=review+wednes+four`);
  expect([hit.id, hit.amendments.length, others]).toEqual([id, 2, []]);
});

test('across files it finds my cases and groups, and neither drafts nor the files of others', async () => {
  const ben = await org.addWorker();
  await write('Heron in my case');
  await write('Heron in my draft', { state: 'draft' });
  await write('Heron in my group', { caseId: undefined, groupId: (await org.addGroup([anna])).id });
  await ben.post('/entries', { caseId: (await org.addCase([ben])).id, type: 'daily', state: 'final', text: 'Heron in his case' });
  expect(await find('heron', { where: '' })).toEqual(['Heron in my group', 'Heron in my case']);
  expect(await find('heron', { where: '', reader: org.admin })).toEqual([]);
});

test('a hidden field gives no match', async () => {
  const [open, secret] = [randomUUID(), randomUUID()];
  const fields = [open, secret].map((id) => ({ id, kind: 'text', label: 'Question' }));
  const procedure = await org.admin.post('/procedures', { name: 'Intake', fields });
  await write('Alder', { type: 'technical', participants: ['Birch'], procedureId: procedure.id, answers: { [open]: 'Cedar', [secret]: 'Damson' } });

  const foundWith = async (rights) => {
    const reader = await org.addWorker({ rights });
    await org.admin.put(`/cases/${caseId}/members/${reader.id}`, {});
    const words = ['alder', 'birch', 'cedar', 'damson'];
    const hits = await Promise.all(words.map((word) => find(word, { reader })));
    return words.filter((word, index) => hits[index].length);
  };
  expect(await foundWith({ 'entry.occurredAt': 'none' })).toEqual(['alder', 'birch', 'cedar', 'damson']);
  expect(await foundWith({ 'entry.text': 'none', [`entry.${secret}`]: 'none' })).toEqual(['birch', 'cedar']);
  expect(await foundWith({ 'entry.answers': 'none', 'entry.participants': 'none', [`entry.${open}`]: 'read' })).toEqual(['alder']);
  expect(await foundWith({ 'entry.*': 'none', 'entry.answers': 'read', [`entry.${open}`]: 'read' })).toEqual(['cedar']);
});

test('page by page and with a filter, it finds exactly what reading every entry would', async () => {
  let seed = 7;
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  const word = (longest) => Array.from({ length: 1 + random(longest) }, () => 'abcdü'[random(5)]).join('');
  const words = (count, longest) => Array.from({ length: count }, () => word(longest)).join(' ');
  const written = [];
  for (let index = 0; index < 40; index += 1) {
    written.unshift(await write(words(1 + random(300), 8), { occurredAt: 1e12 + index, significant: index % 3 > 0 }));
  }

  for (let round = 0; round < 40; round += 1) {
    const query = words(1 + random(2), 6);
    const found = [];
    let cursor;
    do {
      const page = await anna.send('GET', `/entries?caseId=${caseId}&significant=true&limit=9&q=${query}${cursor ? `&cursor=${cursor}` : ''}`);
      found.push(...page.data.map(({ id }) => id));
      cursor = page.next;
    } while (cursor);
    expect([query, found]).toEqual([query, written.filter((entry) => entry.significant && matchesWords(entry.text, query)).map(({ id }) => id)]);
  }
});
