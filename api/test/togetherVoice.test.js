import sharp from 'sharp';
import { useOrganisation } from './support/organisation.js';
import { readPdf } from './support/pdf.js';
import { SECRET } from './support/routeTable.js';
import { addDraft, changeEntry, handOver, SIGNATURE } from './support/together.js';

const org = useOrganisation();
let anna;
let caseId;
let goalId;
let entryId;
let device;

const answer = { clientResponse: 'disagreed', clientComment: 'It was three days.', signature: SIGNATURE };
const noAnswer = { clientResponse: null, clientComment: null, signature: null, answeredAt: null };
const wholeVisit = () => ({
  clientWords: 'Mondays are the hard ones.\nA & B <3',
  statements: [{ name: 'Petra Brandt', text: 'Mornings are calmer.' }],
  clientRatings: [{ goalId, value: 0, note: 'I overslept.' }],
  agreements: [
    { text: 'Charge the phone in the kitchen', goalId, responsible: 'client', dueDate: '2031-03-01' },
    { text: 'Ring the school', responsible: 'staff' },
  ],
  ...answer,
});
const stored = () => anna.get(`/entries/${entryId}`);
const finalise = () => changeEntry(anna, entryId, { state: 'final' });
const pdfAt = async (address, reader = anna) => readPdf((await reader.send('GET', address)).bytes);
const addColleague = async (rights) => {
  const colleague = await org.addWorker({ rights });
  await org.admin.put(`/cases/${caseId}/members/${colleague.id}`, {});
  return colleague;
};

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
});
beforeEach(async () => {
  caseId = (await org.addCase([anna])).id;
  const goal = { caseId, title: 'School', clientWording: 'I want to be at school', indicator: SECRET, targetDate: '2199-01-01' };
  goalId = (await anna.post('/goals', goal)).id;
  entryId = (await addDraft(anna, caseId)).id;
  device = await handOver(org, anna, { entryId });
});

test("staff cannot write or alter the client's voice", async () => {
  await device.write(wholeVisit());
  const before = await stored();
  for (const [key, value] of Object.entries({ ...wholeVisit(), earlierAnswers: [], answeredAt: 1, writtenTogether: true })) {
    await expect(addDraft(anna, caseId, { [key]: value })).rejects.toThrow('400');
    await expect(changeEntry(anna, entryId, { [key]: value })).rejects.toThrow('400');
  }
  await expect(changeEntry(anna, entryId, { writtenTogether: false })).rejects.toThrow('400');
  expect((await anna.send('PATCH', '/together', { version: before.version, clientResponse: 'agreed' })).status).toBe(403);
  expect(await changeEntry(anna, entryId, { clientParticipated: false })).toEqual(before);

  await finalise();
  const [rating] = await anna.get(`/ratings?goalId=${goalId}`);
  expect((await anna.send('POST', `/ratings/${rating.id}/withdraw`)).status).toBe(403);
});

test.each([
  ['an empty pad', { signature: [] }],
  ['a dot', { signature: [[[0.5, 0.5]]] }],
  ['a point off the pad', { signature: [[...SIGNATURE[0], [2, 0]]] }],
  ['an unknown answer', { clientResponse: 'maybe' }],
  ['a statement without a name', { statements: [{ name: ' ', text: 'Hello' }] }],
  ['an agreement of invisible text', { agreements: [{ text: ' \uFFFC' }] }],
  ['words over the limit', { clientWords: 'a'.repeat(5001) }],
])('%s is refused', (name, changes) => expect(device.write(changes)).rejects.toThrow('400'));

