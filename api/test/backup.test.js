import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { DAY, HOUR } from '../../common/dates.js';
import { readArchive, writeArchive } from '../src/services/backup/archive.js';
import { apiClient } from '../src/utils/apiClient.js';
import { keepWriting, lostEntries, onPostgres, useInstallations, via } from './support/installation.js';
import { eventually, listenAs } from './support/live.js';
import { PASSWORD, setUpOrganisation } from './support/organisation.js';
import { uploadForm } from './support/upload.js';

jest.setTimeout(180_000);

const { newFolder, newSettings, preparedSettings, start, launch, run } = useInstallations();

const AWKWARD_TEXT = 'Line one\r\n\tA & B <3 \\N "quoted" $1 \\u0041 {a,b} 🧡 مرحبا\n\n';
const scan = randomBytes(300_000);

let settings;
let org;
let worker;
let caseId;
let archive;

const addEntry = (text) => worker.post('/entries', { caseId, type: 'daily', text, state: 'final' });
const signInAt = async (server) => via(server, await apiClient(server.url).post('/auth/sign-in', { email: worker.email, password: PASSWORD }));

const rewritten = async (change) => {
  const entries = [];
  for await (const entry of readArchive(archive)) entries.push(entry);
  const file = path.join(newFolder(), 'changed.tar');
  await writeArchive(file, change(entries));
  return file;
};

beforeAll(async () => {
  settings = await preparedSettings();
  org = await setUpOrganisation(await start(settings));
  worker = await org.addWorker();
  caseId = (await org.addCase([worker], { birthDate: '2011-03-01' })).id;
  archive = path.join(newFolder(), 'backup.tar');
});

describe('a backup of a server that is in use', () => {
  let earlier;
  let kept;
  let deletedMeanwhile;
  let writtenMeanwhile;
  let statusMeanwhile;
  let result;
  let stopped;

  beforeAll(async () => {
    earlier = await addEntry(AWKWARD_TEXT);
    kept = await worker.post('/files', uploadForm({ caseId }, { content: scan }));
    deletedMeanwhile = await worker.post('/files', uploadForm({ caseId }, { content: 'soon deleted' }));
    const writing = keepWriting((number) => addEntry(`Visit ${number}`), 1);
    await eventually(() => writing.acknowledged.length > 20);

    const backup = launch(['backup', archive], settings);
    await eventually(() => backup.printed.stdout);
    const before = writing.acknowledged.length;
    await worker.delete(`/files/${deletedMeanwhile.id}`);
    statusMeanwhile = await org.admin.get('/admin/backups');
    await org.server.runJob('maintainEmbedded');
    result = await backup.finished;
    writtenMeanwhile = writing.acknowledged.length - before;
    expect(await writing.stop()).toEqual([]);
    earlier = [earlier, ...writing.acknowledged.slice(0, 20)];
  });

  test('shows progress, and users go on saving', () => {
    expect(result).toMatchObject({ code: 0, stderr: '', stdout: expect.stringMatching(/Writing entries: \d+ rows[^]*Writing files: [^]*complete/) });
    expect(writtenMeanwhile).toBeGreaterThan(10);
    expect(statusMeanwhile.running).toBe(true);
    expect(fs.readdirSync(path.dirname(archive))).toEqual(['backup.tar']);
    expect(fs.existsSync(path.join(settings.DATA_DIR, 'snapshot'))).toBe(false);
  });

  test('puts off the deletion of a file until it is done', async () => {
    const [{ storagePath }] = await org.server.sql('SELECT "storagePath" FROM discarded_files');
    const names = [];
    for await (const { name } of readArchive(archive)) names.push(name);
    expect(names).toContain(`files/${storagePath}`);
    await org.server.runJob('tidyFiles');
    expect(fs.existsSync(path.join(settings.DATA_DIR, 'files', storagePath))).toBe(false);
  });

  test('shows in Admin, and never overwrites a file', async () => {
    const status = await org.admin.get('/admin/backups');
    expect(status).toMatchObject({ running: false, overdue: false, lastSuccess: { file: archive, bytes: fs.statSync(archive).size } });
    expect(await run(['backup', archive], settings)).toMatchObject({ code: 1, stderr: `${archive} already exists.\n` });
  });

  test.each(onPostgres ? ['PostgreSQL', 'embedded'] : ['embedded'])('is restored whole, as of one instant, on %s', async (kind) => {
    const target = await newSettings({ embedded: kind === 'embedded' });
    expect(await run(['restore', archive], target)).toMatchObject({ code: 0, stderr: '' });
    const server = await start(target);

    expect((await via(server, worker).send('GET', '/me')).status).toBe(401);
    const restored = await signInAt(server);
    expect(await lostEntries(server, earlier)).toEqual([]);
    expect(await restored.get(`/entries/${earlier[0].id}`)).toEqual(await worker.get(`/entries/${earlier[0].id}`));
    expect(await restored.get(`/cases/${caseId}`)).toMatchObject({ birthDate: '2011-03-01' });
    expect((await restored.send('GET', `/files/${kept.id}/content`)).bytes.equals(scan)).toBe(true);

    // An entry and its line in the log are written together, to tables that are dumped one after the other.
    const logged = `SELECT "recordId" AS id FROM log WHERE entity = 'entry' AND action = 'created' ORDER BY 1`;
    expect(await server.sql(logged)).toEqual(await server.sql('SELECT id FROM entries ORDER BY 1'));

    const rules = `
      SELECT indexname::text AS name FROM pg_indexes WHERE schemaname = 'public'
      UNION ALL SELECT conname FROM pg_constraint WHERE contype = 'f'
      UNION ALL SELECT tgname || tgenabled::text FROM pg_trigger WHERE NOT tgisinternal`;
    const rulesOf = async (one) => (await one.sql(rules)).map(({ name }) => name).sort();
    expect(await rulesOf(server)).toEqual(await rulesOf(org.server));
    expect(await restored.post('/entries', { caseId, type: 'daily', text: 'After the restore.', state: 'final' })).toMatchObject({ state: 'final' });

    await server.stop('SIGTERM');
    expect(await run(['restore', archive], target)).toMatchObject({ code: 1, stderr: expect.stringMatching(/^The database is not empty.*\n$/) });
    stopped = target;
  });

  test('can be made of a stopped server too, and restored on the database of this run', async () => {
    const [, file] = (await run(['backup'], stopped)).stdout.match(/B\): (.*)\n$/);
    expect(path.dirname(file)).toBe(path.join(stopped.DATA_DIR, 'backups'));
    const target = await newSettings();
    expect(await run(['restore', file], target)).toMatchObject({ code: 0 });
    const server = await start(target);
    expect(await lostEntries(server, earlier)).toEqual([]);
    await server.stop();
  });
});

