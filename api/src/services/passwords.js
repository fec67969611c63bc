import { createHash, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE } from '../../../common/dates.js';
import { countOf } from '../../../common/text.js';
import { sql } from '../db/sql.js';
import { Refusal } from '../errors.js';

const GUESS_WINDOW_MS = 15 * MINUTE;

// Argon2id with 19 MiB and two passes. Keyboards differ in how they encode accents, hence the normal form.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/**
 * Runs `check` as one guess at a secret. The guess is counted first, so that parallel ones cannot slip past the limit,
 * and given back if it was right. Call it outside a transaction: a rollback would forget the count.
 */
export const throttled = async ({ subject, address }, check) => {
  const digest = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
  // The tight limit is per address, so that a stranger's guesses do not easily lock the owner out.
  const allowances = [
    [digest(subject, address), 10],
    [digest(subject), 50],
    [digest(null, address), 300],
  ];
  const now = Date.now();
  for (const [key, allowed] of allowances) {
    const { count, resetsAt } = await sql`
      INSERT INTO guesses (key, count, "resetsAt") VALUES (${key}, 1, ${now + GUESS_WINDOW_MS})
      ON CONFLICT (key) DO UPDATE SET
        count = CASE WHEN guesses."resetsAt" <= ${now} THEN 1 ELSE guesses.count + 1 END,
        "resetsAt" = CASE WHEN guesses."resetsAt" <= ${now} THEN excluded."resetsAt" ELSE guesses."resetsAt" END
      RETURNING count, "resetsAt"`.first();
    if (count > allowed) {
      throw new Refusal(429, 'too_many_tries', `Too many wrong tries. Try again in ${countOf(Math.ceil((resetsAt - now) / MINUTE), 'minute')}.`);
    }
  }

  const isRight = await check();
  if (isRight) await sql`UPDATE guesses SET count = count - 1 WHERE key = ANY(${allowances.map(([key]) => key)})`.run();
  return isRight;
};

/** The active user with this e-mail address and password, or null. An unknown address takes as long as a wrong password. */
export const userWithPassword = async ({ email, password, address }) => {
  const user = await sql`SELECT id, "passwordHash" FROM users WHERE email = ${email} AND active`.first();
  decoyHash ??= hashPassword(randomUUID());
  const isRight = await throttled({ subject: email, address }, async () =>
    verify(user?.passwordHash ?? (await decoyHash), password.normalize('NFKC'))
  );
  return isRight ? user : null;
};
