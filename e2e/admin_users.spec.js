import { randomUUID } from 'node:crypto';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, test } from './support/fixtures.js';

test('a new user is checked before saving, and leaving asks first', async ({ org, device }) => {
  const email = `${randomUUID()}@example.org`;
  const page = await device(org.admin);
  await openTab(page, 'Admin');
  await screenOf(page)
    .getByRole('link', { name: /^Users/ })
    .click();
  await button(page, 'New user').click();
  await input(page, 'Name').fill('Aaron Okafor');
  await input(page, 'E-mail address').fill('aaron');
  await button(page, 'Save').click();
  await expect(page.getByText('E-mail address must be an address such as name@example.org.')).toBeVisible();
  await expect(page.getByText('Password is required.')).toBeVisible();
  expect(await accessibilityProblems(page)).toEqual([]);

  await page.goBack();
  await button(page.getByRole('dialog'), 'Keep editing').click();
  await expect(input(page, 'Name')).toHaveValue('Aaron Okafor');

  await input(page, 'E-mail address').fill(email);
  await input(page, 'First password').fill('told in person');
  await page.getByRole('checkbox', { name: 'Caseworker' }).click();
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText(email)).toBeVisible();
  await expect(page).toHaveURL('/admin/users');
});

test('deactivating says how many drafts it affects, and locks the user out at once', async ({ org, device }) => {
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  await worker.post('/entries', { caseId, type: 'daily', text: 'Half a thought', state: 'draft' });
  const theirs = await device(worker);
  const page = await device(org.admin, `/admin/user/${worker.id}`);

  await page.getByRole('checkbox', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('This affects 1 unfinished draft.');
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(page.getByText('Nothing was saved.')).toBeVisible();
  expect((await worker.get('/me')).active).toBe(true);

  await button(page, 'Save').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(heading(theirs, 'Locked')).toBeVisible();
});
