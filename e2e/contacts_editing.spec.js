import { approve } from '../api/test/support/contacts.js';
import { button, expect, heading, input, screenOf, signIn, test } from './support/fixtures.js';

const approvedOnCase = async (org) => {
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  const grant = await approve(org, worker, caseId);
  const contact = await org.admin.post('/contacts', { caseId, name: 'Eva Vogt', role: 'Doctor', phone: '030 23125100', notes: 'About Mila' });
  return { worker, grant, contact, path: `/contacts/${contact.id}` };
};

test('an edit survives Back, a revocation and a colleague who saves first', async ({ org, device }) => {
  const { worker, grant, path } = await approvedOnCase(org);
  const page = await device(worker, path);
  await button(page, 'Edit').click();
  await input(page, 'Phone').fill('030 23125101');
  await input(page, 'Organisation').fill('Practice at the Park');
  await button(page, 'Close').click();
  await button(page.getByRole('dialog'), 'Keep editing').click();

  await org.admin.post(`/contact-grants/${grant.id}/revoke`, { reason: 'Ben keeps the list.' });
  await expect(screenOf(page)).toContainText('Dana Richter revoked it: “Ben keeps the list.”');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByRole('alert')).toContainText("needs an administrator's approval");
  await expect(input(page, 'Phone')).toHaveValue('030 23125101');

  await org.admin.post(`/contact-grants/${grant.id}/approve`);
  await org.admin.patch(path, { version: 1, phone: '030 23125999', email: 'vogt@example.org' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/030 23125999.*030 23125101/);
  await button(page, 'Keep mine').click();
  await expect(heading(page, 'Eva Vogt')).toBeVisible();
  expect(await worker.get(path)).toMatchObject({ phone: '030 23125101', organisation: 'Practice at the Park', email: 'vogt@example.org' });
});

test('a device that was offline catches up, and a former member loses the screen', async ({ org, device }) => {
  const { worker, contact, path } = await approvedOnCase(org);
  const page = await device(null, path);
  let line;
  let isCut = false;
  await page.routeWebSocket('**/api/live', (socket) => (isCut ? socket.close() : (line = socket).connectToServer()));
  await page.reload();
  await signIn(page, worker);
  await expect(button(page, 'Edit')).toBeVisible();
  await expect.poll(() => Boolean(line)).toBe(true);

  isCut = true;
  await line.close();
  await org.admin.patch(path, { version: 1, phone: '030 23125555' });
  isCut = false;
  await expect(screenOf(page)).toContainText('030 23125555');

  await org.admin.delete(`/cases/${contact.caseId}/members/${worker.id}`);
  await expect(screenOf(page)).toContainText('is not yours to see');
  await expect(screenOf(page)).not.toContainText('Eva Vogt');
});

test('a contact is found despite a typing error and copied to another case, where a duplicate is pointed out', async ({ org, device }) => {
  const { worker } = await approvedOnCase(org);
  const other = await org.addCase([worker], { clientName: 'Jonas Weiß' });
  await approve(org, worker, other.id);
  await org.admin.post('/contacts', { caseId: other.id, name: 'The practice', role: 'Reception', phone: '+49 30 23125100' });

  const page = await device(worker, '/contacts');
  await input(page, 'Search people').fill('vgot eva');
  await expect(screenOf(page).getByRole('link')).toHaveText([/Eva VogtDoctor of Mila Brandt/]);
  await screenOf(page).getByRole('link').click();
  await button(page, 'Copy to another case').click();
  await page.getByRole('radio', { name: 'Jonas Weiß' }).click();
  await expect(screenOf(page)).toContainText(/may already be among this case's contacts.*The practice/);
  await button(page, 'Save').click();
  await expect(page.getByText('Copied to Jonas Weiß.')).toBeVisible();
  expect(await worker.get(`/contacts?caseId=${other.id}&q=vogt`)).toMatchObject([{ role: 'Doctor', phone: '030 23125100', notes: null }]);
});

test('without a phone the number is shown for copying, and the call can be documented @desktop', async ({ org, device }) => {
  const { worker, path } = await approvedOnCase(org);
  const page = await device(worker, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Call 030 23125100').click();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('030 23125100');
  await button(page, 'Document this call').click();
  await expect(screenOf(page).getByRole('button', { name: /Participants.*Eva Vogt/ })).toBeVisible();
});
