import { Umzug } from 'umzug';
import { OperatorError } from '../errors.js';
import { importFolder } from '../utils/importFolder.js';
import { sequelize } from './sequelize.js';
import { sql } from './sql.js';
import { inTransaction } from './transaction.js';

const storage = {
  executed: async () => (await sql`SELECT name FROM migrations ORDER BY name`.all()).map(({ name }) => name),
  logMigration: ({ name }) => sql`INSERT INTO migrations (name) VALUES (${name})`.run(),
  unlogMigration: ({ name }) => sql`DELETE FROM migrations WHERE name = ${name}`.run(),
};

export const knownMigrations = await importFolder('db/migrations');

export const executedMigrations = storage.executed;

export const refuseNewerData = (executed, migrations = knownMigrations) => {
  if (executed.some((name) => !migrations.some((known) => known.name === name))) {
    throw new OperatorError('This data was written by a newer release. Install that release or a later one.');
  }
};

/** Brings the schema up to date, whole or not at all. Of several servers starting at once, the others wait. */
export const migrate = async (migrations = knownMigrations) => {
  const execute = (statements) => sequelize.query(statements, { raw: true });
  await inTransaction(async () => {
    await execute(`SELECT pg_advisory_xact_lock(hashtext('migrations')); CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
    refuseNewerData(await storage.executed(), migrations);
    await new Umzug({ migrations: migrations.map(({ name, up }) => ({ name, up: () => up(execute) })), storage, logger: undefined }).up();
  });
};
