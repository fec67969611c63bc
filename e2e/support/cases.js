import { button, openTab, screenOf } from './steps.js';

export const openAdmin = async (page, part) => {
  await openTab(page, 'Admin');
  await screenOf(page)
    .getByRole('link', { name: new RegExp(`^${part}`) })
    .click();
};

/** The line of a list that starts with this name. */
export const rowOf = (page, name) => screenOf(page).getByRole('button', { name: new RegExp(`^${name}`) });

/** Opens the picker with this label and chooses one option, or with a list several. */
export const pick = async (page, label, choice) => {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  for (const name of [choice].flat()) {
    if (await dialog.getByRole('searchbox').count()) await dialog.getByRole('searchbox').fill(name);
    await dialog.getByRole(Array.isArray(choice) ? 'checkbox' : 'radio', { name, exact: true }).click();
  }
  if (Array.isArray(choice)) await button(dialog, 'Done').click();
};
