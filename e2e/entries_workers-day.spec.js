import dayjs from 'dayjs';
import { dateIn } from '../api/src/utils/zonedTime.js';
import { addDays, HOUR } from '../common/dates.js';
import { cardWith, dictate, draftTextsOf, saveAsFinal, textInput } from './support/entries.js';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, test } from './support/fixtures.js';

test("a worker's day: visits, a late entry, a correction, the group's evening and a search @wide", async ({ org, device }) => {
  const anna = await org.addWorker({ name: 'Anna Keller' });
  const [mila, jonas] = [await org.addCase([anna]), await org.addCase([anna], { clientName: 'Jonas Weiß' })];
  await org.addGroup([anna], [mila, jonas]);
  await org.admin.post('/contacts', { caseId: mila.id, name: 'Sabine Brandt', role: 'Mother' });
  for (let hour = 1; hour <= 12; hour += 1) {
    await anna.post('/entries', { caseId: jonas.id, type: 'daily', state: 'final', text: `Round ${hour}`, occurredAt: Date.now() - hour * HOUR });
  }
  const page = await device(anna);
  const [screen, dialog] = [screenOf(page), page.getByRole('dialog')];
  const visit = `A & B <3\n\n${'Frau Müller came too. '.repeat(227)}\n\nThe end.`;

  await test.step('a visit, written from Home', async () => {
    await button(screen, 'New entry for Mila Brandt').click();
    await dictate(page, ' \uFFFC ');
    await button(screen, 'Save as final').click();
    await expect(screen.getByRole('alert')).toHaveText('Text is required.');
    await textInput(page).fill(visit);
    await screen.getByRole('switch', { name: 'Client took part' }).click();
    await screen.getByRole('button', { name: /^Participants/ }).click();
    await dialog.getByRole('checkbox', { name: 'Sabine Brandt' }).click();
    await input(dialog, 'Find or add a name').fill('Dr Neumann');
    await button(dialog, 'Done').click();
    await saveAsFinal(page, 'Mila Brandt');
    await expect(cardWith(page, 'A & B <3')).toContainText('Anna Keller · Client took part · With Sabine Brandt, Dr Neumann');
    expect(await screen.getByText('A & B <3').innerText()).toBe(visit);
    await screen.getByRole('switch', { name: 'Significant' }).click();
    await expect(cardWith(page, 'A & B <3')).toContainText('Significant');
    expect(await accessibilityProblems(page)).toEqual([]);
    await button(screen, 'Back').click();
  });

  await test.step('a visit of four days ago shows at once under its day', async () => {
    const day = addDays(dateIn(Date.now(), 'Europe/Berlin'), -4);
    await screen.getByRole('button', { name: /^Jonas Weiß/ }).click();
    await button(screen, 'New entry').click();
    await expect(textInput(page)).toHaveValue('');
    await dictate(page, 'Dentist appointment.');
    await screen.getByRole('button', { name: /^When/ }).click();
    await input(dialog, 'When, date').fill(day);
    await button(dialog, 'Done').click();
    await page.keyboard.press('Control+Enter');
    await expect(dialog).toContainText('Jonas Weiß');
    await page.keyboard.press('Control+Enter');
    await expect(cardWith(page, 'Dentist')).toBeInViewport();
    await expect(cardWith(page, 'Dentist')).toContainText('written 4 days later');
    await expect(screen.getByRole('heading', { name: dayjs(day).format('dddd D MMMM') })).toBeVisible();
    await button(page, 'Dismiss').click();
  });

  await test.step('it was the wrong client', async () => {
    await button(cardWith(page, 'Dentist'), 'Open the entry').click();
    await screen.getByRole('button', { name: /^Entered in error/ }).click();
    await input(dialog, 'Reason').fill('Wrong client.');
    await button(dialog, 'Mark as entered in error').click();
    await expect(cardWith(page, 'Reason: Wrong client.')).not.toContainText('Dentist');
    await button(screen, 'Show the original').click();
    await expect(cardWith(page, 'Reason: Wrong client.')).toContainText('Dentist');
    await openTab(page, 'Home');
  });

  await test.step("the group's evening, with a note for one client", async () => {
    await button(screen, 'New entry for Group North').click();
    await dictate(page, 'We cooked together.');
    await input(screen, 'Note for Mila Brandt').fill('Mila laid the table.');
    await saveAsFinal(page, 'Mila Brandt');
    await expect(heading(page, 'Group North')).toBeVisible();
    await expect(cardWith(page, 'We cooked together.')).not.toContainText('laid the table');
    await button(screen, 'Back').click();
  });

  await test.step('finding things again', async () => {
    await input(screen, 'Search cases, entries, people').fill('came muell');
    await expect(cardWith(page, 'Mila Brandt').getByRole('mark').first()).toHaveText('Müller');
    await input(screen, 'Search cases, entries, people').fill('dentist');
    await expect(screen.getByText('No entry matches.')).toBeVisible();
    await button(screen, 'Clear the search').click();

    await screen.getByRole('button', { name: /^Mila Brandt/ }).click();
    await expect(screen.getByRole('article')).toHaveCount(2);
    await input(screen, 'Search this file').fill('tab');
    await expect(screen.getByRole('article')).toHaveText([/Mila laid the table/]);
    await button(screen, 'Clear the search').click();
    await button(screen, 'Filter').click();
    await dialog.getByRole('checkbox', { name: 'Significant' }).click();
    await button(dialog, 'Done').click();
    await expect(screen.getByRole('article')).toHaveText([/A & B <3/]);
  });
  expect(await draftTextsOf(anna)).toEqual([]);
});
