import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { HOUR, MINUTE } from '../../../common/dates.js';
import { config } from '../config.js';
import { isLocked } from '../db/locks.js';
import { identifier, sql } from '../db/sql.js';

export const everyMs = MINUTE;

let vacuumedAt = Date.now();

/** The embedded database has no background processes, so it never checkpoints, analyses or vacuums by itself. */
export const run = async () => {
  if (!config.embedded) return;
  const isVacuumDue = Date.now() - vacuumedAt > HOUR;
  if (isVacuumDue) vacuumedAt = Date.now();

  const tables = await sql`
    SELECT relname AS name, pg_relation_size(oid) / 8192 > relpages * 1.2 + 4 AS "hasGrown"
    FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace`.all();
  for (const { name, hasGrown } of tables) {
    if (isVacuumDue) await sql`VACUUM ${identifier(name)}`.run();
    if (hasGrown) await sql`ANALYZE ${identifier(name)}`.run();
    await letRequestsIn();
  }
  // A checkpoint recycles the write-ahead log, which a backup may still be copying.
  if (!(await isLocked('backup'))) await sql`CHECKPOINT`.run();
};
