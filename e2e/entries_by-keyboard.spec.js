import { cardWith, textInput } from './support/entries.js';
import { button, expect, heading, input, screenOf, test } from './support/fixtures.js';

const MOST_TABS = 30;

/** Presses Tab until the control has the focus, and checks on the way that the focus is never on something unseen. */
const tabTo = async (page, control) => {
  await control.waitFor();
  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.checkVisibility({ visibilityProperty: true }))).toBe(true);
  }
  await expect(control).toBeFocused();
};

const press = async (page, control, key = 'Enter') => {
  await tabTo(page, control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
};

test('a worker signs in, opens a case, writes, finalises and amends by keyboard alone @desktop', async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id: caseId } = await org.addCase([anna]);
  const page = await device(null);
  const [screen, dialog, { keyboard }] = [screenOf(page), page.getByRole('dialog'), page];

  await tabTo(page, input(page, 'E-mail address'));
  await keyboard.type(anna.email);
  await tabTo(page, input(page, 'Password'));
  await keyboard.type(`${anna.password}\n`);

  await press(page, screen.getByRole('button', { name: /^Mila Brandt/ }));
  await expect(heading(page, 'Mila Brandt')).toBeVisible();
  await press(page, button(screen, 'New entry'));
  await expect(textInput(page)).toBeFocused();
  await keyboard.type('Home visit.');

  await press(page, screen.getByRole('switch', { name: 'Client took part' }), 'Space');
  const participants = screen.getByRole('button', { name: /^Participants/ });
  await press(page, participants);
  await tabTo(page, input(dialog, 'Find or add a name'));
  await keyboard.type('Dr Neumann\n');
  await keyboard.press('Escape');
  await expect(participants).toBeFocused();

  await press(page, button(screen, 'Save as final'));
  await press(page, button(dialog, 'Save as final'));
  await press(page, button(cardWith(page, 'Home visit.'), 'Amend'));
  await expect(textInput(page)).toBeFocused();
  await keyboard.type('It was at school.');
  await keyboard.press('Control+Enter');
  await expect(dialog).toContainText('Mila Brandt');
  await keyboard.press('Control+Enter');

  await expect(heading(page, 'Mila Brandt')).toBeVisible();
  await expect(cardWith(page, 'Home visit.')).toContainText('It was at school.');
  expect(await anna.get(`/entries?caseId=${caseId}&amendments=false`)).toMatchObject([
    { state: 'final', text: 'Home visit.', clientParticipated: true, participants: ['Dr Neumann'], amendments: [{ text: 'It was at school.' }] },
  ]);
});
