import { randomUUID } from 'node:crypto';
import { pick, rowOf } from './support/cases.js';
import { accessibilityProblems, button, expect, input, screenOf, test } from './support/fixtures.js';

const addField = async (page, label, kind) => {
  await button(page, 'Add a field').click();
  await input(page, 'Label').fill(label);
  if (kind) await pick(page, 'Kind of answer', kind);
};

const saveAsFinal = async (page) => {
  await button(screenOf(page), 'Save as final').click();
  await button(page.getByRole('dialog'), 'Save as final').click();
};

test('an administrator builds a form, and a worker writes an entry on it', async ({ org, device }) => {
  const name = `Incident ${randomUUID().slice(0, 6)}`;
  const office = await device(org.admin, '/admin/procedures');
  await button(office, 'New procedure').click();
  await input(office, 'Name').fill(name);
  await addField(office, 'Kind', 'One choice');
  await addField(office, 'Hours missing', 'Number');
  await addField(office, 'Strain', 'Scale from 0 to 10');
  await office.getByRole('checkbox', { name: 'Required' }).click();
  await button(office, 'Move Strain up').click();
  await button(office, 'Save').click();
  await expect(office.getByText('A choice needs at least two options.').first()).toBeVisible();
  await input(office, 'Options').fill('Injury\nMissing');
  await expect(office.getByRole('group', { name: 'Preview' })).toContainText(/Kind.*Injury.*Missing.*Strain \(required\).*Hours missing/);
  expect(await accessibilityProblems(office)).toEqual([]);
  await button(office, 'Save').click();
  await expect(rowOf(office, name)).toContainText('3 fields');

  const anna = await org.addWorker();
  const { id } = await org.addCase([anna]);
  const page = await device(anna, `/cases/${id}`);
  await button(page, 'New entry').click();
  await page.getByRole('tab', { name: 'Technical' }).click();
  await pick(page, 'Form', name);
  await page.getByRole('radio', { name: 'Missing' }).click();
  await input(page, 'Hours missing').pressSequentially('1,5');
  await saveAsFinal(page);
  await expect(page.getByText('“Strain” needs an answer.').first()).toBeVisible();
  await page.getByRole('radio', { name: '0', exact: true }).click();
  await saveAsFinal(page);
  await expect(screenOf(page)).toContainText(/KindMissingStrain0 of 10Hours missing1\.5/);
});

test("the organisation's own field is filled in on a case and finds it", async ({ org, device }) => {
  const label = `School ${randomUUID().slice(0, 6)}`;
  const office = await device(org.admin, '/admin/case-fields');
  await addField(office, label);
  await button(office, 'Save').click();
  await expect(office).toHaveURL('/admin');

  const anna = await org.addWorker();
  const { id } = await org.addCase([anna]);
  await org.addCase([anna], { clientName: 'Jonas Weiß' });
  const page = await device(anna, `/case/${id}`);
  await input(page, label).fill('Görlitz Park');
  await button(page, 'Save').click();
  await input(page, 'Search cases').fill('goerl');
  await expect(rowOf(page, 'Mila Brandt')).toContainText(`${label}: Görlitz Park`);
  await expect(rowOf(page, 'Jonas Weiß')).toBeHidden();
});
