import axe from 'axe-core';

/** The screen in front. Covered ones stay in the page, so look for text inside this. */
export const screenOf = (page) => page.getByRole('main');

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const input = (within, label) => within.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

export const signIn = async (page, { email, password }) => {
  await input(page, 'E-mail address').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await heading(page, 'Sign in').waitFor({ state: 'hidden' });
};

/** Goes to one of the app's main parts, through More where a phone keeps it there. */
export const openTab = async (page, name) => {
  const link = (within, text) => within.getByRole('link', { name: new RegExp(`^${text}`) });
  const bar = page.getByRole('navigation', { name: 'Main' });
  await bar.waitFor();
  const isWide = page.viewportSize().width >= 900;
  if (name === 'More' && isWide) return bar.getByRole('link', { name: /Your account/ }).click();
  if (await link(bar, name).count()) return link(bar, name).click();
  if ((await link(bar, 'More').getAttribute('aria-current')) !== 'page') await link(bar, 'More').click();
  await link(bar, 'More').click();
  return link(screenOf(page), name).click();
};

/** What axe finds on the page as it is now, a line each. */
export const accessibilityProblems = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
};
