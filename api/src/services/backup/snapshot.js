import fs from 'node:fs/promises';
import path from 'node:path';
import { config } from '../../config.js';
import { sql } from '../../db/sql.js';
import { listFolder, unlessGone } from '../../utils/folders.js';
import { requireRoom } from './room.js';

const CONTROL_FILE = 'global/pg_control';
const WAL_FOLDER = 'pg_wal';

const original = path.join(config.dataDir, 'database');
const snapshotDir = path.join(config.dataDir, 'snapshot');
const copy = path.join(snapshotDir, 'database');

const copyAll = async (entries, signal) => {
  for (const { name, isFolder } of entries) {
    signal.throwIfAborted();
    const [from, to] = [original, copy].map((root) => path.join(root, name));
    if (isFolder) await fs.mkdir(to, { recursive: true });
    else {
      await requireRoom(config.dataDir, (await unlessGone(fs.stat(from)))?.size ?? 0);
      await unlessGone(fs.copyFile(from, to, fs.constants.COPYFILE_FICLONE));
    }
  }
};

const isWal = ({ name }) => name.startsWith(WAL_FOLDER);

/**
 * Copies the embedded database while it goes on working, the way PostgreSQL's own base backup does: the control file
 * of a checkpoint first, then the tables, and last the write-ahead log, whose replay mends whatever changed meanwhile.
 */
const takeSnapshot = async (signal) => {
  await sql`CHECKPOINT`.run();
  const control = await fs.readFile(path.join(original, CONTROL_FILE));
  await fs.mkdir(copy, { recursive: true });
  await copyAll(
    (await listFolder(original)).filter((entry) => !isWal(entry)),
    signal
  );
  await copyAll(
    (await listFolder(original)).filter(isWal).sort((a, b) => (a.name < b.name ? -1 : 1)),
    signal
  );
  // Another checkpoint may have recycled a part of the log that the copy needs.
  return control.equals(await fs.readFile(path.join(original, CONTROL_FILE)));
};

const removeSnapshot = () => fs.rm(snapshotDir, { recursive: true, force: true, maxRetries: 5 });

/** Calls `work` with a data folder that holds a copy of the embedded database. */
export const withSnapshot = async (signal, work) => {
  try {
    do await removeSnapshot();
    while (!(await takeSnapshot(signal)));
    return await work(snapshotDir);
  } finally {
    await removeSnapshot();
  }
};
