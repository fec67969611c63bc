import path from 'node:path';
import { prepareDataFolder } from '../dataFolder.js';
import { closeDatabase, openDatabase } from '../db/sequelize.js';
import { checkArchive, restore } from '../services/backup/restore.js';
import { progressPrinter } from '../utils/progressPrinter.js';
import { formatInstantIn } from '../utils/zonedTime.js';

export const run = async (archive, { check }) => {
  const file = path.resolve(archive);
  const onProgress = progressPrinter();
  const manifest = await checkArchive(file, onProgress);
  console.log(`The archive is whole. Release ${manifest.release} made it on ${formatInstantIn(manifest.createdAt, 'UTC')} UTC.`);
  if (check) return;

  prepareDataFolder();
  await openDatabase();
  await restore(file, manifest, onProgress).finally(closeDatabase);
  console.log('The restore is complete. Start the server; everyone signs in again, with the password that they had then.');
};
