import { DAY } from '../common/dates.js';
import { accessibilityProblems, expect, openTab, screenOf, test } from './support/fixtures.js';

test('Admin shows when the last backup succeeded, and why a later one failed @wide', async ({ org, device }) => {
  const record = (values) => org.server.sql('INSERT INTO backups ("startedAt", nightly, file, bytes, problem) VALUES ($1, true, $2, $3, $4)', values);
  await record([Date.now() - DAY, '/backups/nightly.tar', 5 * 1024 ** 2, null]);
  await record([Date.now(), null, null, 'There is not enough free space in /backups.']);

  const page = await device(org.admin);
  await openTab(page, 'Admin');
  const link = screenOf(page).getByRole('link', { name: /^Backups/ });
  await expect(link).toContainText('Check');
  await link.click();

  await expect(screenOf(page).getByText('The last backup failed. There is not enough free space in /backups.')).toBeVisible();
  await expect(screenOf(page).getByText('Nightly · 5.0 MB')).toBeVisible();
  await expect(screenOf(page).getByText('None yet')).toBeHidden();
  expect(await accessibilityProblems(page)).toEqual([]);
});
