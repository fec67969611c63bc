import { randomUUID } from 'node:crypto';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, signIn, test } from './support/fixtures.js';

test('an administrator adds a user, who must choose their own password @wide', async ({ org, device }) => {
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

  const second = await device(null);
  await signIn(second, { email, password: 'told in person' });
  await input(second, 'Current password').fill('told in person');
  await input(second, 'New password').fill('known only to me');
  await button(second, 'Change password').click();
  await expect(heading(second, 'Hello, Aaron')).toBeVisible();
});
