import { accessibilityProblems, button, expect, input, screenOf, test } from './support/fixtures.js';

test('an administrator answers a question, corrects a column, imports the list and undoes it', async ({ org, device }) => {
  const list = 'Our list\n\nClient;Born;Name;Who;Phone\nIda Quist;03/04/2011;Pia Quist;Mother;3023125101\nIda Quist;03/04/2011;;Father;';
  const page = await device(org.admin, '/contacts/import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(list) });

  await expect(page.getByText('Which birth date is “03/04/2011”?')).toBeVisible();
  await page.getByRole('radio', { name: '3 Apr 2011 (day first)' }).click();
  await page.getByRole('button', { name: /^Who/ }).click();
  await page.getByRole('radio', { name: 'Role' }).click();
  await expect(screenOf(page)).toContainText('Mother · 03023125101');
  await expect(screenOf(page)).toContainText(/Row 5.*Name is required\./);
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Import 1 contact and 1 new case').click();
  await button(page, 'Import the rest').click();
  await expect(page.getByText('Imported 1 contact and 1 new case.')).toBeVisible();
  expect(await org.admin.get('/admin/cases?q=quist')).toMatchObject([{ birthDate: '2011-04-03' }]);
  expect(await org.admin.get('/contacts?q=quist')).toMatchObject([{ name: 'Pia Quist', role: 'Mother' }]);

  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('The import was undone.')).toBeVisible();
  expect(await org.admin.get('/people?q=quist')).toEqual([]);
});

test('an administrator declines two requests at once, and approves unasked', async ({ org, device }) => {
  const worker = await org.addWorker({ name: 'Selin Yılmaz' });
  const names = ['Amira Haddad', 'Zofia Kołodziej'];
  for (const clientName of names) await worker.post('/contact-grants', { caseId: (await org.addCase([worker], { clientName })).id });

  const page = await device(org.admin, '/admin/approvals');
  for (const name of names) await page.getByRole('checkbox', { name: `Selin Yılmaz for ${name}` }).click();
  await button(page, 'Decline 2').click();
  await input(page, 'Reason').fill('Ask Ben.');
  await button(page.getByRole('dialog'), 'Decline').click();
  await expect(page.getByRole('group', { name: /Selin/ })).toHaveCount(0);
  expect(await worker.get('/contact-grants')).toMatchObject(names.map(() => ({ endedAs: 'declined', decisionReason: 'Ask Ben.' })));

  await button(page, 'Approve a worker').click();
  await input(page, 'Search').fill('kolodziej');
  await page.getByRole('radio', { name: 'Zofia Kołodziej' }).click();
  await page.getByRole('checkbox', { name: 'Selin Yılmaz' }).click();
  await button(page.getByRole('dialog'), 'Approve').click();
  await page.getByRole('tab', { name: 'Approved' }).click();
  await expect(page.getByRole('group', { name: /Selin/ })).toHaveText([/Zofia Kołodziej.*Approved by Dana Richter/]);
});
