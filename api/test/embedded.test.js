import fs from 'node:fs';
import path from 'node:path';
import { HOUR } from '../../common/dates.js';
import { lostEntries, onPostgres, useInstallations, via, writeEntries } from './support/installation.js';
import { eventually } from './support/live.js';
import { setUpOrganisation } from './support/organisation.js';

const { newSettings, start, launch, run } = useInstallations();

(onPostgres ? describe.skip : describe)('the embedded database', () => {
  let settings;
  let database;
  let server;
  let worker;
  let caseId;
  let leftByFirstStart;

  const addEntry = () => via(server, worker).post('/entries', { caseId, type: 'daily', text: 'Home visit.', state: 'final' });
  const count = async (query) => Number(Object.values((await server.sql(query))[0])[0]);

  beforeAll(async () => {
    settings = await newSettings();
    database = path.join(settings.DATA_DIR, 'database');
    const first = launch(['start'], settings);
    await eventually(() => fs.existsSync(`${database}.new`));
    await eventually(() => fs.existsSync(`${database}.new/base`) || fs.existsSync(database));
    await first.stop();
    leftByFirstStart = fs.readdirSync(settings.DATA_DIR);

    server = await start(settings);
    const org = await setUpOrganisation(server);
    worker = await org.addWorker();
    caseId = (await org.addCase([worker])).id;
  });

  test('starts after a kill in the middle of its first start', async () => {
    expect(leftByFirstStart.sort()).toEqual(['database.new', 'lock']);
    expect(await addEntry()).toMatchObject({ state: 'final' });
    expect(fs.existsSync(`${database}.new`)).toBe(false);
  });

  test('syncs its write-ahead log before each acknowledgement, and its tables at a checkpoint', async () => {
    for (let entries = 0; entries < 10; entries += 1) {
      await server.disk('watchSyncs');
      await addEntry();
      expect(await server.disk('countSyncs', `${database}/pg_wal`)).toBeGreaterThanOrEqual(1);
    }
    await server.sql('CHECKPOINT');
    expect(await server.disk('countSyncs', `${database}/base`)).toBeGreaterThanOrEqual(1);
  });

  test('logs whole pages, which recovery and the copy for a backup rely on', async () => {
    const [row] = await server.sql(`SELECT current_setting('full_page_writes') AS pages, current_setting('wal_level') AS level`);
    expect(row).toEqual({ pages: 'on', level: 'replica' });
  });

  test('refuses a second server on the same folder, and the first goes on', async () => {
    expect(await run(['start'], settings)).toMatchObject({
      code: 1,
      stderr: `Another server is already using the data folder ${settings.DATA_DIR}.\n`,
    });
    expect(await addEntry()).toMatchObject({ state: 'final' });
  });

  test('is checkpointed, analysed and vacuumed by a job', async () => {
    const checkpoint = `SELECT checkpoint_lsn - '0/0' FROM pg_control_checkpoint()`;
    const statistics = (column) => count(`SELECT ${column} FROM pg_class WHERE relname = 'log'`);
    await server.sql(`INSERT INTO log (at, action) SELECT 0, 'opened' FROM generate_series(1, 5000)`);
    const before = await count(checkpoint);

    await server.runJob('maintainEmbedded');
    expect(await count(checkpoint)).toBeGreaterThan(before);
    expect(await statistics('reltuples')).toBeGreaterThanOrEqual(5000);
    expect(await statistics('relallvisible')).toBe(0);

    await server.setClock(Date.now() + 2 * HOUR);
    await server.runJob('maintainEmbedded');
    await server.setClock(null);
    expect(await statistics('relallvisible')).toBeGreaterThan(0);
  });

  test('on a full disk stops with one line, and has lost nothing once there is room', async () => {
    const writing = writeEntries(via(server, worker), caseId);
    await eventually(() => writing.acknowledged.length > 20);
    await server.disk('failWrites');
    // A table that cannot grow only fails its own statement. The log that cannot be written is what stops the server.
    const lastWrite = via(server, worker).post('/auth/renew');
    await expect(lastWrite).rejects.toThrow();
    expect((await server.exited)[0]).toBe(1);
    await writing.stop();
    expect(server.output()).toMatch(/^The database stopped: .*No space left on device\. Check the disk's free space.*$/m);

    server = await start(settings);
    expect(await lostEntries(server, writing.acknowledged)).toEqual([]);
    expect(await addEntry()).toMatchObject({ state: 'final' });
  });

  test('is pinned to one release, and refuses the folder of another PostgreSQL major untouched', async () => {
    const read = (file) => JSON.parse(fs.readFileSync(file));
    expect(read('package.json').dependencies['@electric-sql/pglite']).toBe(read('node_modules/@electric-sql/pglite/package.json').version);

    await server.stop('SIGTERM');
    fs.writeFileSync(`${database}/PG_VERSION`, '17\n');
    const control = fs.readFileSync(`${database}/global/pg_control`);
    expect(await run(['start'], settings)).toMatchObject({ code: 1, stderr: expect.stringMatching(/^The database in .* has format 17, .*\n$/) });
    expect(fs.readFileSync(`${database}/global/pg_control`)).toEqual(control);
  });
});
