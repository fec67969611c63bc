import { openDraft } from '../src/queries/openDraft';
import { api, failureOf } from '../src/services/api';
import { beginStay } from '../src/services/session';
import { keepBothTexts } from '../src/utils/mergeDraft';
import { useOrganisation } from '../../api/test/support/organisation.js';

const org = useOrganisation();
let anna;
let caseId;

const stored = async () => (await anna.get(`/entries?caseId=${caseId}`)).map(({ state, text }) => `${state}: ${text}`).sort();
const startDraft = (text) => {
  const draft = openDraft({ caseId, type: 'daily', occurredAt: Date.now() });
  draft.change({ text });
  return draft;
};
const onTwoDevices = async (text) => {
  const phone = startDraft(text);
  return [phone, openDraft(await phone.save())];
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
  await openDraft({ caseId, type: 'daily', participants: ['Sabine'] }).save();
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
  expect([draft.state.get().values.text, draft.isUnsaved()]).toEqual(['One two', true]);
  await Promise.all([draft.save(), draft.finalise(), draft.finalise()]);
  expect(await stored()).toEqual(['final: One two']);
});
