import which from 'which';

const find = (names) => process.env.BROWSER_PATH || names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** The whole browser: the one in BROWSER_PATH or on PATH. Undefined leaves it to Playwright's own. */
export const findBrowser = () => find(['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']);

/** Chromium without its toolbars, which it would otherwise build for every window of every test. */
export const findTestBrowser = () => find(['chromium-headless-shell']) ?? findBrowser();
