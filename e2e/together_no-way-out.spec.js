import { prepareVisit } from '../api/test/support/together.js';
import { button, expect, heading, input, openTab, signIn, test } from './support/fixtures.js';
import { lockAndHandOver, takeDeviceBack } from './support/together.js';

const SECRET = 'Zanzibar7731';

const expectNothingElse = async (page) => {
  await expect(page.getByRole('navigation')).toHaveCount(0);
  expect(await page.content()).not.toMatch(new RegExp(`${SECRET}|Brandt`));
};

test('Back, Forward, a typed address and a reload reach nothing else, and the other tabs lock', async ({ org, device }) => {
  const { anna, caseId } = await prepareVisit(org, SECRET);
  const other = await org.addCase([anna], { clientName: `Jonas ${SECRET}` });
  const page = await device(anna);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/cases/${other.id}`);
  await signIn(otherTab, anna);
  await expect(heading(otherTab, `Jonas ${SECRET}`)).toBeVisible();

  await page.bringToFront();
  await openTab(page, 'Cases');
  await page.getByRole('main').getByText('Mila Brandt').tap();
  await button(page, 'Write together').tap();
  await lockAndHandOver(page);
  const calls = [];
  page.on('request', (request) => request.url().includes('/api/') && calls.push(new URL(request.url()).pathname));
  page.on('websocket', (socket) => calls.push(socket.url()));

  await expect(heading(otherTab, 'Locked')).toBeVisible();
  await expect(otherTab.getByText(SECRET).filter({ visible: true })).toHaveCount(0);

  await input(page, 'In your own words').fill('Mondays are hard.');
  await button(page, 'Next').tap();
  for (const steps of [-1, -1, -3, -1]) {
    await page.evaluate(
      (delta) =>
        new Promise((resolve) => {
          window.addEventListener('popstate', resolve, { once: true });
          window.history.go(delta);
        }),
      steps
    );
    await expect(heading(page, 'What happened?')).toBeVisible();
    await expect(page).toHaveURL('/');
    await expectNothingElse(page);
  }
  expect(await page.goForward()).toBeNull();
  await expect.poll(async () => (await anna.get(`/entries?caseId=${caseId}&state=draft`))[0].clientWords).toBe('Mondays are hard.');
  expect([...new Set(calls)]).toEqual(['/api/together']);
  expect(await page.evaluate(() => localStorage.length + sessionStorage.length + document.cookie.length)).toBe(0);

  for (const escape of [() => page.reload(), () => page.goto(`/cases/${other.id}`), () => page.goBack()]) {
    await escape();
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expectNothingElse(page);
  }
});

test('five wrong passwords sign the device out, and what was just written is kept', async ({ org, device }) => {
  const { anna, entryId, stored } = await prepareVisit(org, SECRET);
  const page = await device(anna, `/together?entryId=${entryId}`);
  await lockAndHandOver(page);
  await input(page, 'In your own words').fill('Mondays are hard.');

  await button(page, 'Staff').tap();
  await expect(input(page, 'Password')).toHaveAttribute('autocomplete', 'one-time-code');
  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'this device is signed out']) {
    await input(page, 'Password').fill('a guess');
    await button(page, 'Unlock').tap();
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectNothingElse(page);
  expect(await stored()).toMatchObject({ state: 'draft', clientWords: 'Mondays are hard.' });
});

test('an hour without a touch locks nothing, and a visit with nothing written leaves no draft', async ({ org, device }) => {
  const { anna, caseId, entryId } = await prepareVisit(org);
  await anna.delete(`/entries/${entryId}`);
  const page = await device(null);
  await page.clock.install();
  await page.goto(`/together?caseId=${caseId}`);
  await signIn(page, anna);
  await lockAndHandOver(page);

  await Promise.all([page.waitForResponse('**/auth/renew'), page.clock.fastForward('01:00:00')]);
  await button(page, 'Next').tap();
  await expect(heading(page, 'How is it going, Mila?')).toBeVisible();

  await takeDeviceBack(page, anna);
  await expect(heading(page, 'Mila Brandt')).toBeVisible();
  expect(await anna.get(`/entries?caseId=${caseId}&state=draft`)).toEqual([]);
});

test("an earlier client's visit in another tab is saved and closed", async ({ org, device }) => {
  const { anna, caseId, entryId, stored } = await prepareVisit(org);
  const earlier = await device(anna, `/together?entryId=${entryId}`);
  await lockAndHandOver(earlier);
  await input(earlier, 'In your own words').fill(SECRET);

  const page = await earlier.context().newPage();
  await page.goto(`/together?caseId=${caseId}`);
  await signIn(page, anna);
  await lockAndHandOver(page);

  await expect(heading(earlier, 'Sign in')).toBeVisible();
  expect((await stored()).clientWords).toBe(SECRET);
});
