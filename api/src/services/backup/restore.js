import fs from 'node:fs/promises';
import path from 'node:path';
import { config } from '../../config.js';
import { filesFolder } from '../../dataFolder.js';
import { readKeysAndIndexes, readTables } from '../../db/catalogue.js';
import { knownMigrations, migrate, refuseNewerData } from '../../db/migrate.js';
import { sequelize } from '../../db/sequelize.js';
import { identifier, joinSql, sql } from '../../db/sql.js';
import { inTransaction } from '../../db/transaction.js';
import { OperatorError } from '../../errors.js';
import { listFiles, listFolder } from '../../utils/folders.js';
import { syncToDisk } from '../../utils/syncToDisk.js';
import { FORMAT, MANIFEST, readArchive, unpackRows } from './archive.js';

const execute = (statement, bind) => sequelize.query(statement, { raw: true, bind });

/** Reads the whole archive, and gives its manifest and the number of its entries. */
export const checkArchive = async (file, onProgress) => {
  let manifest;
  let entries = 0;
  for await (const { name, content } of readArchive(file)) {
    if (name === MANIFEST) manifest = content;
    entries += 1;
    onProgress(`Checking the archive: ${entries} parts`);
  }
  const described = JSON.parse(manifest);
  if (described.format > FORMAT) throw new OperatorError(`This archive needs release ${described.release} or a later one.`);
  refuseNewerData(described.migrations);
  return { ...described, entries };
};

const requireEmptyTarget = async () => {
  if ((await readTables()).length) {
    const advice = config.embedded ? 'Set DATA_DIR to a new folder' : 'Set DATABASE_URL to a new database';
    throw new OperatorError(`The database is not empty, and a restore never overwrites. ${advice}.`);
  }
  if ((await listFiles(filesFolder)).length) {
    throw new OperatorError(`${filesFolder} is not empty, and a restore never overwrites. Set DATA_DIR to a new folder.`);
  }
};

const insertRows = (table, names, rows) => {
  const quoted = (name) => sequelize.getQueryInterface().quoteIdentifier(name);
  const values = names.map((name, index) => `(stored ->> ${index})::${table.columns.find((column) => column.name === name).type}`);
  return execute(
    `INSERT INTO ${quoted(table.name)} (${names.map(quoted)}) OVERRIDING SYSTEM VALUE SELECT ${values} FROM jsonb_array_elements($1) AS stored`,
    [rows]
  );
};

const writeFile = async (name, content) => {
  const file = path.join(filesFolder, name);
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(file, content);
};

const continueSequences = async ({ name, columns }) => {
  for (const column of columns.filter(({ sequence }) => sequence)) {
    await sql`SELECT setval(${column.sequence}, max(${identifier(column.name)})) FROM ${identifier(name)}`.run();
  }
};

/** Rows go in as they were stored: in any order, and past the triggers, whose work is in the archive too. */
const withoutRules = async (tables, load) => {
  const rules = await readKeysAndIndexes();
  for (const { drop } of rules) await execute(drop);
  for (const { name } of tables) await sql`ALTER TABLE ${identifier(name)} DISABLE TRIGGER USER`.run();
  await load();
  for (const { name } of tables) await sql`ALTER TABLE ${identifier(name)} ENABLE TRIGGER USER`.run();
  for (const { create } of rules) await execute(create);
};

const load = async (file, manifest, onProgress) => {
  const tables = (await readTables()).filter(({ name }) => name in manifest.columns);
  await withoutRules(tables, async () => {
    // A migration may have put in rows of its own.
    await sql`TRUNCATE ${joinSql(tables.map(({ name }) => identifier(name)))}`.run();
    let done = 0;
    for await (const { name, content } of readArchive(file)) {
      const [kind, ...parts] = name.split('/');
      if (kind === 'files') await writeFile(parts.join('/'), content);
      if (kind === 'tables') {
        const table = tables.find((candidate) => candidate.name === parts[0]);
        await insertRows(table, manifest.columns[table.name], await unpackRows(content));
      }
      done += 1;
      onProgress(`Restoring: ${Math.floor((100 * done) / manifest.entries)}%`);
    }
    onProgress('Building indexes');
  });
  for (const table of tables) await continueSequences(table);
};

const syncFiles = async () => {
  for (const { name } of await listFolder(config.dataDir, 'files')) syncToDisk(path.join(config.dataDir, name));
  for (const folder of [filesFolder, config.dataDir]) syncToDisk(folder);
};

/** Loads a checked archive into the open database, whole or not at all: in the schema of its own day, which is then migrated. */
export const restore = async (file, manifest, onProgress) => {
  await requireEmptyTarget();
  await fs.mkdir(filesFolder, { recursive: true });
  await inTransaction(async () => {
    try {
      await migrate(knownMigrations.filter(({ name }) => manifest.migrations.includes(name)));
      await load(file, manifest, onProgress);
      await migrate();
      await sql`DELETE FROM sign_ins`.run();
      await syncFiles();
    } catch (error) {
      for (const name of await listFiles(filesFolder)) await fs.rm(path.join(filesFolder, name));
      throw error;
    }
  });
  await sql`ANALYZE`.run();
};
