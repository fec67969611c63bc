// Making and migrating an embedded database takes several times as long as opening one, so tests start from a copy.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const MIGRATIONS = 'api/src/db/migrations';
const CACHE = path.resolve('.cache/database');

const fingerprint = () =>
  ['package-lock.json', 'api/src/db/embedded.js', ...fs.readdirSync(MIGRATIONS).map((name) => path.join(MIGRATIONS, name))]
    .reduce((hash, file) => hash.update(file).update(fs.readFileSync(file)), createHash('sha256'))
    .digest('hex');

const prepare = async (folder) => {
  fs.mkdirSync(CACHE, { recursive: true });
  for (const name of fs.readdirSync(CACHE)) {
    if (!name.startsWith(path.basename(folder))) fs.rmSync(path.join(CACHE, name), { recursive: true, force: true });
  }
  const unfinished = fs.mkdtempSync(`${folder}.`);
  const env = { ...process.env, DATA_DIR: unfinished, DATABASE_URL: '' };
  await promisify(execFile)(process.execPath, ['api/test/support/prepareProcess.js'], { env });
  // Another worker may have been quicker.
  await fs.promises.rename(unfinished, folder).catch(() => fs.rmSync(unfinished, { recursive: true }));
};

/** An empty, migrated database, as a `folder` and as a `dump` to load into memory. It is made again when a migration changes. */
export const preparedDatabase = async () => {
  const folder = path.join(CACHE, fingerprint());
  if (!fs.existsSync(folder)) await prepare(folder);
  return { folder: path.join(folder, 'database'), dump: path.join(folder, 'database.tar') };
};
