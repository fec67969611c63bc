// Leaves an empty, migrated database in DATA_DIR, as a folder and as PGlite's dump of it.
import fs from 'node:fs';
import path from 'node:path';
import { config } from '../../src/config.js';
import { prepareDataFolder } from '../../src/dataFolder.js';
import { openEmbedded } from '../../src/db/embedded.js';
import { migrate } from '../../src/db/migrate.js';
import { closeDatabase, openDatabase } from '../../src/db/sequelize.js';

prepareDataFolder();
await openDatabase();
await migrate();
await closeDatabase();

const { pglite, close } = await openEmbedded(config);
fs.writeFileSync(path.join(config.dataDir, 'database.tar'), Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
await close();
