import { expect, test } from './support/fixtures.js';
import { button, heading, input, screenOf } from './support/steps.js';

test("the browser's Back finds a list as it was left, with what changed meanwhile", async ({ org, device }) => {
  const [anna, ben] = [await org.addWorker(), await org.addWorker()];
  const { id: caseId } = await org.addCase([anna, ben], { clientName: 'Jonas Weiß' });
  await org.addCase([anna], { clientName: 'Jonna Lind' });
  const page = await device(anna, '/cases');
  const screen = screenOf(page);
  await input(screen, 'Search cases').fill('jon');
  await screen.getByText('Jonna Lind').click();
  await expect(heading(page, 'Jonna Lind')).toBeVisible();

  await ben.post('/entries', { caseId, type: 'daily', text: 'Phoned the school.', state: 'final' });
  await page.goBack();
  await expect(input(screen, 'Search cases')).toHaveValue('jon');
  await expect(screen.getByText('1 new')).toBeVisible();
});

test('a case that was refused does not come back from memory when the server cannot be reached', async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id: caseId } = await org.addCase([anna], { clientName: 'Amira Haddad' });
  const other = await org.addCase([], { clientName: 'Leon Müller' });
  const page = await device(anna, `/cases/${caseId}`);
  await expect(heading(page, 'Amira Haddad')).toBeVisible();
  await org.admin.delete(`/cases/${caseId}/members/${anna.id}`);
  await expect(screenOf(page).getByText('You are not on this case.')).toBeVisible();

  await page.route(`**/api/cases/${caseId}`, (route) => route.abort());
  await org.admin.put(`/cases/${other.id}/members/${anna.id}`, {});
  await expect(button(screenOf(page), 'Try again')).toBeVisible();
  await expect(heading(page, 'Amira Haddad')).toBeHidden();
});
