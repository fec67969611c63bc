import { randomBytes } from 'node:crypto';
import { sql } from '../db/sql.js';
import { inTransaction } from '../db/transaction.js';
import { OperatorError } from '../errors.js';
import { writeLog } from './log.js';
import { hashPassword } from './passwords.js';
import { endSignInsOf } from './signIns.js';

/** Gives an account a password that lasts for one sign-in. */
export const resetPassword = async ({ email }) => {
  const password = randomBytes(10).toString('hex').match(/.{5}/g).join('-');
  const passwordHash = await hashPassword(password);
  await inTransaction(async () => {
    const user = await sql`
      UPDATE users SET "passwordHash" = ${passwordHash}, "mustChangePassword" = true, version = version + 1
      WHERE email = ${email.trim().toLowerCase()} AND active RETURNING id`.first();
    if (!user) throw new OperatorError(`No active account has the e-mail address ${email}.`);
    await endSignInsOf(user.id);
    // Whoever is locked out has usually used up their tries, and the counts do not say whose they are.
    await sql`DELETE FROM guesses`.run();
    await writeLog(null, 'reset password', { entity: 'user', recordId: user.id });
  });
  return { password };
};
