import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { openApp, press, type, useOrganisation } from './support/app';

const org = useOrganisation();

test('the network check is pointed at our own server before anything listens', async () => {
  await openApp(org, org.admin);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(`${org.server.url}/api/health`);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test('when the server ends the sign-in, the app locks and typed text is there after the password', async () => {
  const admin = await org.addWorker({ role: 'Administrator' });
  await openApp(org, admin);
  await press('More', 'link');
  await press('Admin', 'link');
  await press(/^Users/, 'link');
  await press('New user');
  await type('Name', 'Half a na');

  await org.server.sql('DELETE FROM sign_ins WHERE "userId" = $1', [admin.id]);
  await type('E-mail address', 'half@example.org');
  await type('First password', 'told in person');
  await press('Save');
  await screen.findByText('Locked');
  expect(screen.queryByDisplayValue('Half a na')).toBeNull();

  await type('Password', admin.password);
  await press('Unlock');
  expect(await screen.findByDisplayValue('Half a na')).toBeOnTheScreen();
});
