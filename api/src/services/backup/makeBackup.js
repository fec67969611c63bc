import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { config } from '../../config.js';
import { filesFolder } from '../../dataFolder.js';
import { tryLock } from '../../db/locks.js';
import { OperatorError } from '../../errors.js';
import { explainToOperator } from '../../utils/explainToOperator.js';
import { unlessGone } from '../../utils/folders.js';
import { logFailure } from '../../utils/logFailure.js';
import { syncToDisk } from '../../utils/syncToDisk.js';
import { recordBackup } from './history.js';
import { requireRoom } from './room.js';
import { withSnapshot } from './snapshot.js';

const UNEXPLAINED = "The backup stopped unexpectedly. The server's log says where.";
const UNFINISHED = '.unfinished-backup';

const dumpInChild = async ({ file, dataDir, onProgress, signal }) => {
  signal.throwIfAborted();
  const child = fork(new URL('./dumpProcess.js', import.meta.url), [file, filesFolder], { env: { ...process.env, DATA_DIR: dataDir } });
  const kill = () => child.kill('SIGKILL');
  let problem;
  child.on('message', (message) => (message.progress ? onProgress(message.progress) : (problem = message.problem)));
  signal.addEventListener('abort', kill);
  const [code] = await once(child, 'close').finally(() => signal.removeEventListener('abort', kill));
  if (code !== 0) throw new OperatorError(problem ?? UNEXPLAINED);
};

/** Only a whole archive gets its real name. One that a killed server left unfinished is written over by the next. */
const writeBackup = async ({ file, onProgress, signal }) => {
  const folder = path.dirname(file);
  const unfinished = path.join(folder, UNFINISHED);
  await fs.mkdir(folder, { recursive: true });
  const dumpFrom = (dataDir) => dumpInChild({ file: unfinished, dataDir, onProgress, signal });
  try {
    await fs.rm(unfinished, { force: true });
    await requireRoom(folder, 0);
    onProgress('Reading the database');
    await (config.embedded ? withSnapshot(signal, dumpFrom) : dumpFrom(config.dataDir));
    signal.throwIfAborted();
    await fs.rename(unfinished, file);
    syncToDisk(folder);
    return (await fs.stat(file)).size;
  } finally {
    await fs.rm(unfinished, { force: true });
  }
};

const chooseFile = async (target, kind, startedAt) => {
  const found = target && (await unlessGone(fs.stat(target)));
  if (found && !found.isDirectory()) throw new OperatorError(`${target} already exists.`);
  if (target && !found) return target;
  return path.join(target ?? config.backupDir, `${kind}-${new Date(startedAt).toISOString().slice(0, 19).replaceAll(':', '')}Z.tar`);
};

const explain = (error) => {
  const problem = explainToOperator(error);
  if (!problem) logFailure('Backup', error);
  return problem ?? UNEXPLAINED;
};

/** Makes one archive, and notes the outcome for Admin. `target` is a file or a folder. Gives `{ file, bytes }`. */
export const makeBackup = async ({ target, nightly = false }, { onProgress = () => {}, signal: stopped }) => {
  if (config.inMemory) throw new OperatorError('A database in memory cannot be backed up.');
  const startedAt = Date.now();
  const file = await chooseFile(target, nightly ? 'nightly' : 'manual', startedAt);
  // While this is held, no stored file is deleted and the embedded database takes no checkpoint.
  const lock = await tryLock('backup');
  if (!lock) throw new OperatorError('Another backup is being made. Try again when it has finished.');
  const signal = AbortSignal.any([stopped, lock.lost]);
  try {
    const bytes = await writeBackup({ file, onProgress, signal });
    await recordBackup({ startedAt, nightly, file, bytes });
    return { file, bytes };
  } catch (error) {
    if (signal.aborted) throw new OperatorError('The backup was interrupted.');
    const problem = explain(error);
    await recordBackup({ startedAt, nightly, problem });
    throw new OperatorError(problem);
  } finally {
    await lock.release();
  }
};
