import fs from 'node:fs/promises';
import path from 'node:path';
import { readTables } from '../../db/catalogue.js';
import { executedMigrations } from '../../db/migrate.js';
import { identifier, joinSql, sql } from '../../db/sql.js';
import { inTransaction } from '../../db/transaction.js';
import { listFiles, unlessGone } from '../../utils/folders.js';
import { release } from '../../utils/release.js';
import { FORMAT, MANIFEST, packRows, writeArchive } from './archive.js';
import { requireRoom } from './room.js';

// These describe one installation and not its records. Without the secrets, an archive opens no running server.
const LEFT_OUT = ['migrations', 'secrets', 'guesses', 'backups'];

// Each value is in PostgreSQL's own text form, which every version reads back exactly.
const rowsOf = async function* ({ name, columns }) {
  const values = joinSql(columns.map((column) => sql`${identifier(column.name)}::text`));
  await sql`DECLARE dump NO SCROLL CURSOR FOR SELECT to_json(ARRAY[${values}])::text AS json FROM ${identifier(name)}`.run();
  for (;;) {
    const rows = await sql`FETCH 500 FROM dump`.all({ replan: true });
    if (!rows.length) break;
    yield rows.map(({ json }) => json);
  }
  await sql`CLOSE dump`.run();
};

const tableEntries = async function* (tables, onProgress) {
  for (const table of tables) {
    let chunks = 0;
    let done = 0;
    for await (const rows of rowsOf(table)) {
      chunks += 1;
      done += rows.length;
      yield { name: `tables/${table.name}/${chunks}.json.gz`, content: await packRows(`[${rows.join(',\n')}]`) };
      onProgress(`Writing ${table.name}: ${done} rows`);
    }
  }
};

const fileEntries = async function* (filesFolder, onProgress) {
  const names = await listFiles(filesFolder);
  for (const [index, name] of names.entries()) {
    // No record names a file that goes now, or one that is still growing: it belongs to a later upload.
    const content = await unlessGone(fs.readFile(path.join(filesFolder, name)));
    if (content) yield { name: `files/${name}`, content };
    onProgress(`Writing files: ${index + 1} of ${names.length}`);
  }
};

const whileThereIsRoom = async function* (folder, ...sources) {
  for (const source of sources) {
    for await (const entry of source) {
      await requireRoom(folder, entry.content.length);
      yield entry;
    }
  }
};

/** Writes the open database as it is at one instant, and the files. */
export const dump = ({ file, filesFolder }, onProgress) =>
  inTransaction(async () => {
    await sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`.run();
    await sql`SET LOCAL DateStyle = ISO`.run();
    const migrations = await executedMigrations();
    const tables = (await readTables()).filter(({ name }) => !LEFT_OUT.includes(name));
    const columns = Object.fromEntries(tables.map((table) => [table.name, table.columns.map(({ name }) => name)]));
    const manifest = {
      name: MANIFEST,
      content: Buffer.from(JSON.stringify({ format: FORMAT, release, createdAt: Date.now(), migrations, columns })),
    };
    await writeArchive(
      file,
      whileThereIsRoom(path.dirname(file), [manifest], tableEntries(tables, onProgress), fileEntries(filesFolder, onProgress))
    );
  });
