import { setUpOrganisation } from '../api/test/support/organisation.js';
import { startServer } from '../api/test/support/server.js';
import { openAdmin, pick, rowOf } from './support/cases.js';
import { button, expect, input, screenOf, test } from './support/fixtures.js';

let server;

test.afterEach(() => server?.stop());

test("in an empty organisation, a new case appears in its worker's list by itself @wide", async ({ device }) => {
  server = await startServer();
  const { admin, addWorker } = await setUpOrganisation(server);
  const worker = await device(await addWorker({ name: 'Wanda Berg' }), '/cases', { server });
  await expect(screenOf(worker).getByText('No cases assigned yet.')).toBeVisible();

  const page = await device(admin, '/', { server });
  await openAdmin(page, 'Case register');
  await button(page, 'New case').click();
  await input(page, "Client's name").fill('Client A');
  await pick(page, 'Staff', ['Wanda Berg']);
  await button(page, 'Save').click();

  await expect(rowOf(page, 'Client A')).toContainText('Wanda Berg');
  await expect(rowOf(worker, 'Client A')).toBeVisible({ timeout: 2000 });
});