describe('an answer', () => {
  test.each([
    ['the worker changes the text', () => changeEntry(anna, entryId, { text: 'Mila missed school.' })],
    ['the worker changes the text while making it final', () => changeEntry(anna, entryId, { text: 'Mila missed school.', state: 'final' })],
    ['the text is changed together', () => device.write({ text: 'Mila missed school.' })],
    ['the own words change', () => device.write({ clientWords: 'Tuesdays too.' })],
    ['a statement is removed', () => device.write({ statements: [] })],
    ['a rating changes', () => device.write({ clientRatings: [{ goalId, value: 1 }] })],
    ['an agreement changes', () => device.write({ agreements: [{ text: 'No phone' }] })],
  ])('stops counting when %s, and stays with what it answered', async (name, change) => {
    await device.write(wholeVisit());
    await change();
    expect(await stored()).toMatchObject({ ...noAnswer, earlierAnswers: [{ ...wholeVisit(), text: 'Mila went to school.' }] });
    expect((await anna.send('GET', `/entries/${entryId}/signature`)).status).toBe(404);
  });

  test('goes on counting when nothing that was read back changes', async () => {
    const { entry } = await device.write(wholeVisit());
    await device.write(wholeVisit());
    await changeEntry(anna, entryId, { type: 'technical', text: 'Mila went to school.\n' });
    expect(await finalise()).toMatchObject({ ...answer, answeredAt: entry.answeredAt, earlierAnswers: null });
  });

  test('that is replaced or taken back is kept, and its signature does not pass to the next', async () => {
    await device.write(answer);
    expect((await device.write({ clientResponse: 'agreed' })).entry).toMatchObject({ clientComment: null, signature: null });
    await device.write({ clientResponse: null });
    expect((await stored()).earlierAnswers).toMatchObject([answer, { clientResponse: 'agreed', signature: null }]);
  });

  test('that autosave sends piece by piece is one answer, but a later visit cannot reword it unseen', async () => {
    await device.write({ clientResponse: 'disagreed', clientComment: 'It wsa' });
    await device.write({ clientComment: answer.clientComment, signature: SIGNATURE.slice(0, 1) });
    await device.write({ signature: SIGNATURE });
    expect(await stored()).toMatchObject({ ...answer, earlierAnswers: null });

    await (await handOver(org, anna, { entryId })).write({ clientComment: 'It was fine.' });
    expect((await stored()).earlierAnswers).toMatchObject([answer]);
  });

  test('has its signature drawn as an image', async () => {
    await device.write(answer);
    const { data, info } = await sharp((await anna.send('GET', `/entries/${entryId}/signature`)).bytes)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const shadeAt = (x, y) => data[Math.round(y * info.height) * info.width + Math.round(x * info.width)];
    expect(shadeAt(0.6, 0.55)).toBeLessThan(60);
    expect(shadeAt(0.6, 0.2)).toBe(255);
  });

  test('makes the deletion of its draft a line in the log', async () => {
    await device.write(answer);
    await changeEntry(anna, entryId, { text: 'Changed.' });
    await anna.delete(`/entries/${entryId}`);
    expect(await anna.get(`/cases/${caseId}/log`)).toContainEqual(
      expect.objectContaining({ action: 'deleted a draft that the client had answered' })
    );
  });
});

describe('finalising', () => {
  const ratings = () => anna.get(`/ratings?goalId=${goalId}`);
  const actions = () => anna.get(`/actions?caseId=${caseId}`);

  test('stores the ratings and agreements once, and the next visit ticks them off', async () => {
    const { entry } = await device.write(wholeVisit());
    expect([await ratings(), await actions()]).toEqual([[], []]);

    const tries = await Promise.all([1, 2, 3].map(() => anna.send('PATCH', `/entries/${entryId}`, { version: entry.version, state: 'final' })));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await ratings()).toMatchObject([{ value: 0, note: 'I overslept.', perspective: 'client', enteredByClient: true, entryId }]);
    const agreed = await actions();
    const charging = agreed.find((action) => action.goalId === goalId);
    expect(agreed).toHaveLength(2);
    expect(charging).toMatchObject({ ...wholeVisit().agreements[0], agreedTogether: true, done: false });
    expect(agreed).toContainEqual(expect.objectContaining({ text: 'Ring the school', responsibleUserId: anna.id }));

    const next = await addDraft(anna, caseId, { text: '' });
    const visit = await (await handOver(org, anna, { entryId: next.id })).write({ doneActionIds: [charging.id] });
    expect(visit).toMatchObject({ goals: [{ ratings: [{ value: 0 }] }], actions: { length: 2 } });
    await changeEntry(anna, next.id, { state: 'final' });
    expect((await actions()).filter(({ done }) => done)).toMatchObject([{ id: charging.id }]);
  });

  test('stores nothing if its last part fails', async () => {
    await device.write(wholeVisit());
    await org.server.sql(`ALTER TABLE actions ADD CONSTRAINT fails CHECK (text <> 'Ring the school') NOT VALID`);
    await expect(finalise()).rejects.toThrow('500');
    await org.server.sql('ALTER TABLE actions DROP CONSTRAINT fails');
    expect([(await stored()).state, await ratings(), await actions()]).toEqual(['draft', [], []]);
  });
});

describe('field rights', () => {
  test('hide the same things inside an entry, its earlier answers and its copy', async () => {
    await device.write(wholeVisit());
    await device.write({ clientResponse: 'partly' });
    await finalise();
    const hidden = ['entry.clientWords', 'entry.signature', 'rating.note', 'goal.clientWording', 'action.text', 'case.clientName'];
    const colleague = await addColleague(Object.fromEntries(hidden.map((right) => [right, 'none'])));

    const { data, bytes } = await colleague.send('GET', `/entries/${entryId}`);
    expect(data).toMatchObject({ clientRatings: [{ value: 0 }], earlierAnswers: [{ clientResponse: 'disagreed' }] });
    for (const text of [bytes.toString(), (await pdfAt(`/entries/${entryId}/client-copy`, colleague)).text]) {
      expect(text).toContain('Mornings are calmer.');
      expect(text).not.toMatch(/Mondays|signature|overslept|I want to be|kitchen|For Mila|displayName/);
    }
  });

  test("keep the client from writing what the worker's role may not", async () => {
    const colleague = await addColleague({ 'rating.*': 'read' });
    const limited = await handOver(org, colleague, { entryId: (await addDraft(colleague, caseId)).id });
    expect((await limited.get('/together')).writable).not.toContain('clientRatings');
    await expect(limited.write({ clientRatings: [{ goalId, value: 5 }] })).rejects.toThrow('403');
  });
});

