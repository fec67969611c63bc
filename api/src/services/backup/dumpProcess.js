// Dumps the database in this process's settings, away from the process that serves users.
import { openDatabase } from '../../db/sequelize.js';
import { explainToOperator } from '../../utils/explainToOperator.js';
import { logFailure } from '../../utils/logFailure.js';
import { syncToDisk } from '../../utils/syncToDisk.js';
import { dump } from './dump.js';

const [file, filesFolder] = process.argv.slice(2);

process.once('disconnect', () => process.exit(1));

try {
  await openDatabase();
  await dump({ file, filesFolder }, (progress) => process.send({ progress }));
  syncToDisk(file);
  process.exit(0);
} catch (error) {
  const problem = explainToOperator(error);
  if (!problem) logFailure('Backup', error);
  process.send({ problem }, () => process.exit(1));
}
