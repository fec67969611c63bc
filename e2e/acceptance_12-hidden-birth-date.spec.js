import { button, expect, heading, input, screenOf, test } from './support/fixtures.js';

test('a role without the birth date never sees it, and saving keeps it @wide', async ({ org, device }) => {
  const restricted = await org.addWorker({ rights: { 'case.birthDate': 'none', 'case.clientName': 'read' } });
  const colleague = await org.addWorker();
  const { id } = await org.addCase([restricted, colleague], { birthDate: '2011-03-01' });
  const birthDate = /2011|birth|born|\d years/i;

  const page = await device(restricted, `/cases/${id}`);
  await expect(heading(page, 'Mila Brandt')).toBeVisible();
  await expect(screenOf(page)).not.toContainText(birthDate);
  await button(page, 'Case details').click();
  await button(screenOf(page), "Edit the client's details").click();
  await expect(input(page, "Client's name")).not.toBeEditable();
  await expect(screenOf(page)).not.toContainText(birthDate);
  await input(page, 'Address').fill('Birkenweg 14');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(`/cases/${id}/details`);
  await expect(screenOf(page).getByText('Birkenweg 14')).toBeVisible();
  await expect(screenOf(page)).not.toContainText(birthDate);

  const inNewYork = await device(colleague, `/cases/${id}/details`, { timezoneId: 'America/New_York' });
  await expect(screenOf(inNewYork).getByText(/^1 Mar 2011 · \d+ years$/)).toBeVisible();
});
