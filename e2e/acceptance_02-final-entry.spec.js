import { cardWith, dictate, saveAsFinal } from './support/entries.js';
import { accessibilityProblems, button, expect, screenOf, test } from './support/fixtures.js';

test('a dictated entry saved as final is read-only, offers Amend in place of Edit, and reaches a colleague @wide', async ({ org, device }) => {
  const [anna, ben] = [await org.addWorker({ name: 'Anna Keller' }), await org.addWorker()];
  const { id } = await org.addCase([anna, ben]);
  const [page, colleague] = await Promise.all([device(anna, `/cases/${id}`), device(ben, `/cases/${id}`)]);

  await button(screenOf(page), 'New entry').click();
  await dictate(page, 'Home visit. Mila went to school.');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Save draft').click();
  await expect(screenOf(colleague).getByText('Anna Keller has a draft')).toBeVisible();
  await expect(screenOf(colleague)).not.toContainText('Home visit');

  const edit = screenOf(page).getByRole('button', { name: /Your draft.*Edit/ });
  await edit.click();
  await dictate(page, ' All week.');
  await saveAsFinal(page, 'Mila Brandt');
  const text = 'Home visit. Mila went to school. All week.';
  await expect(button(cardWith(page, text), 'Amend')).toBeVisible();
  await expect(edit).toHaveCount(0);
  await expect(screenOf(page).getByRole('textbox')).toHaveCount(0);
  await expect(cardWith(colleague, text)).toContainText('New');
  await expect(screenOf(colleague).getByText('1 new since you last looked')).toBeVisible();

  await button(cardWith(colleague, text), 'Amend').click();
  await dictate(colleague, 'Not on Monday.');
  await saveAsFinal(colleague, 'Mila Brandt');
  await expect(cardWith(page, text)).toContainText(new RegExp(`Amendment · ${ben.name}.*Not on Monday`));
  expect(await accessibilityProblems(page)).toEqual([]);
});
