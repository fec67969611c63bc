import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { config } from '../config.js';
import { isLocked } from '../db/locks.js';
import { sql } from '../db/sql.js';

const DELETIONS_PER_RUN = 200;

const root = () => path.join(config.dataDir, 'files');

export const pathOnDisk = (storagePath) => path.join(root(), storagePath);

const syncFolder = async (folder) => {
  // Windows cannot open a folder, and journals its names by itself.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
};

const writeDurably = async (target, content) => {
  const folder = path.dirname(target);
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  await fs.writeFile(target, content, { flag: 'wx', mode: 0o600 });
  const handle = await fs.open(target, 'r+');
  await handle.sync().finally(() => handle.close());
  await Promise.all([folder, root(), config.dataDir].map(syncFolder));
};

/** For a file that no record refers to yet, such as one whose record could not be saved. */
export const deleteStoredFile = (storagePath) => fs.rm(pathOnDisk(storagePath), { force: true });

/** Stores a buffer, text or stream under a random name, and gives that `storagePath` once it would survive a power cut. */
export const storeFile = async (content) => {
  const name = randomUUID();
  const storagePath = `${name.slice(0, 2)}/${name}`;
  try {
    await writeDurably(pathOnDisk(storagePath), content);
  } catch (error) {
    await deleteStoredFile(storagePath);
    throw error;
  }
  return storagePath;
};

export const readStoredFile = (storagePath) => fs.readFile(pathOnDisk(storagePath));

/** Marks a file for deletion as part of the current transaction, so that a rollback keeps it. */
export const discardStoredFile = (storagePath) => sql`INSERT INTO discarded_files VALUES (${storagePath}) ON CONFLICT DO NOTHING`.run();

export const deleteDiscardedFiles = async () => {
  const discarded = await sql`SELECT "storagePath" FROM discarded_files LIMIT ${DELETIONS_PER_RUN}`.all();
  // A running backup must find every file that its records name. What was discarded before it began is not among them.
  if (discarded.length && (await isLocked('backup'))) return;
  for (const { storagePath } of discarded) {
    await deleteStoredFile(storagePath);
    await sql`DELETE FROM discarded_files WHERE "storagePath" = ${storagePath}`.run();
  }
};
