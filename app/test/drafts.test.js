import { firstValuesOf, openDraft } from '../src/queries/openDraft';
import { openReviewDraft } from '../src/queries/openReviewDraft';
import { dropEmptyDraft, finaliseAsShown } from '../src/queries/together';
import { api, failureOf } from '../src/services/api';
import { beginStay } from '../src/services/session';
import { keepBothTexts } from '../src/utils/mergeDraft';
import { useOrganisation } from '../../api/test/support/organisation.js';
import { handOver, SIGNATURE } from '../../api/test/support/together.js';

const org = useOrganisation();
let anna;
let caseId;

const stored = async () => (await anna.get(`/entries?caseId=${caseId}`)).map(({ state, text }) => `${state}: ${text}`).sort();
const open = (start) => {
  let values = firstValuesOf(start);
  const change = (changes) => (values = { ...values, ...changes });
  return { ...openDraft(start, { read: () => values, adopt: change }), change };
};
const startDraft = (text) => {
  const draft = open({ caseId, type: 'daily', occurredAt: Date.now() });
  draft.change({ text });
  return draft;
};
const onTwoDevices = async (text) => {
  const phone = startDraft(text);
  return [phone, open(await phone.save())];
};

/** The next call reaches the server, but its answer does not come back. */
const loseAnswerOf = (method) => {
  const send = api[method];
  jest.spyOn(api, method).mockImplementationOnce(async (...request) => {
    await send(...request);
    api[method].mockRestore();
    throw failureOf();
  });
};

beforeAll(async () => {
  process.env.SERVER_URL = org.server.url;
  anna = await org.addWorker();
});

beforeEach(async () => {
  caseId = (await org.addCase([anna])).id;
  beginStay(await org.stranger.post('/auth/sign-in', { email: anna.email, password: anna.password }));
});

test.each([
  ['Visit.', 'Visit. Mine.', 'Visit. Theirs.', 'Visit. Theirs.\n\nMine.'],
  ['One.\nTwo.', 'One.\nMine.', 'One.\nTheirs.', 'One.\nTheirs.\n\nMine.'],
  ['Visit.', '', 'Visit. Theirs.', 'Visit. Theirs.'],
])('two edits of %j keep both texts', (base, mine, theirs, merged) => {
  expect(keepBothTexts(base, mine, theirs)).toBe(merged);
});

test('an untouched entry that opened with a participant makes no draft', async () => {
  await open({ caseId, type: 'daily', participants: ['Sabine'] }).save();
  expect(await stored()).toEqual([]);
});

test('the same draft on two devices loses neither text, and nothing unseen is made final', async () => {
  const [phone, desk] = await onTwoDevices('Visit.');
  phone.change({ text: 'Visit. From the phone.', participants: ['Sabine'] });
  desk.change({ text: 'Visit. From the desk.', participants: ['Tom'], significant: true });
  await phone.save();
  await desk.finalise();
  expect(desk.state.get().notice).toBe('merged');
  expect(await stored()).toEqual(['draft: Visit. From the phone.']);

  await desk.finalise();
  expect(await anna.get(`/entries?caseId=${caseId}`)).toMatchObject([
    { state: 'final', text: 'Visit. From the phone.\n\nFrom the desk.', participants: ['Sabine', 'Tom'], significant: true },
  ]);
});

test('words typed after another device made the draft final go on as a new draft', async () => {
  const [phone, desk] = await onTwoDevices('Visit.');
  await phone.finalise();
  desk.change({ text: 'Visit. One more thing.' });
  await desk.save();
  expect(await stored()).toEqual(['draft: Visit. One more thing.', 'final: Visit.']);
});

test('words typed after another device deleted the draft bring it back', async () => {
  const [phone, desk] = await onTwoDevices('Visit.');
  await phone.discard();
  desk.change({ text: 'Visit. Kept.' });
  await desk.save();
  expect(await stored()).toEqual(['draft: Visit. Kept.']);
});

test('a lost answer is no conflict and makes no second entry', async () => {
  const draft = startDraft('A tpyo');
  loseAnswerOf('post');
  await expect(draft.save()).rejects.toThrow('Offline');
  draft.change({ text: 'A typo' });
  await draft.save();

  draft.change({ text: 'A typo, adn more' });
  loseAnswerOf('patch');
  await expect(draft.save()).rejects.toThrow('Offline');
  draft.change({ text: 'A typo, and more' });
  await draft.save();

  loseAnswerOf('patch');
  await expect(draft.finalise()).rejects.toThrow('Offline');
  await draft.finalise();
  expect(await stored()).toEqual(['final: A typo, and more']);
  expect(draft.state.get()).toMatchObject({ notice: null, stored: { state: 'final' } });
});

test('words typed back after a lost answer are saved, though they equal the last known save', async () => {
  const [draft] = await onTwoDevices('Visit.');
  draft.change({ text: '' });
  loseAnswerOf('patch');
  await expect(draft.save()).rejects.toThrow('Offline');
  draft.change({ text: 'Visit.' });
  await draft.save();
  expect(await stored()).toEqual(['draft: Visit.']);
});

