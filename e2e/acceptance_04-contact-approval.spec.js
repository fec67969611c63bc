import { accessibilityProblems, button, expect, heading, input, screenOf, test } from './support/fixtures.js';

test('Edit appears after approval, and a change shows on the other devices @wide', async ({ org, device }) => {
  const [anna, ben] = [await org.addWorker({ name: 'Anna Keller' }), await org.addWorker()];
  const { id: caseId } = await org.addCase([anna, ben], { clientName: `Mila ${anna.id.slice(0, 6)}` });
  const contact = await org.admin.post('/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother', phone: '030 23125100' });
  const path = `/contacts/${contact.id}`;
  const [worker, colleague, admin] = await Promise.all([device(anna, path), device(ben, '/contacts'), device(org.admin, path)]);

  await expect(button(worker, 'Ask for approval')).toBeVisible();
  await expect(button(worker, 'Edit')).toHaveCount(0);
  expect(await accessibilityProblems(worker)).toEqual([]);
  await button(worker, 'Ask for approval').click();
  await input(worker, 'Reason (optional)').fill('She has a new number.');
  await button(worker, 'Send request').click();
  await expect(worker.getByText('Waiting for approval')).toBeVisible();

  await expect(admin.getByText("Anna Keller asks for approval to edit a case's contacts.")).toBeVisible();
  await button(admin, 'Open').click();
  const request = admin.getByRole('group', { name: `Anna Keller for ${contact.clientName}` });
  await expect(request).toContainText('She has a new number.');
  expect(await accessibilityProblems(admin)).toEqual([]);
  await button(request, 'Approve').click();
  await button(admin, 'Back').click();
  await expect(heading(admin, 'Sabine Brandt')).toBeVisible();

  await button(worker, 'Edit').click();
  await input(worker, 'Phone').fill('030 23125101');
  await button(worker, 'Save').click();
  await Promise.all(
    [colleague, admin].map(async (page) => {
      await expect(screenOf(page)).toContainText('Changed just now by Anna Keller');
      await expect(screenOf(page)).toContainText('030 23125101');
    })
  );

  await button(worker, 'Restore Phone to 030 23125100').click();
  await expect(screenOf(colleague)).toContainText('030 23125100');
});
