import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { createApp } from './app.js';
import { config } from './config.js';
import { migrate } from './db/migrate.js';
import { closeDatabase, openDatabase } from './db/sequelize.js';
import { serveLiveEvents } from './services/live/server.js';
import { startJobs } from './services/scheduler.js';
import { loadTokenKey } from './services/tokens.js';
import { importFolder } from './utils/importFolder.js';

/** Opens and migrates the database, then listens. Gives the address and a function that stops everything. */
export const startServer = async () => {
  fs.mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  await openDatabase();
  await migrate();
  await loadTokenKey();
  await importFolder('reactions');

  const server = http.createServer({ keepAliveTimeout: 75_000 }, await createApp());
  const stopLiveEvents = await serveLiveEvents(server);
  await once(server.listen(config.port, config.host), 'listening');
  const stopJobs = await startJobs();

  const host = config.host.includes(':') ? `[${config.host}]` : config.host;
  return {
    url: `http://${host}:${server.address().port}`,
    stop: async () => {
      const closed = once(server.close(), 'close');
      await Promise.all([stopJobs(), stopLiveEvents(), closed]);
      await closeDatabase();
    },
  };
};
