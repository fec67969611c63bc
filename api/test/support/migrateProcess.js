// A later release's server, starting on this one's data. With the argument `die` it is killed in the middle of its migration.
import { knownMigrations, migrate } from '../../src/db/migrate.js';
import { closeDatabase, openDatabase } from '../../src/db/sequelize.js';

const up = async (execute) => {
  await execute('ALTER TABLE entries RENAME COLUMN text TO body; CREATE TABLE novelties (id integer)');
  if (process.argv[2] !== 'die') return;
  await execute('CHECKPOINT');
  process.kill(process.pid, 'SIGKILL');
};

await openDatabase();
await migrate([...knownMigrations, { name: '29990101-0100-later', up }]);
await closeDatabase();
