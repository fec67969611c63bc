import { randomUUID } from 'node:crypto';
import { pick, rowOf } from './support/cases.js';
import { accessibilityProblems, button, expect, input, screenOf, test } from './support/fixtures.js';

test("a new group offers to put its staff on its cases, and says what a leaver's drafts come to", async ({ org, device }) => {
  const tag = randomUUID().slice(0, 6);
  const selin = await org.addWorker({ name: `Selin ${tag}` });
  const leon = await org.addCase([], { clientName: `Leon ${tag}` });
  const page = await device(org.admin, '/admin/groups');
  const dialog = page.getByRole('dialog');

  await button(page, 'New group').click();
  await input(page, 'Name').fill(`A house ${tag}`);
  await pick(page, 'Staff', [selin.name]);
  await pick(page, 'Cases', [leon.clientName]);
  await button(page, 'Save').click();
  await expect(dialog).toContainText(`${selin.name}: 1 case`);
  expect(await selin.get('/cases')).toEqual([]);
  await button(dialog, 'Assign').click();
  await expect.poll(() => selin.get('/cases')).toMatchObject([{ id: leon.id }]);

  const [group] = await selin.get('/groups');
  await selin.post('/entries', { groupId: group.id, type: 'daily', text: 'Not finished' });
  await rowOf(page, group.name).click();
  await pick(page, 'Staff', [selin.name]);
  await button(page, 'Save').click();
  await expect(dialog).toContainText('This affects 1 unfinished draft.');
  await button(dialog, 'Take out').click();
  await expect(rowOf(page, group.name)).toContainText('0 workers · 1 case');
});

test('closing a case counts its drafts and makes it read-only until it is reopened', async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id } = await org.addCase([anna]);
  await anna.post('/entries', { caseId: id, type: 'daily', text: 'Not finished' });
  const page = await device(anna, `/cases/${id}/details`);
  const edit = button(screenOf(page), "Edit the client's details");

  await button(page, 'Close case').click();
  await expect(page.getByRole('dialog')).toContainText('This affects 1 unfinished draft.');
  // The button that asked is busy until the answer, and must stay readable.
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page.getByRole('dialog'), 'Close case').click();
  await expect(edit).toBeHidden();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await rowOf(page, 'Mila Brandt').click();
  await expect(screenOf(page).getByText('This case is closed and read-only.')).toBeVisible();
  await expect(button(page, 'New entry')).toBeHidden();
  await button(page, 'Case details').click();
  await button(page, 'Reopen case').click();
  await expect(edit).toBeVisible();
});
