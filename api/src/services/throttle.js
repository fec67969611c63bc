import { createHash } from 'node:crypto';
import { MINUTE } from '../../../common/dates.js';
import { countOf } from '../../../common/text.js';
import { sql } from '../db/sql.js';
import { Refusal } from '../errors.js';

const GUESS_WINDOW_MS = 15 * MINUTE;

const digest = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

const count = (key, now) =>
  sql`
    INSERT INTO guesses (key, count, "resetsAt") VALUES (${key}, 1, ${now + GUESS_WINDOW_MS})
    ON CONFLICT (key) DO UPDATE SET
      count = CASE WHEN guesses."resetsAt" <= ${now} THEN 1 ELSE guesses.count + 1 END,
      "resetsAt" = CASE WHEN guesses."resetsAt" <= ${now} THEN excluded."resetsAt" ELSE guesses."resetsAt" END
    RETURNING count, "resetsAt"`.first();

const giveBack = (keys) => sql`UPDATE guesses SET count = count - 1 WHERE key = ANY(${keys})`.run();

const guess = async ({ subject, address }, check) => {
  // The tight limit is per address, so that a stranger's guesses do not easily lock the owner out.
  const allowances = [
    [digest(subject, address), 10],
    [digest(subject), 50],
    [digest(null, address), 300],
  ];
  const now = Date.now();
  const counted = [];
  for (const [key, allowed] of allowances) {
    const tries = await count(key, now);
    counted.push(key);
    if (tries.count > allowed) {
      await giveBack(counted);
      const wait = countOf(Math.ceil((tries.resetsAt - now) / MINUTE), 'minute');
      throw new Refusal(429, 'too_many_tries', `Too many wrong tries. Try again in ${wait}.`);
    }
  }

  const isRight = await check();
  if (isRight) await giveBack(counted);
  return isRight;
};

const lastInLine = new Map();

/**
 * Runs `check` as one guess at a secret. The guess is counted first, so that none slips past the limit, and given back
 * unless it was wrong. Call it outside a transaction: a rollback would forget the count.
 */
export const throttled = (guesser, check) => {
  // One device's tries take turns, or right ones that arrive together would use up each other's allowance.
  const line = digest(guesser.subject, guesser.address);
  const result = Promise.resolve(lastInLine.get(line)).then(() => guess(guesser, check));
  const leave = () => lastInLine.get(line) === turn && lastInLine.delete(line);
  const turn = result.then(leave, leave);
  lastInLine.set(line, turn);
  return result;
};
