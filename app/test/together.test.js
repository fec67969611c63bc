import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { changeEntry, handOver, prepareVisit, SIGNATURE } from '../../api/test/support/together.js';
import { DAY } from '../../common/dates.js';
import { navigationRef } from '../src/navigation/navigationRef';
import { signInState } from '../src/services/signInState';
import { openApp, press, type, useOrganisation } from './support/app';

const org = useOrganisation();
let visit;
let backListeners;

// As Android does it: the newest listener is asked first, and the app is left if none takes the key.
const pressBackKey = async () => {
  let isTaken;
  await act(async () => {
    isTaken = [...backListeners].reverse().some((listener) => listener());
  });
  return isTaken;
};

const findPage = (name) => screen.findByRole('heading', { name });

const draw = (points) => {
  const pad = screen.getByLabelText(/^Signature pad/);
  const touchAt = ([x, y]) => ({ nativeEvent: { identifier: 0, locationX: x, locationY: y, pageX: x + 14, pageY: y + 500 } });
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 250, height: 100 } } });
  fireEvent(pad, 'responderGrant', touchAt(points[0]));
  for (const point of points.slice(1)) fireEvent(pad, 'responderMove', touchAt(point));
  fireEvent(pad, 'responderRelease');
};

const takeBack = async () => {
  await press('Staff');
  await type('Password', visit.anna.password);
  await press('Unlock');
  await screen.findByRole('button', { name: 'Save as final' });
};

const skipToTheAnswer = async () => {
  for (const title of ['How is it going, Mila?', 'What we agree', 'Is this right?']) {
    await press('Next');
    await findPage(title);
  }
};

beforeEach(async () => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  visit = await prepareVisit(org);
  await openApp(org, visit.anna);
  await act(async () => navigationRef.navigate('TogetherPreview', { entryId: visit.entryId }));
  await press('Lock and hand over');
  await findPage('What happened?');
});
afterEach(() => org.server.setClock(null));

test('a visit goes from the hand-over to a final entry, and the Back key never leads out of it', async () => {
  const { user, queryClient } = signInState.get();
  expect(user).toBeUndefined();
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey[0])
  ).toEqual(['/together']);
  expect(await pressBackKey()).toBe(true);
  await findPage('What happened?');

  await type('In your own words', 'Mondays are hard.');
  await press('Next');
  await press('7', 'radio');
  expect(await pressBackKey()).toBe(true);
  expect(await screen.findByDisplayValue('Mondays are hard.')).toBeOnTheScreen();

  await skipToTheAnswer();
  await press('Partly', 'radio');
  draw([
    [25, 50],
    [125, 10],
    [300, 120],
  ]);
  await press('Done');
  await screen.findByText('Please hand the device back.');
  expect(await pressBackKey()).toBe(true);
  await findPage('Is this right?');

  await takeBack();
  await press('Save as final');
  await screen.findByText("Saved in Mila Brandt's file.");
  expect(await visit.stored()).toMatchObject({
    state: 'final',
    clientWords: 'Mondays are hard.',
    clientRatings: [{ value: 7 }],
    clientResponse: 'partly',
    signature: [
      [
        [0.1, 0.5],
        [0.5, 0.1],
        [1, 1],
      ],
    ],
    earlierAnswers: null,
  });
});

test('an answer does not pass to a text that was changed on another device, and neither text is lost', async () => {
  await skipToTheAnswer();

  await changeEntry(visit.anna, visit.entryId, { text: 'Mila stayed at home.' });
  await press('Yes, that is right', 'radio');
  await press('Done');
  await screen.findByText(/also written on another device/);
  await screen.findByText('Mila stayed at home.');
  await takeBack();

  expect(await visit.stored()).toMatchObject({
    text: 'Mila stayed at home.',
    clientResponse: null,
    earlierAnswers: [{ clientResponse: 'agreed', text: 'Mila went to school.' }],
  });
});

test.each([
  ['Keep it', { clientWords: null, clientResponse: 'agreed', signature: SIGNATURE, earlierAnswers: null }],
  ['Go on', { clientWords: 'Mondays are hard.', clientResponse: null, signature: null, earlierAnswers: [{ clientResponse: 'agreed' }] }],
])('an answer from another device is not voided unasked, and never passes to these words: %s', async (choice, stored) => {
  await (await handOver(org, visit.anna, { entryId: visit.entryId })).write({ clientResponse: 'agreed', signature: SIGNATURE });
  await type('In your own words', 'Mondays are hard.');
  await press('Next');
  await findPage('Answered on another device');
  expect(await visit.stored()).toMatchObject({ clientWords: null, clientResponse: 'agreed' });

  await press(choice);
  await findPage('Is this right?');
  await takeBack();
  expect(await visit.stored()).toMatchObject(stored);
});

test('a save that fails while unlocking keeps the device locked, until the worker has been warned', async () => {
  await press('Staff');
  await visit.anna.delete(`/entries/${visit.entryId}`);
  await act(async () => screen.getByLabelText('In your own words', { includeHiddenElements: true }).props.onChangeText('Last words.'));
  await type('Password', visit.anna.password);
  await press('Unlock');
  await screen.findByText(/unlocking discards them/);
  expect(signInState.get().status).toBe('handedOver');

  await press('Unlock');
  await waitFor(() => expect(signInState.get().status).toBe('active'));
});

test('words that are unsaved when the token has long run out are saved with the password', async () => {
  await org.server.setClock(Date.now() + DAY);
  await type('In your own words', 'Written in a cellar.');
  await takeBack();
  expect(screen.getByText('Written in a cellar.')).toBeOnTheScreen();
});
