// No device runs the app before a release, so this is where a screen that only a phone cannot draw shows.
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Modal } from 'react-native';
import { startServer } from '../../api/test/support/server.js';
import { navigationRef } from '../src/navigation/navigationRef';
import { screens } from '../src/navigation/screens';
import { sectionsFor } from '../src/scenes/Cases/sections';
import { signInState } from '../src/services/signInState';
import { openApp, press, type } from './support/app';

jest.setTimeout(240_000);

const DAY_BUTTON = /^\w{3} \d+ \w+ \d{4}/;

let server;
let anna;
/** A record of the demo for each parameter that a screen's address can have. */
let ids;

beforeAll(async () => {
  server = await startServer();
  const { people, password, cases } = await server.seedDemo();
  anna = { ...people.anna, password };
  await server.sql('UPDATE users SET "roleIds" = ARRAY(SELECT id FROM roles) WHERE id = $1', [anna.id]);
  const first = async (source) => (await server.sql(`SELECT id FROM ${source} LIMIT 1`))[0].id;
  const ofCase = `WHERE "caseId" = '${cases.mila.id}'`;
  ids = {
    caseId: cases.mila.id,
    userId: people.ben.id,
    appointmentId: await first(`appointments WHERE '${anna.id}' = ANY("participantUserIds")`),
    contactId: await first(`contacts ${ofCase}`),
    entryId: await first(`entries ${ofCase} AND state = 'final'`),
    fileId: await first(`files ${ofCase}`),
    goalId: await first(`goals ${ofCase}`),
    groupId: await first(`groups WHERE id IN (SELECT "groupId" FROM group_members WHERE "userId" = '${anna.id}')`),
    procedureId: await first('procedures'),
    proofId: await first(`proofs ${ofCase}`),
    recordId: await first(`time_records WHERE "userId" = '${anna.id}'`),
    resourceId: await first('resources'),
    roleId: await first('roles'),
  };
});
afterAll(() => server.stop());

// These are opened with parameters that their addresses do not name.
const unnamed = { EntryEditor: ['caseId'], ContactForm: ['caseId', 'contactId'], TogetherPreview: ['caseId'] };

const paramsOf = (name) => {
  const keys = unnamed[name] ?? [...screens[name].path.matchAll(/:(\w+)/g)].map(([, key]) => key);
  return Object.fromEntries(keys.map((key) => [key, ids[key]]));
};

const loaded = async () => {
  await nextTurn();
  await waitFor(() => expect(signInState.get().queryClient.isFetching()).toBe(0), { interval: 10 });
  await act(nextTurn);
};

/** Charts and calendars draw nothing until they know their width. */
const layOut = () => {
  for (const view of screen.root.findAll(({ type: kind, props }) => kind === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, width: 366, height: 600 } } });
  }
};

test("every screen and every part of a case draws the demo's data", async () => {
  await openApp({ server }, anna);
  const parts = sectionsFor(signInState.get().user.rights).map(({ value }) => ['Case', { caseId: ids.caseId, section: value }]);
  expect(parts.length).toBeGreaterThan(5);
  const logged = jest.spyOn(console, 'error');

  for (const [name, params] of [...Object.keys(screens).map((key) => [key, paramsOf(key)]), ...parts]) {
    const state = { routes: [{ name, params }] };
    act(() => navigationRef.resetRoot({ routes: [{ name: 'HomeTab', state }] }));
    await loaded();
    layOut();
    await loaded();
    const queries = signInState.get().queryClient.getQueryCache().findAll({ type: 'active' });
    expect({
      name: navigationRef.getCurrentRoute().name,
      hasTitle: screen.queryAllByRole('heading').length > 0,
      hasCrashed: Boolean(screen.queryByText('This screen could not be shown.')),
      failures: queries.flatMap((query) => query.state.error?.message ?? []),
      logged: logged.mock.calls,
    }).toEqual({ name, hasTitle: true, hasCrashed: false, failures: [], logged: [] });
  }
});

test('the calendar draws its week and its month', async () => {
  await openApp({ server }, anna);
  await press('Calendar', 'link');
  await press('Day', 'tab');
  await waitFor(() => {
    layOut();
    expect(screen.getAllByRole('button', { name: DAY_BUTTON }).length).toBeGreaterThanOrEqual(7);
  });
  await press(/Go to a date$/);
  await waitFor(() => expect(screen.getAllByRole('button', { name: DAY_BUTTON }).length).toBeGreaterThanOrEqual(28));
});

test('a question from a dialog is shown inside it, as iOS shows no Modal beside an open one', async () => {
  await openApp({ server }, anna);
  act(() => navigationRef.dispatch(StackActions.push('ResourceSettings')));
  await press('New resource');
  await type('Name', 'Room 3');
  await press('Cancel');
  await screen.findByText('Discard your changes?');
  const [outer] = screen.UNSAFE_getAllByType(Modal);
  expect(within(outer).getByLabelText('Name')).toHaveDisplayValue('Room 3');
  expect(within(outer).getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
});
