import fs from 'node:fs';
import path from 'node:path';
import { config } from '../config.js';
import { prepareDataFolder } from '../dataFolder.js';
import { readTables } from '../db/catalogue.js';
import { executedMigrations, refuseNewerData } from '../db/migrate.js';
import { closeDatabase, openDatabase } from '../db/sequelize.js';
import { OperatorError } from '../errors.js';
import { makeBackup } from './backup/makeBackup.js';
import { askServer, openChannel } from './controlChannel.js';
import { resetPassword } from './resetPassword.js';

const tasks = { backup: makeBackup, resetPassword };

const perform = ({ task, ...input }, options) => tasks[task](input, options);

/** Lets commands reach this server, where they cannot reach its database. Gives a function that stops it. */
export const serveTasks = async () => (config.embedded && !config.inMemory ? openChannel(perform) : () => {});

// A mistyped folder must not pass for an installation without records or files.
const requireInstallation = () => {
  if (fs.existsSync(config.embedded ? path.join(config.dataDir, 'database') : config.dataDir)) return;
  throw new OperatorError(`There is no installation in ${config.dataDir}. Use the same DATA_DIR and DATABASE_URL as the server.`);
};

// What another account wrote there, the server could not read afterwards.
const requireOwner = () => {
  if (!process.getuid || fs.statSync(config.dataDir).uid === process.getuid()) return;
  throw new OperatorError(`Run this command as the account that owns ${config.dataDir}.`);
};

const performHere = async (request, options) => {
  requireOwner();
  prepareDataFolder();
  await openDatabase();
  try {
    if (!(await readTables()).length) throw new OperatorError('The database is empty. Use the same DATA_DIR and DATABASE_URL as the server.');
    refuseNewerData(await executedMigrations());
    return await perform(request, options);
  } finally {
    await closeDatabase();
  }
};

/** Carries out a command's task: in the running server if that holds the database, and otherwise in this process. */
export const runTask = async (request, onProgress) => {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interruption.abort());
  const options = { onProgress, signal: interruption.signal };
  requireInstallation();
  return (config.embedded && (await askServer(request, options))) || performHere(request, options);
};
