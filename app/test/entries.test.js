import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp, press, type, useOrganisation } from './support/app';

const org = useOrganisation();

const saveAsFinal = async () => {
  await press('Save as final');
  await screen.findByText('Save in this file?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save as final' })[0]);
};

test('a worker writes an entry, loses the network, makes it final and amends it, and sees a colleague write', async () => {
  const [anna, ben] = [await org.addWorker(), await org.addWorker()];
  const { id: caseId } = await org.addCase([anna, ben]);
  const textsFor = async (person) => (await person.get(`/entries?caseId=${caseId}`)).map(({ text }) => text);
  await openApp(org, anna);
  await press(/^Mila Brandt/);
  await press('New entry');
  await press('Handover', 'tab');
  await type('Text', 'Home visit.');
  await press('Client took part', 'switch');

  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === 'change') listener('background');
  await screen.findByText(/Draft saved/);
  expect([await textsFor(anna), await textsFor(ben)]).toEqual([['Home visit.'], []]);

  await type('Text', 'Home visit. All well.');
  NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected: false });
  await screen.findByText('Offline — changes cannot be saved.');
  expect(screen.getByRole('button', { name: 'Save as final' })).toBeDisabled();
  NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected: true });
  await waitFor(async () => expect(await textsFor(anna)).toEqual(['Home visit. All well.']));

  await saveAsFinal();
  await press('Amend');
  await type('Text', 'It was at school.');
  await saveAsFinal();
  await screen.findByText(/^Amendment · /);
  expect(await ben.get(`/entries?caseId=${caseId}&amendments=false`)).toMatchObject([
    { state: 'final', type: 'handover', text: 'Home visit. All well.', clientParticipated: true, amendments: [{ text: 'It was at school.' }] },
  ]);

  await ben.post('/entries', { caseId, type: 'daily', state: 'final', text: 'Her mother rang.' });
  expect(await screen.findByText('Her mother rang.')).toBeOnTheScreen();
});
