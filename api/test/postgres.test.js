import { DAY } from '../../common/dates.js';
import { apiClient } from '../src/utils/apiClient.js';
import { lostEntries, onPostgres, useInstallations, via, writeEntries } from './support/installation.js';
import { eventually, listenAs } from './support/live.js';
import { setUpOrganisation } from './support/organisation.js';
import { startOwnPostgres, startRelay } from './support/postgres.js';
import { uploadForm } from './support/upload.js';

const { newFolder, start, run } = useInstallations();

(onPostgres ? describe : describe.skip)('two server processes on one PostgreSQL', () => {
  let postgres;
  let settings;
  let one;
  let two;
  let org;
  let worker;
  let caseId;

  const addEntry = (server) => via(server, worker).post('/entries', { caseId, type: 'daily', text: 'Home visit.', state: 'final' });
  const reconnect = (server, person) => eventually(() => listenAs(server, person).catch(() => null), 'a socket');
  const isHealthy = async (server) => (await apiClient(server.url).send('GET', '/health')).status === 200;
  const holdersOfJobs = () => postgres.asSuperuser(`SELECT pid FROM pg_locks WHERE locktype = 'advisory' AND objid = 1 AND objsubid = 2`);

  beforeAll(async () => {
    postgres = await startOwnPostgres();
    settings = { DATA_DIR: newFolder(), DATABASE_URL: postgres.url };
    [one, two] = await Promise.all([start(settings), start(settings)]);
    org = await setUpOrganisation(one);
    worker = await org.addWorker();
    caseId = (await org.addCase([worker])).id;
  });
  afterAll(() => postgres.remove());

  test('start at the same moment on an empty database, and both know the set-up', async () => {
    expect([one.output(), two.output()]).toEqual(['', '']);
    expect(await apiClient(two.url).get('/setup')).toEqual({ needed: false });
  });

  test('share tokens, records, files and events', async () => {
    const live = await listenAs(two, worker);
    const entry = await addEntry(one);
    await live.waitFor('entry.changed', entry.id);
    expect(await via(two, worker).get(`/entries/${entry.id}`)).toEqual(entry);

    const file = await worker.post('/files', uploadForm({ caseId }, { content: 'a letter' }));
    expect((await via(two, worker).send('GET', `/files/${file.id}/content`)).bytes.toString()).toBe('a letter');
  });

  test('let only one of two simultaneous edits of a version through', async () => {
    const { id, version } = await worker.post('/entries', { caseId, type: 'daily', text: 'Draft.' });
    const answers = await Promise.all([one, two].map((server) => via(server, worker).send('PATCH', `/entries/${id}`, { version, text: server.url })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('end a sign-in in both', async () => {
    const leaving = await org.signIn(worker);
    const live = await listenAs(two, leaving);
    await leaving.post('/auth/sign-out');
    expect(await live.closed).toBe(4401);
    expect((await via(two, leaving).send('GET', '/me')).status).toBe(401);
  });

  test('count wrong passwords together', async () => {
    const guess = (server) => apiClient(server.url).send('POST', '/auth/sign-in', { email: 'someone@example.org', password: 'a guess' });
    const answers = await Promise.all(Array.from({ length: 16 }, (_, index) => guess(index % 2 ? one : two)));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(6);
  });

  test('make one nightly backup between them', async () => {
    const both = await Promise.all([1, 2].map(() => start({ ...settings, BACKUP_KEEP: '7', START_CLOCK_AT: Date.now() + DAY })));
    await Promise.all(both.map((server) => server.runJob('backUpNightly')));
    await both[1].runJob('backUpNightly');
    await Promise.all(both.map((server) => server.stop()));
    expect((await org.admin.get('/admin/backups')).attempts).toMatchObject([{ nightly: true, problem: null }]);
  });

  test.each([
    ['is restarted', 'SIGINT'],
    ['crashes', 'SIGQUIT'],
  ])('when PostgreSQL %s, say so meanwhile, lose nothing, and send events again', async (_, signal) => {
    const before = await listenAs(two, worker);
    const writing = writeEntries(worker, caseId);
    await eventually(() => writing.acknowledged.length > 20);
    await postgres.stop(signal);

    for (const failure of await writing.stop()) expect(failure).toMatch(/answered 503: The database cannot be reached/);
    expect(await worker.send('GET', '/cases')).toMatchObject({ status: 503, error: { code: 'unavailable' } });
    expect(await isHealthy(two)).toBe(false);

    // The app reloads its screen on reconnecting, which makes up for events that were missed.
    expect(await before.closed).toBe(1013);
    await expect(listenAs(two, worker)).rejects.toThrow('503');

    await postgres.start();
    await eventually(() => isHealthy(one));
    expect(await lostEntries(one, writing.acknowledged)).toEqual([]);
    const after = await reconnect(two, worker);
    expect(await after.waitFor('entry.changed', (await addEntry(one)).id)).toMatchObject({ caseId });
  });

  test('leave scheduled work to one, and another takes over when that dies', async () => {
    await eventually(async () => (await holdersOfJobs()).length === 1);
    await org.admin.put(`/cases/${caseId}/members/${worker.id}`, { until: '2100-01-01' });
    // Only this process finds the assignment lapsed, so it ends once this one runs the jobs.
    const successor = await start({ ...settings, START_CLOCK_AT: Date.UTC(2101, 0, 1) });
    expect(await successor.sql('SELECT until FROM case_members')).toHaveLength(1);
    await Promise.all([one.stop(), two.stop()]);
    await eventually(async () => !(await successor.sql('SELECT 1 FROM case_members')).length, 'the lapsed assignment to end');
    expect(await holdersOfJobs()).toHaveLength(1);
    await successor.stop();
  });

  test('notice when the connection that carries events goes silent', async () => {
    const relay = await startRelay(postgres.port);
    const server = await start({ ...settings, DATABASE_URL: postgres.url.replace(postgres.port, relay.port), HEARTBEAT_SECONDS: '2' });
    const before = await listenAs(server, org.admin);
    relay.silence('LISTEN');
    expect(await before.closed).toBe(1013);

    const after = await reconnect(server, org.admin);
    await after.waitFor('group.changed', (await via(server, org.admin).post('/groups', { name: 'Group South' })).id);
    await server.stop();
    await relay.close();
  });

  test("a database that is not the user's own, or not in UTF8, gives one line", async () => {
    await postgres.asSuperuser('CREATE DATABASE other');
    await postgres.asSuperuser(`CREATE DATABASE latin OWNER socialwork TEMPLATE template0 ENCODING LATIN1 LOCALE 'C'`);
    const startOn = async (name) => (await run(['start'], { ...settings, DATABASE_URL: postgres.url.replace(/\w+$/, name) })).stderr;
    expect(await startOn('other')).toBe('The user in DATABASE_URL lacks a privilege. Make it the owner of the database.\n');
    expect(await startOn('latin')).toBe('The database in DATABASE_URL must have the encoding UTF8, and has LATIN1.\n');
  });

  test('a user who only owns the database can restore into it', async () => {
    await postgres.asSuperuser('CREATE DATABASE restored OWNER socialwork');
    const [, file] = (await run(['backup'], settings)).stdout.match(/B\): (.*)\n$/);
    const target = { DATA_DIR: newFolder(), DATABASE_URL: postgres.url.replace(/\w+$/, 'restored') };
    expect(await run(['restore', file], target)).toMatchObject({ code: 0, stderr: '' });
  });
});
