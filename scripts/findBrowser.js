import which from 'which';

const WHOLE = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const SHELL = 'chromium-headless-shell';

const find = (names) => process.env.BROWSER_PATH || names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** The browser in BROWSER_PATH or on PATH, a whole one if there is one. Undefined leaves it to Playwright's own. */
export const findBrowser = () => find([...WHOLE, SHELL]);

/** Prefers Chromium without its toolbars, which it would otherwise build for every window of every test. */
export const findTestBrowser = () => find([SHELL, ...WHOLE]);
