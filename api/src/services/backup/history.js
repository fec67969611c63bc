import { DAY } from '../../../../common/dates.js';
import { config } from '../../config.js';
import { isLocked } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { announce } from '../live/announce.js';

const ATTEMPTS_SHOWN = 10;
const OVERDUE_AFTER_MS = 2 * DAY;

export const recordBackup = async ({ startedAt, nightly, file = null, bytes = null, problem = null }) => {
  await sql`INSERT INTO backups ("startedAt", nightly, file, bytes, problem) VALUES (${startedAt}, ${nightly}, ${file}, ${bytes}, ${problem})`.run();
  await announce({ event: 'backup.changed', id: null }, { holdersOf: 'admin.settings' });
};

export const latestBackups = (condition, count = 1) => sql`SELECT * FROM backups WHERE ${condition} ORDER BY id DESC LIMIT ${count}`.all();

export const backupStatus = async () => {
  const [lastSuccess = null] = await latestBackups(sql`problem IS NULL`);
  const { createdAt } = await sql`SELECT "createdAt" FROM organisations`.first();
  return {
    folder: config.backupDir,
    keep: config.backupsKept,
    running: await isLocked('backup'),
    overdue: Date.now() - (lastSuccess?.startedAt ?? createdAt) > OVERDUE_AFTER_MS,
    lastSuccess,
    attempts: await latestBackups(sql`TRUE`, ATTEMPTS_SHOWN),
  };
};