test('what is typed during a save stays, and goes out with the next one', async () => {
  const draft = startDraft('One');
  const post = api.post;
  jest.spyOn(api, 'post').mockImplementationOnce((...request) => {
    draft.change({ text: 'One two' });
    return post(...request);
  });
  await draft.save();
  api.post.mockRestore();
  expect([draft.read().text, draft.isUnsaved()]).toEqual(['One two', true]);
  await Promise.all([draft.save(), draft.finalise(), draft.finalise()]);
  expect(await stored()).toEqual(['final: One two']);
});

describe('when the client answers on another device', () => {
  let desk;
  let id;
  const storedDraft = () => anna.get(`/entries/${id}`);
  const answer = async (fields) => (await handOver(org, anna, { entryId: id })).write({ clientResponse: 'agreed', signature: SIGNATURE, ...fields });

  beforeEach(async () => {
    desk = startDraft('Visit.');
    ({ id } = await desk.save());
  });

  test.each([
    ['an autosave', () => desk.save()],
    ['finalising', () => desk.finalise()],
    ['a live event', async () => desk.receive(await storedDraft())],
  ])('%s leaves the answer standing, and the unsaved words go on as a new draft', async (name, meet) => {
    desk.change({ text: 'Visit. An afterthought.' });
    await answer({ text: 'Visit. Written together.' });
    await meet();
    expect(desk.state.get().notice).toBe('answered');
    await desk.save();
    expect(await stored()).toEqual(['draft: Visit. An afterthought.', 'draft: Visit. Written together.']);
    expect(await storedDraft()).toMatchObject({ clientResponse: 'agreed', signature: SIGNATURE, earlierAnswers: null });
  });

  test('a change to what was not read back is saved beside the answer', async () => {
    desk.change({ significant: true });
    await answer({ text: 'Visit. Written together.' });
    await desk.save();
    expect(await storedDraft()).toMatchObject({ text: 'Visit. Written together.', significant: true, clientResponse: 'agreed' });
  });

  test('agreeing to void one answer does not void the next', async () => {
    await answer();
    await desk.receive(await storedDraft());
    desk.waiveAnswerOf(desk.state.get().stored);
    expect(desk.isHeld()).toBe(false);
    await answer({ clientResponse: 'disagreed' });
    await desk.receive(await storedDraft());
    expect(desk.isHeld()).toBe(true);
    desk.change({ text: 'Visit. A late key.' });
    await desk.save();
    expect(await storedDraft()).toMatchObject({ text: 'Visit.', clientResponse: 'disagreed' });
  });

  test('a device that has not seen it neither deletes it nor makes it final', async () => {
    await answer();
    await expect(finaliseAsShown(desk.state.get().stored)).rejects.toThrow('changed on another device');
    expect(await desk.discard()).toBe(false);
    await dropEmptyDraft(id);
    expect(await storedDraft()).toMatchObject({ state: 'draft', clientResponse: 'agreed' });
  });
});

describe('a review report on two devices', () => {
  let report;
  let values;
  let draft;
  const assessments = async () => (await anna.get(`/reviews?caseId=${caseId}`)).map(({ state, assessment }) => `${state}: ${assessment}`).sort();

  beforeEach(async () => {
    values = report = await anna.post('/reviews', { caseId, assessment: 'Begun.' });
    draft = openReviewDraft(report, { read: () => values, adopt: (changes) => (values = { ...values, ...changes }) });
  });

  test('is not finished with words that were not seen', async () => {
    await anna.patch(`/reviews/${report.id}`, { version: 1, assessment: 'Begun. From there.' });
    await expect(draft.finish()).rejects.toThrow('also changed on another device');
    expect(values.assessment).toBe('Begun. From there.');
    loseAnswerOf('patch');
    await expect(draft.finish()).rejects.toThrow('Offline');
    await draft.finish();
    expect(await assessments()).toEqual(['final: Begun. From there.']);
  });

  test('is not deleted with words that were not seen', async () => {
    await anna.patch(`/reviews/${report.id}`, { version: 1, assessment: 'Begun. From there.' });
    await expect(draft.discard()).rejects.toThrow('it was not deleted');
    expect([values.assessment, await assessments()]).toEqual(['Begun. From there.', ['draft: Begun. From there.']]);
    await draft.discard();
    expect(await assessments()).toEqual([]);
  });

  test.each([
    ['finished', () => anna.patch(`/reviews/${report.id}`, { version: 1, state: 'final' }), ['final: Begun.']],
    ['deleted', () => anna.delete(`/reviews/${report.id}`), []],
  ])('keeps what is written here after it was %s there', async (name, end, others) => {
    await end();
    values = { ...values, assessment: 'Begun. More.' };
    await draft.save();
    expect(await assessments()).toEqual(['draft: Begun. More.', ...others]);
  });
});