describe('on paper', () => {
  const everything = [
    'Mondays are the hard ones.',
    'A & B <3',
    'Petra Brandt said',
    'I want to be at school: 0 out of 10',
    'By 1 Mar 2031',
    'It was three days.',
  ];

  test("the client's copy fits a long visit on one page, in plain words, with its amendments", async () => {
    await device.write({ ...wholeVisit(), text: 'Mila went to school on four of five days. '.repeat(25) });
    expect((await anna.send('GET', `/entries/${entryId}/client-copy`)).status).toBe(409);
    await finalise();
    await anna.post('/entries', { amendsId: entryId, type: 'daily', text: 'The school confirms three.', state: 'final' });
    await anna.post('/entries', { amendsId: entryId, type: 'daily', text: SECRET, state: 'final', notForClient: true });

    const { text, pages } = await pdfAt(`/entries/${entryId}/client-copy`);
    for (const words of [...everything, 'You said', 'No, I see it differently', 'The school confirms three.']) expect(text).toContain(words);
    expect(text).not.toContain(SECRET);
    expect(pages).toHaveLength(1);
  });

  test("a visit too long for the page is shortened and says so, and the client's words give way last", async () => {
    await device.write({ ...wholeVisit(), text: 'Mila went to school on four of five days.\n'.repeat(400) });
    await finalise();
    const { text, pages } = await pdfAt(`/entries/${entryId}/client-copy`);
    for (const words of [...everything, 'it is shortened. Ask Anna for all of it.']) expect(text).toContain(words);
    expect(pages).toHaveLength(1);
  });

  test('the copy is one page even with every part at its limit', async () => {
    const [long, name] = [5000, 200].map((length) => 'WWWWWWWWWWWWWWWWWWWWWWWW '.repeat(200).slice(0, length));
    const fifty = (item) => Array(50).fill(item);
    const visit = await handOver(org, anna, { entryId, displayName: name });
    await visit.write({
      ...answer,
      text: long.repeat(20),
      clientWords: long,
      clientComment: long,
      clientRatings: [{ goalId, value: 10, note: long }],
      statements: fifty({ name, text: long }),
      agreements: fifty({ text: long, responsible: 'other', responsibleName: name, dueDate: '2031-03-01' }),
    });
    await finalise();
    for (let count = 0; count < 3; count += 1) await anna.post('/entries', { amendsId: entryId, type: 'daily', text: long, state: 'final' });
    const { text, pages } = await pdfAt(`/entries/${entryId}/client-copy`);
    expect(text).toContain('No, I see it differently');
    expect(pages).toHaveLength(1);
  });

  test('a review report leaves out a visit that is not for the client, or that the reader may not know of', async () => {
    await device.write(wholeVisit());
    await finalise();
    const filed = await anna.post('/reviews', { caseId, state: 'final' });
    expect(filed.entryIds).toEqual([]);
    expect((await pdfAt(`/reviews/${filed.id}/pdf`)).text).toContain('Mondays are the hard ones.');
    expect((await pdfAt(`/reviews/${filed.id}/pdf`, await addColleague({ 'entry.clientParticipated': 'none' }))).text).not.toMatch(
      /Mondays|Withheld/
    );

    await changeEntry(anna, entryId, { notForClient: true });
    expect((await pdfAt(`/reviews/${(await anna.post('/reviews', { caseId })).id}/pdf`)).text).not.toContain('Mondays');
  });

  test('an entry that is not for the client has no copy', async () => {
    await device.write(answer);
    await changeEntry(anna, entryId, { state: 'final', notForClient: true });
    expect((await anna.send('GET', `/entries/${entryId}/client-copy`)).status).toBe(409);
  });

  test("the case's PDF and the review report hold all of it, and the earlier answer", async () => {
    await device.write(wholeVisit());
    await device.write({ clientResponse: 'partly' });
    expect((await finalise()).goalIds).toEqual([goalId]);
    const review = await anna.post('/reviews', { caseId });

    for (const address of [`/cases/${caseId}/export`, `/reviews/${review.id}/pdf`]) {
      const { text } = await pdfAt(address);
      for (const words of [...everything, 'Mila said', 'Partly agreed', 'Earlier answer', 'Disagreed']) expect(text).toContain(words);
    }
  });
});
