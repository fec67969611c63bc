import { DAY, HOUR } from '../../../common/dates.js';
import { sql } from '../db/sql.js';

export const everyMs = HOUR;

// A device that was handed to a client can be unlocked for a while after its token ran out.
export const run = async () => {
  await sql`DELETE FROM sign_ins WHERE "expiresAt" < ${Date.now() - 7 * DAY}`.run();
  await sql`DELETE FROM guesses WHERE "resetsAt" < ${Date.now()}`.run();
};
