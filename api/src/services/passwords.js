import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { sql } from '../db/sql.js';
import { throttled } from './throttle.js';

// Argon2id with 19 MiB and two passes. Keyboards differ in how they encode accents, hence the normal form.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** The active user with this e-mail address and password, or null. An unknown address takes as long as a wrong password. */
export const userWithPassword = async ({ email, password, address }) => {
  const user = await sql`SELECT id, "passwordHash" FROM users WHERE email = ${email} AND active`.first();
  decoyHash ??= hashPassword(randomUUID());
  const isRight = await throttled({ subject: email, address }, async () =>
    verify(user?.passwordHash ?? (await decoyHash), password.normalize('NFKC'))
  );
  return isRight ? user : null;
};
