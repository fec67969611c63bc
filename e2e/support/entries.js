import { button, expect, input, screenOf } from './fixtures.js';

export const textInput = (page) => input(screenOf(page), 'Text');

export const cardWith = (page, text) => screenOf(page).getByRole('article').filter({ hasText: text });

export const saveAsFinal = async (page, fileName) => {
  await button(screenOf(page), 'Save as final').click();
  await expect(page.getByRole('dialog')).toContainText(fileName);
  await button(page.getByRole('dialog'), 'Save as final').click();
};

/** Dictation puts whole phrases into the field, with no key pressed. */
export const dictate = async (page, phrase) => {
  await expect(textInput(page)).toBeFocused();
  await page.keyboard.insertText(phrase);
};

export const draftTextsOf = async (person) => (await person.get('/entries?state=draft')).map(({ text }) => text);
