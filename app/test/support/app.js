import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { questionState } from '../../src/services/dialogs';
import { signOut } from '../../src/services/session';

export { useOrganisation } from '../../../api/test/support/organisation.js';

/** Waits until the button's work is done, or until that work waits for the answer to a question. */
export const press = async (name, role = 'button') => {
  const button = await screen.findByRole(role, { name });
  let stopWatching;
  const asked = new Promise((resolve) => (stopWatching = questionState.subscribe((question) => question && resolve())));
  await Promise.race([fireEvent.press(button), asked]).finally(stopWatching);
};

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Renders the whole app from the phone's own files, against the organisation's server, and signs in. */
export const openApp = async ({ server }, { email, password }) => {
  process.env.SERVER_URL = server.url;
  render(<App />);
  // Answers arrive from a real server whenever they do, so updates cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await type('E-mail address', email);
  await type('Password', password);
  await press('Sign in');
  await screen.findByText(/^Hello, /);
};

afterEach(() => act(async () => signOut()));