describe('restore refuses, before it touches anything,', () => {
  const expectRefusal = async (file, message) => {
    const target = await newSettings({ embedded: true });
    expect(await run(['restore', file], target)).toMatchObject({ code: 1, stderr: expect.stringContaining(message) });
    expect(fs.existsSync(target.DATA_DIR)).toBe(false);
  };

  test.each([
    ['is cut short', (bytes) => bytes.subarray(0, bytes.length - 2048)],
    ['has one changed byte', (bytes) => bytes.fill(255 - scan[0], bytes.indexOf(scan), bytes.indexOf(scan) + 1)],
    ['is something else', () => 'Dear all,\n'.repeat(200)],
  ])('an archive that %s', async (_, damage) => {
    const file = path.join(newFolder(), 'damaged.tar');
    fs.writeFileSync(file, damage(fs.readFileSync(archive)));
    await expectRefusal(file, 'is damaged, or is not a backup');
  });

  test('an archive with a path that leaves the data folder', async () => {
    await expectRefusal(await rewritten((entries) => [...entries, { name: 'files/../../out', content: Buffer.from('x') }]), 'is damaged');
  });

  test('an archive from a newer release', async () => {
    const newer = await rewritten(([{ name, content }, ...rest]) => [
      { name, content: Buffer.from(JSON.stringify({ ...JSON.parse(content), migrations: ['29990101-0100-later'] })) },
      ...rest,
    ]);
    await expectRefusal(newer, 'written by a newer release');
  });
});

describe('the nightly backup', () => {
  const older = ['nightly-2020-01-01T010000Z.tar', 'nightly-2020-01-02T010000Z.tar'];
  const byHand = 'manual-2020-01-01T120000Z.tar';
  // 02:00 in Berlin, in a winter that is still to come.
  const night = Date.UTC(new Date().getFullYear() + 2, 0, 10, 1);
  let folder;
  let server;

  const admin = async () => via(server, await apiClient(server.url).post('/auth/sign-in', { email: org.admin.email, password: PASSWORD }));
  const attemptsAfterJobAt = async (instant) => {
    await server.setClock(instant);
    await server.runJob('backUpNightly');
    return (await (await admin()).get('/admin/backups')).attempts.filter(({ nightly }) => nightly);
  };

  beforeAll(async () => {
    folder = newFolder();
    for (const name of [...older, byHand]) fs.writeFileSync(path.join(folder, name), 'an archive');
    await org.server.stop('SIGTERM');
    server = await start({ ...settings, BACKUP_DIR: folder, BACKUP_KEEP: '2' });
  });

  test('without room it fails, says why in Admin, and keeps the old archives', async () => {
    await server.disk('reportFullDisk', true);
    const problem = expect.stringContaining('There is not enough free space in');
    expect(await attemptsAfterJobAt(night)).toMatchObject([{ problem }]);
    await server.disk('reportFullDisk', false);
    expect(await (await admin()).get('/admin/backups')).toMatchObject({ overdue: true, folder, keep: 2 });
    expect(fs.readdirSync(folder).sort()).toEqual([byHand, ...older]);
    expect(server.output()).toContain('The nightly backup failed.');
  });

  test('is tried again after an hour, and then only the newest are kept', async () => {
    expect(await attemptsAfterJobAt(night + HOUR / 2)).toHaveLength(1);
    await server.setClock(night + 2 * HOUR);
    const live = await listenAs(server, await admin());
    const [{ file, problem }] = await attemptsAfterJobAt(night + 2 * HOUR);
    expect(problem).toBeNull();
    await live.waitFor('backup.changed');
    expect(fs.readdirSync(folder).sort()).toEqual([byHand, older[1], path.basename(file)]);
    expect(await run(['restore', '--check', file], {})).toMatchObject({ code: 0, stdout: expect.stringContaining('The archive is whole.') });
  });

  test('is made once a night', async () => {
    expect(await attemptsAfterJobAt(night + DAY - HOUR / 2)).toHaveLength(2);
    expect(await attemptsAfterJobAt(night + DAY)).toHaveLength(3);
  });
});
