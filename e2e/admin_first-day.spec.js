import { SETUP_CODE, startServer } from '../api/test/support/server.js';
import { dateAfter, fillInstant } from './support/calendar.js';
import { openAdmin, pick, rowOf } from './support/cases.js';
import { cardWith, saveAsFinal, textInput } from './support/entries.js';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, signIn, test } from './support/fixtures.js';

let server;

test.afterEach(() => server?.stop());

const step = (page, name) => screenOf(page).getByRole('link', { name: new RegExp(`^${name}`) });

test('an empty installation becomes a working team through the screens alone @wide', async ({ device }) => {
  server = await startServer();
  const page = await device(null, `/#${SETUP_CODE}`, { server });
  const wanda = { email: 'wanda@example.org', password: 'told in person' };

  await test.step('set-up', async () => {
    await input(page, 'Name of the organisation').fill('Birch House');
    await expect(button(page, 'Time zone: Europe/Berlin')).toBeVisible();
    await pick(page, 'Country', 'Germany');
    await input(page, 'Your name').fill('Dana Richter');
    await input(page, 'E-mail address').fill('dana@example.org');
    await input(page, 'Password').fill('short');
    await button(page, 'Create the organisation').click();
    await expect(page.getByText('Password must have at least 10 characters.')).toBeVisible();
    expect(await accessibilityProblems(page)).toEqual([]);
    await input(page, 'Password').fill('a few good words');
    await button(page, 'Create the organisation').click();
    await expect(heading(page, 'Hello, Dana')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  await test.step('Home leads through the first steps', async () => {
    await step(page, 'Add your colleagues').click();
    await button(page, 'New user').click();
    await input(page, 'Name').fill('Wanda Berg');
    await input(page, 'E-mail address').fill(wanda.email);
    await input(page, 'First password').fill(wanda.password);
    await page.getByRole('checkbox', { name: 'Caseworker' }).click();
    await button(page, 'Save').click();
    await expect(screenOf(page).getByText(`${wanda.email} · Caseworker`)).toBeVisible();
    await button(screenOf(page), 'Back').click();
    await expect(step(page, 'Add your colleagues')).toContainText('Done');

    await step(page, 'Add a group').click();
    await button(page, 'New group').click();
    await input(page, 'Name').fill('First floor');
    await pick(page, 'Staff', ['Wanda Berg']);
    await button(page, 'Save').click();
    await expect(rowOf(page, 'First floor')).toContainText('1 worker');
    await button(screenOf(page), 'Back').click();

    await step(page, 'Open the first case').click();
    await button(page, 'New case').click();
    await input(page, "Client's name").fill('Mila Brandt');
    await pick(page, 'Staff', ['Wanda Berg']);
    await button(page, 'Save').click();
    await expect(rowOf(page, 'Mila Brandt')).toContainText('Wanda Berg');
    await button(screenOf(page), 'Back').click();
    await expect(heading(page, 'Hello, Dana')).toBeVisible();
    await expect(screenOf(page).getByText('First steps')).toBeHidden();
  });

  // The link works once: now it leads to the sign-in.
  const worker = await device(null, `/#${SETUP_CODE}`, { server });
  await test.step('the worker chooses a password, documents and records time', async () => {
    await signIn(worker, wanda);
    await input(worker, 'Current password').fill(wanda.password);
    await input(worker, 'New password').fill('known only to me');
    await button(worker, 'Change password').click();

    await rowOf(worker, 'Mila Brandt').click();
    await button(screenOf(worker), 'New entry').click();
    await textInput(worker).fill('First visit.');
    await saveAsFinal(worker, 'Mila Brandt');
    await expect(cardWith(worker, 'First visit.')).toBeVisible();

    await openTab(worker, 'Time');
    await button(worker, 'Add time').click();
    await fillInstant(worker, 'Start', dateAfter(-1), '09:00');
    await pick(worker, 'Category', 'Travel');
    await button(worker, 'Save').click();
    await expect(heading(worker, 'Time')).toBeVisible();
  });

  await test.step("the administration sees the hours, and the worker the organisation's new name", async () => {
    await openAdmin(page, 'Reports');
    await input(page, 'First day').fill(dateAfter(-1));
    await expect(page.getByRole('row', { name: /^Travel/ })).toContainText('1:00');
    await button(screenOf(page), 'Back').click();

    await step(page, 'Organisation').click();
    await input(page, 'Name').fill('Birch House North');
    await button(page, 'Save').click();
    await openTab(worker, 'More');
    await openTab(worker, 'More');
    await expect(screenOf(worker).getByText('Birch House North')).toBeVisible();
  });
});
