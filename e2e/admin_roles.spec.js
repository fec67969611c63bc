import { uniqueName } from './support/calendar.js';
import { pick, rowOf } from './support/cases.js';
import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';

const level = (page, line, name) => page.getByRole('radiogroup', { name: line, exact: true }).getByRole('radio', { name });

test('a role is built in the grid, adds up with another, and is deleted once nobody has it', async ({ org, device }) => {
  const name = uniqueName('A trainee');
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker], { birthDate: '2011-03-01' });
  const page = await device(org.admin, '/admin/roles');

  await button(page, 'New role').click();
  await input(page, 'Name').fill(name);
  await pick(page, 'Start from', 'Read-only');
  await level(page, 'Entry', 'Write').click();
  await button(page, 'Case').click();
  await level(page, 'Case: Birth date', 'None').press('Space');
  await expect(button(page, 'Case Differs by field')).toBeVisible();
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(rowOf(page, name)).toContainText('0 users');

  const userPage = await device(org.admin, `/admin/user/${worker.id}`);
  const toggleRole = (role) => userPage.getByRole('checkbox', { name: role, exact: true }).click();
  const sum = (title) => userPage.getByRole('group', { name: title });
  await toggleRole('Caseworker');
  await toggleRole(name);
  await expect(sum('May only read')).toContainText('Case (except Birth date)');
  await expect(sum('Does not see')).toContainText('Case: Birth date');
  await toggleRole('Read-only');
  await expect(sum('May read and write')).toHaveText('May read and writeEntry');
  await expect(sum('Does not see')).toHaveText('Does not seeAdministration');
  await toggleRole('Read-only');
  await button(userPage, 'Save').click();
  await expect(rowOf(page, name)).toContainText('1 user');
  expect(Object.keys(await worker.get(`/cases/${caseId}`))).not.toContain('birthDate');

  const deleteRole = async () => {
    await button(page, 'Delete role').click();
    await button(page.getByRole('dialog'), 'Delete').click();
  };
  await rowOf(page, name).click();
  await input(page, 'Name').fill('Half changed');
  await deleteRole();
  await expect(page.getByRole('alert')).toContainText('Someone still has this role.');
  await expect(input(page, 'Name')).toHaveValue('Half changed');

  await org.admin.patch(`/users/${worker.id}`, { version: (await org.admin.get(`/users/${worker.id}`)).version, roleIds: [] });
  await deleteRole();
  await expect(heading(page, 'Roles')).toBeVisible();
  await expect(screenOf(page).getByText(name)).toBeHidden();
});
