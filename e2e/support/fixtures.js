import { test as base, expect } from '@playwright/test';
import { setUpOrganisation } from '../../api/test/support/organisation.js';
import { startServer } from '../../api/test/support/server.js';
import { signIn } from './steps.js';

export { expect };
export * from './steps.js';

export const test = base.extend({
  /** One real server for many tests, as in the API tests. Each test adds its own people and cases. */
  org: [
    async ({}, use) => {
      const organisation = await setUpOrganisation(await startServer());
      await use(organisation);
      await organisation.server.stop();
    },
    { scope: 'worker' },
  ],

  /** `device(person, path)` opens the app in a browser of its own and signs in. A page error or a call to another host fails the test. */
  device: async ({ browser, org }, use) => {
    const contexts = [];
    const problems = [];
    await use(async (person, path = '/', { server = org.server, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (problem) => problems.push(problem.error().stack));
      context.on('request', (request) => !new RegExp(`^(${server.url}|blob:|data:|tel:)`).test(request.url()) && problems.push(request.url()));
      const page = await context.newPage();
      await page.goto(path);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
