import { dictate, draftTextsOf, textInput } from './support/entries.js';
import { button, expect, screenOf, test } from './support/fixtures.js';

test('in airplane mode the banner shows, saving is disabled and the text stays until it can be saved @wide', async ({ org, device }) => {
  const anna = await org.addWorker();
  const page = await device(anna, `/write?caseId=${(await org.addCase([anna])).id}`);
  const banner = screenOf(page).getByText('Offline — changes cannot be saved.');
  await dictate(page, 'In the lift.');

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await expect(button(page, 'Save draft')).toBeDisabled();
  await expect(button(page, 'Save as final')).toBeDisabled();
  await dictate(page, ' Still writing.');
  await button(page, 'Close').click();
  await button(page.getByRole('dialog'), 'Keep editing').click();
  await expect(textInput(page)).toHaveValue('In the lift. Still writing.');
  await expect(screenOf(page)).toContainText('Not saved');

  await page.context().setOffline(false);
  await expect(screenOf(page)).toContainText(/Draft saved \d\d:\d\d/);
  await expect(banner).toBeHidden();
  await expect(button(page, 'Save as final')).toBeEnabled();
  expect(await draftTextsOf(anna)).toEqual(['In the lift. Still writing.']);
});
