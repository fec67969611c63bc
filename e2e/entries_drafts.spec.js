import { cardWith, dictate, draftTextsOf, saveAsFinal, textInput } from './support/entries.js';
import { button, expect, input, screenOf, signIn, test } from './support/fixtures.js';

test('a draft is saved every ten seconds and on leaving, takes in another device’s words, and an empty one is not kept', async ({ org, device }) => {
  const anna = await org.addWorker();
  await org.addCase([anna]);
  const page = await device(anna);
  const screen = screenOf(page);
  for (let round = 0; round < 3; round += 1) {
    await button(screen, 'New entry for Mila Brandt').click();
    await screen.getByRole('tab', { name: 'Handover' }).click();
    await button(screen, 'Close').click();
  }
  expect(await draftTextsOf(anna)).toEqual([]);

  await page.clock.install();
  await button(screen, 'New entry for Mila Brandt').click();
  await dictate(page, 'First words.');
  await page.clock.fastForward(10_000);
  await expect(screen).toContainText('Draft saved');
  expect(await draftTextsOf(anna)).toEqual(['First words.']);

  await dictate(page, ' Last words.');
  await page.goBack();
  await screen.getByRole('button', { name: /^Draft for Mila Brandt/ }).click();
  expect(await draftTextsOf(anna)).toEqual(['First words. Last words.']);

  await dictate(page, ' From here.');
  const [{ id, version }] = await anna.get('/entries?state=draft');
  await anna.patch(`/entries/${id}`, { version, text: 'First words. Last words. From elsewhere.' });
  await expect(screen.getByRole('alert')).toContainText('Both texts are kept');
  await dictate(page, ' And on.');
  await expect(textInput(page)).toHaveValue('First words. Last words. From elsewhere.\n\nFrom here. And on.');

  await textInput(page).fill('');
  await button(screen, 'Close').click();
  await expect(button(screen, 'New entry for Mila Brandt')).toBeVisible();
  expect(await draftTextsOf(anna)).toEqual([]);
});

test('unsaved text outlasts the sign-in, and closing the tab asks first', async ({ org, device }) => {
  const anna = await org.addWorker();
  const page = await device(anna, `/write?caseId=${(await org.addCase([anna])).id}`);
  await textInput(page).click();
  await dictate(page, 'Half a sen');
  await org.server.sql('DELETE FROM sign_ins WHERE "userId" = $1', [anna.id]);
  await button(page, 'Save draft').click();
  await input(page, 'Password').fill(anna.password);

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  await button(page, 'Unlock').click();
  await expect(textInput(page)).toHaveValue('Half a sen');
  await expect(screenOf(page)).toContainText('Draft saved');
  await page.reload();
  await signIn(page, anna);
  await expect(textInput(page)).toHaveValue('Half a sen');
});

test('at half past midnight in Berlin a new entry is filed under the new day', async ({ org, device }) => {
  const anna = await org.addWorker();
  const page = await device(anna);
  await org.addCase([anna]);
  await page.clock.setFixedTime(Date.parse('2024-07-01T00:30+02:00'));
  await button(screenOf(page), 'New entry for Mila Brandt').click();
  await dictate(page, 'Night shift.');
  await saveAsFinal(page, 'Mila Brandt');
  await expect(cardWith(page, 'Night shift.')).toContainText('00:30');
  await expect(screenOf(page).getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('an entry opened from an appointment starts with its time and colleagues, and is no draft while untouched', async ({ org, device }) => {
  const [anna, ben] = [await org.addWorker(), await org.addWorker({ name: 'Ben Okafor' })];
  const { id: caseId } = await org.addCase([anna, ben]);
  const { id: categoryId } = await org.admin.post('/time-categories', { name: `Visits of ${anna.id}` });
  const [start, end] = ['09:15', '10:00'].map((time) => Date.parse(`2024-03-04T${time}+01:00`));
  const { id } = await anna.post('/appointments', { title: 'Visit', start, end, categoryId, participantUserIds: [anna.id, ben.id] });
  const page = await device(anna, `/write?caseId=${caseId}&appointmentId=${id}`);

  await expect(screenOf(page)).toContainText(/Nothing to save yet.*4 Mar 2024, 09:15.*ParticipantsBen Okafor/);
  await button(page, 'Save draft').click();
  await expect(textInput(page)).toBeHidden();
  expect(await draftTextsOf(anna)).toEqual([]);
});
