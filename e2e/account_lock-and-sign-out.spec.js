import { setUpOrganisation } from '../api/test/support/organisation.js';
import { startServer } from '../api/test/support/server.js';
import { MINUTE } from '../common/dates.js';
import { rowOf } from './support/cases.js';
import { draftTextsOf, textInput } from './support/entries.js';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, signIn, test } from './support/fixtures.js';

let ownServer;

test.afterEach(() => ownServer?.stop());

const startEntry = async (page, text) => {
  await rowOf(page, 'Mila Brandt').click();
  await button(screenOf(page), 'New entry').click();
  await textInput(page).fill(text);
};

const unlock = async (page, password) => {
  await input(page, 'Password').fill(password);
  await button(page, 'Unlock').click();
};

test('an idle device locks, keeps unsaved text, and discards it for someone else only when told to', async ({ org, device }) => {
  const [worker, colleague] = [await org.addWorker(), await org.addWorker()];
  await org.addCase([worker]);
  const page = await device(null);
  await page.clock.install();
  await page.reload();
  await signIn(page, worker);
  await startEntry(page, 'Typed in the cellar');
  await page.context().setOffline(true);
  await textInput(page).fill('Typed in the cellar, without a network');

  await page.clock.fastForward(14 * MINUTE);
  await expect(textInput(page)).toBeVisible();
  await page.clock.fastForward(2 * MINUTE);
  await expect(heading(page, 'Locked')).toBeVisible();
  await expect(page.getByText('Mila Brandt').filter({ visible: true })).toHaveCount(0);
  expect(await accessibilityProblems(page)).toEqual([]);

  await button(page, 'Sign in as someone else').click();
  await expect(page.getByRole('dialog')).toContainText(`${worker.name} has text that is not saved yet.`);
  await button(page.getByRole('dialog'), 'Cancel').click();
  await page.context().setOffline(false);
  await unlock(page, 'not the password');
  await expect(page.getByRole('alert')).toContainText('wrong');
  await unlock(page, worker.password);
  await expect(textInput(page)).toHaveValue('Typed in the cellar, without a network');

  // With a network, locking saves first, so there is nothing to ask.
  await textInput(page).fill('Finished upstairs');
  await page.clock.fastForward(16 * MINUTE);
  await expect.poll(() => draftTextsOf(worker)).toEqual(['Finished upstairs']);
  await button(page, 'Sign in as someone else').click();
  await signIn(page, colleague);
  await expect(screenOf(page).getByText('No cases assigned yet.')).toBeVisible();
  expect(await page.content()).not.toMatch(/Mila|upstairs/);
});

test('when the token runs out mid-sentence, the text is there after the password, and saves', async ({ device }) => {
  ownServer = await startServer();
  const { admin, addCase, signIn: signInByApi } = await setUpOrganisation(ownServer);
  await addCase([admin]);
  const page = await device(admin, '/', { server: ownServer });
  await startEntry(page, 'Mila said that she');

  await ownServer.setClock(Date.now() + 16 * MINUTE);
  await button(page, 'Save draft').click();
  await expect(heading(page, 'Locked')).toBeVisible();
  await unlock(page, admin.password);
  await expect(textInput(page)).toHaveValue('Mila said that she');
  await textInput(page).fill('Mila said that she slept well.');
  await button(page, 'Save draft').click();
  const reader = await signInByApi(admin);
  await expect.poll(() => draftTextsOf(reader)).toEqual(['Mila said that she slept well.']);
});

test('the browser stores nothing, and nothing crosses a sign-out, not even an answer that was on its way', async ({ org, device }) => {
  const [worker, colleague] = [await org.addWorker(), await org.addWorker()];
  const { id: caseId } = await org.addCase([worker]);
  await worker.post('/entries', { caseId, type: 'daily', text: 'A private matter.', state: 'final' });
  const page = await device(null);
  const answers = [];
  page.on('response', (response) => response.url().includes('/api/') && answers.push(response));
  await signIn(page, worker);
  await rowOf(page, 'Mila Brandt').click();
  await expect(screenOf(page).getByText('A private matter.')).toBeVisible();

  const stored = await page.evaluate(async () => ({
    local: Object.keys(window.localStorage),
    session: Object.keys(window.sessionStorage),
    databases: await window.indexedDB.databases(),
    caches: await window.caches.keys(),
    workers: await window.navigator.serviceWorker.getRegistrations(),
  }));
  expect(stored).toEqual({ local: [], session: [], databases: [], caches: [], workers: [] });
  expect(await page.context().cookies()).toEqual([]);
  expect(`${page.url()} ${await page.title()} ${await page.evaluate(() => JSON.stringify(window.history.state))}`).not.toContain('Mila');
  expect(new Set(answers.map((answer) => answer.headers()['cache-control']))).toEqual(new Set(['no-store']));
  const { authorization } = answers.at(-1).request().headers();

  // The worker's handover book is answered, but the answer is held back until the colleague is signed in.
  const held = new Promise((resolve) => page.route('**/api/handover?*', async (route) => resolve([route, await route.fetch()]), { times: 1 }));
  await openTab(page, 'Handover');
  const [route, response] = await held;
  expect(await response.text()).toContain('A private matter.');
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await expect(input(page, 'E-mail address')).toHaveValue('');
  await expect(page).toHaveURL('/');
  await expect.poll(async () => (await page.request.get('/api/me', { headers: { authorization } })).status()).toBe(401);

  await signIn(page, colleague);
  await route.fulfill({ response });
  await openTab(page, 'Handover');
  await expect(screenOf(page).getByText('Nothing to hand over yet.')).toBeVisible();
  expect(await page.content()).not.toMatch(/Mila|private matter/);

  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});
