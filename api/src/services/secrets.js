import { randomBytes } from 'node:crypto';
import { sql } from '../db/sql.js';

/** A random value, made on first use and shared by every server process on the database. */
export const secretNamed = async (name, bytes) => {
  await sql`INSERT INTO secrets (name, value) VALUES (${name}, ${randomBytes(bytes).toString('base64url')}) ON CONFLICT DO NOTHING`.run();
  return (await sql`SELECT value FROM secrets WHERE name = ${name}`.first()).value;
};
