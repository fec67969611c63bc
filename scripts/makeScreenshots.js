// Draws the manual's pictures from the demo: node scripts/makeScreenshots.js
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import sharp from 'sharp';
import { launchBrowser } from '../e2e/support/browser.js';
import { button, input, screenOf, signIn } from '../e2e/support/steps.js';
import { lockAndHandOver } from '../e2e/support/together.js';
import './build.js';

const FOLDER = 'docs/pictures';
const PASSWORD = 'a password for pictures';
const GAP = 24;
const phone = { width: 390, height: 800 };
const desktop = { width: 1280, height: 800 };

const tap = (page, text) => screenOf(page).getByText(text).first().click();
const openCase = (page) => tap(page, 'Mila Brandt');
const inCase = (then) => ({
  path: '/cases',
  act: async (page) => {
    await openCase(page);
    await then?.(page);
  },
});

const writing = inCase(async (page) => {
  await button(page, 'New entry').click();
  await input(page, 'Text').fill('Home visit. We packed the school bag together and moved the alarm to 06:45.');
});

const clientRating = inCase(async (page) => {
  await button(page, 'Write together').click();
  await lockAndHandOver(page);
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: /^7/ }).click();
});

/** Each picture shows one person's screens side by side. */
const pictures = {
  case: ['anna', desktop, inCase()],
  substitute: ['ben', phone, inCase((page) => tap(page, 'Catch up')), inCase(), inCase((page) => tap(page, 'Contacts'))],
  'night-shift': [
    'selin',
    phone,
    { path: '/handover' },
    { path: '/', act: (page) => button(page, 'New entry for Linden House').click() },
    { path: '/calendar' },
  ],
  administrator: ['dana', desktop, { path: '/admin/reports' }],
  // Last, because it leaves drafts behind.
  caseworker: ['anna', phone, { path: '/' }, writing, inCase((page) => tap(page, 'Developments')), clientRating],
};

const photograph = async (browser, { url, person, viewport, path, act }) => {
  const page = await browser.newPage({ viewport, locale: 'en-GB', timezoneId: 'Europe/Berlin' });
  await page.goto(url + path);
  await signIn(page, { email: `${person}@example.org`, password: PASSWORD });
  await act?.(page);
  await page.mouse.move(0, 0);
  // Until the requests are answered and the last press has faded.
  await page.waitForTimeout(1500);
  const picture = await page.screenshot();
  await page.close();
  return picture;
};

const sideBySide = (screens, { width, height }) =>
  sharp({ create: { width: screens.length * (width + GAP) + GAP, height: height + 2 * GAP, channels: 3, background: '#dfe2e6' } })
    .composite(screens.map((screen, index) => ({ input: screen, left: GAP + index * (width + GAP), top: GAP })))
    .png({ palette: true });

const browser = await launchBrowser();
const demo = spawn(process.execPath, ['api/src/index.js', 'demo'], {
  env: { ...process.env, PORT: '0', DEMO_PASSWORD: PASSWORD },
  stdio: ['ignore', 'pipe', 'inherit'],
});
try {
  const [url] = String(await once(demo.stdout, 'data')).match(/http:\S+\d/);
  fs.mkdirSync(FOLDER, { recursive: true });
  for (const [name, [person, viewport, ...shots]] of Object.entries(pictures)) {
    const screens = [];
    for (const shot of shots) screens.push(await photograph(browser, { url, person, viewport, ...shot }));
    await sideBySide(screens, viewport).toFile(`${FOLDER}/${name}.png`);
  }
} finally {
  await browser.close();
  demo.kill();
}
