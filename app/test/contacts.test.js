import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pushGateway } from '../src/services/push';
import { lock } from '../src/services/session';
import { openApp, press, type, useOrganisation } from './support/app';

jest.mock('../src/services/push', () => ({ pushGateway: require('../src/services/push/localPushGateway').createLocalPushGateway() }));

const org = useOrganisation();

const openContacts = async (fields) => {
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  await org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother', phone: '030 / 23125-101', ...fields });
  await openApp(org, worker);
  await press('Contacts', 'link');
  return worker;
};

test('a restriction shows before the dialler opens, and the offer to document outlasts the lock', async () => {
  Linking.openURL.mockClear().mockResolvedValue();
  const worker = await openContacts({ callingRestriction: 'No voice messages' });
  const calling = press('Call Sabine Brandt');
  await screen.findByText('No voice messages');
  expect(Linking.openURL).not.toHaveBeenCalled();
  await Promise.all([press('Call'), calling]);
  await screen.findByText('Your call with Sabine Brandt');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+493023125101']]);

  await act(lock);
  expect(screen.queryByText('Your call with Sabine Brandt')).toBeNull();
  await type('Password', worker.password);
  await press('Unlock');
  expect(await screen.findByText('Document this call')).toBeOnTheScreen();
});

test('a device that cannot call shows the number', async () => {
  Linking.openURL.mockRejectedValue(new Error('No dialler'));
  await openContacts();
  await press('Call Sabine Brandt');
  expect(await screen.findByText(/This device cannot make calls/)).toBeOnTheScreen();
});

test('the device registers for pushes, and a tap on one opens its subject', async () => {
  const before = pushGateway.registrations.length;
  await openApp(org, org.admin);
  expect(pushGateway.registrations).toHaveLength(before + 1);
  await act(async () => pushGateway.fire({ text: 'Anna Keller asks for approval.', subject: { type: 'contactGrant' } }));
  await press('Open');
  expect(await screen.findByText('No requests are waiting.')).toBeOnTheScreen();
});
