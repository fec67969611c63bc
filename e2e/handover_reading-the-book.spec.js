import { uploadForm } from '../api/test/support/upload.js';
import { cardWith } from './support/entries.js';
import { accessibilityProblems, button, expect, screenOf, test } from './support/fixtures.js';

test('the next shift finds what is unread, marks it, and sees news arrive @wide', async ({ org, device }) => {
  const [day, night] = [await org.addWorker(), await org.addWorker()];
  const [mila, jonas] = [await org.addCase([day, night]), await org.addCase([day], { clientName: 'Jonas Weiß' })];
  const house = await org.addGroup([day, night], [mila, jonas], { name: 'Linden House' });
  const write = (fields) => day.post('/entries', { type: 'handover', state: 'final', ...fields });
  const first = await write({ caseId: mila.id, text: 'Mila is back at ten.' });
  await write({ caseId: jonas.id, text: 'Only for those on the case.' });
  await write({ groupId: house.id, text: 'The washing machine is broken.' });
  await day.post('/files', uploadForm({ caseId: mila.id }, { name: 'plan.txt', content: 'plan' }));

  const page = await device(night);
  const markers = button(screenOf(page), 'Mark as read');
  const navigation = page.getByRole('navigation', { name: 'Main' });
  await expect(navigation).toContainText('3');
  await screenOf(page).getByRole('button', { name: 'Unread in the handover book 3' }).click();
  await expect(markers).toHaveCount(3);
  await expect(screenOf(page).getByRole('button', { name: /^plan\.txt/ })).toContainText('Mila Brandt');
  await expect(screenOf(page)).not.toContainText('Jonas');
  expect(await accessibilityProblems(page)).toEqual([]);

  await markers.last().click();
  await expect(navigation).toContainText('2');
  await page.getByRole('tab', { name: 'My cases' }).click();
  await expect(cardWith(page, 'washing machine')).toBeHidden();
  await expect(markers).toHaveCount(1);
  await button(page, 'Mark all read').click();
  await expect(markers).toHaveCount(0);

  await page.getByRole('tab', { name: 'Linden House' }).click();
  await expect(markers).toHaveCount(1);
  await write({ amendsId: first.id, text: 'At eleven.' });
  await expect(screenOf(page).getByRole('article').first()).toContainText('At eleven.');
  await expect(markers).toHaveCount(2);
});
