// Backs the demo up into the tests' fixtures, with what the running demo answered beside it. Run it once for each release.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { countRows, readAnswer, signInTo } from '../api/test/support/releaseArchive.js';
import { DAY } from '../common/dates.js';

const password = 'the password of the archived demo';
const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'social-work-archive-'));
process.on('exit', () => fs.rmSync(dataDir, { recursive: true, force: true }));
Object.assign(process.env, { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: '', BACKUP_KEEP: '0', DEMO_PASSWORD: password });

const { startServer } = await import('../api/src/server.js');
const { sequelize } = await import('../api/src/db/sequelize.js');
const { seedDemo } = await import('../api/src/demo/seedDemo.js');
const { checkArchive } = await import('../api/src/services/backup/restore.js');
const { makeBackup } = await import('../api/src/services/backup/makeBackup.js');
const { release } = await import('../api/src/utils/release.js');

const { url, stop } = await startServer();
const { people, cases, groups } = await seedDemo(url);
const madeAt = Date.now();
const answers = {};

const readerFor = async ({ email }) => {
  const client = await signInTo(url, email, password);
  answers[email] ??= {};
  return async (address) => (answers[email][address] = await readAnswer(client, address));
};

const staffOn = ({ memberUserIds }) => Object.values(people).find(({ id }) => memberUserIds.includes(id));

const readFiles = async (read, place) => {
  for (const { id } of await read(`/files?${place}`)) await read(`/files/${id}/content`);
};

const administration = await readerFor(people.dana);
for (const list of ['organisation', 'users', 'roles', 'groups', 'procedures', 'time-categories', 'resources', 'contact-grants']) {
  await administration(`/${list}`);
}

for (const found of Object.values(cases)) {
  const read = await readerFor(staffOn(found));
  const place = `caseId=${found.id}`;
  await read(`/cases/${found.id}`);
  for (const list of ['entries', 'actions', 'contacts', 'time-records', 'proofs']) await read(`/${list}?${place}&limit=200`);
  for (const { id } of await read(`/goals?${place}`)) await read(`/ratings?goalId=${id}`);
  await read(`/appointments?${place}&from=${madeAt - 45 * DAY}&to=${madeAt + 45 * DAY}`);
  await readFiles(read, place);
}

for (const group of Object.values(groups)) {
  const read = await readerFor(staffOn(group));
  await read(`/entries?groupId=${group.id}&limit=200`);
  await readFiles(read, `groupId=${group.id}`);
}

const name = path.resolve('api/test/fixtures/archives', release);
fs.rmSync(`${name}.tar`, { force: true });
const { file } = await makeBackup({ target: `${name}.tar` }, { signal: new AbortController().signal });

// A restore ends every sign-in, and with it what belongs to one.
await sequelize.query('DELETE FROM sign_ins');
const tables = Object.keys((await checkArchive(file, () => {})).columns);
const rows = await countRows(async (statement) => (await sequelize.query(statement))[0], tables);
fs.writeFileSync(`${name}.json`, `${JSON.stringify({ madeAt, password, rows, answers })}\n`);
await stop();
console.log(`Wrote ${file}`);
