import fs from 'node:fs/promises';
import path from 'node:path';
import { addDays, HOUR, MINUTE } from '../../../common/dates.js';
import { config } from '../config.js';
import { isLocked } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { OperatorError } from '../errors.js';
import { latestBackups } from '../services/backup/history.js';
import { makeBackup } from '../services/backup/makeBackup.js';
import { dateIn, startOfDate } from '../utils/zonedTime.js';

export const everyMs = MINUTE;

const AFTER_MIDNIGHT_MS = 2 * HOUR;
const RETRY_AFTER_MS = HOUR;

const lastNight = (timeZone) => {
  const today = dateIn(Date.now(), timeZone);
  return [today, addDays(today, -1)].map((date) => startOfDate(date, timeZone) + AFTER_MIDNIGHT_MS).find((instant) => instant <= Date.now());
};

// A server that was switched off at night catches up when it is back.
const isDue = async () => {
  const organisation = await sql`SELECT "timeZone", "createdAt" FROM organisations`.first();
  if (!organisation || (await isLocked('backup'))) return false;
  const [last] = await latestBackups(sql`nightly`);
  if (last?.problem) return Date.now() - last.startedAt >= RETRY_AFTER_MS;
  return (last?.startedAt ?? organisation.createdAt) < lastNight(organisation.timeZone);
};

// Old archives go only once a new one is whole, and those made by hand never do.
const removeOldArchives = async (newest) => {
  const older = (await fs.readdir(config.backupDir)).filter((name) => /^nightly-[\dT-]+Z\.tar$/.test(name) && name !== path.basename(newest));
  const newestFirst = older.sort().reverse();
  for (const name of newestFirst.slice(config.backupsKept - 1)) await fs.rm(path.join(config.backupDir, name));
};

export const run = async ({ signal }) => {
  if (!config.backupsKept || !(await isDue())) return;
  try {
    await removeOldArchives((await makeBackup({ nightly: true }, { signal })).file);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(`The nightly backup failed. ${error.message}`);
  }
};
