import { config } from '../config.js';
import { sequelize } from './sequelize.js';
import { sql } from './sql.js';

// Locks that outlast a transaction, and hold for all processes on the database. They go when their process does.
const keys = { jobs: 1, backup: 2 };
const OUR_LOCKS = 0x535744;

const heldHere = new Set();

const tryInProcess = async (name) => {
  if (heldHere.has(name)) return null;
  heldHere.add(name);
  return { lost: new AbortController().signal, release: async () => heldHere.delete(name) };
};

const tryOnPostgres = async (name) => {
  const pool = sequelize.connectionManager;
  const connection = await pool.getConnection();
  let isTaken = false;
  try {
    isTaken = (await connection.query('SELECT pg_try_advisory_lock($1, $2) AS taken', [OUR_LOCKS, keys[name]])).rows[0].taken;
  } finally {
    if (!isTaken) pool.releaseConnection(connection);
  }
  if (!isTaken) return null;

  const loss = new AbortController();
  connection.once('end', () => loss.abort());
  return { lost: loss.signal, release: () => pool.destroyConnection(connection) };
};

/** Null if someone holds the lock. Otherwise `release`, and a signal `lost` for when the database has let go of it. */
export const tryLock = config.embedded ? tryInProcess : tryOnPostgres;

export const isLocked = async (name) => {
  if (config.embedded) return heldHere.has(name);
  return Boolean(
    await sql`
      SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND locktype = 'advisory' AND classid = ${OUR_LOCKS} AND objid = ${keys[name]} AND objsubid = 2`.first()
  );
};
