import which from 'which';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser for tests: the one in BROWSER_PATH or on PATH. Undefined leaves it to Playwright's own. */
export const findBrowser = () => process.env.BROWSER_PATH || names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
