import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { config } from './config.js';
import { prepareDataFolder } from './dataFolder.js';
import { migrate } from './db/migrate.js';
import { closeDatabase, openDatabase } from './db/sequelize.js';
import { OperatorError } from './errors.js';
import { serveLiveEvents } from './services/live/server.js';
import { serveTasks } from './services/operatorTasks.js';
import { startJobs } from './services/scheduler.js';
import { loadTokenKey } from './services/tokens.js';
import { importFolder } from './utils/importFolder.js';

const STOP_GRACE_MS = 10_000;

// A 25 MB upload on a poor mobile connection takes longer than Node's five minutes.
const timeouts = { keepAliveTimeout: 75_000, requestTimeout: 30 * 60_000 };

const listen = async (server) => {
  const { host, port } = config;
  await once(server.listen(port, host), 'listening').catch(({ code }) => {
    if (code === 'EADDRINUSE') throw new OperatorError(`Port ${port} is already in use. Stop the other program, or set PORT to another number.`);
    if (code === 'EACCES') throw new OperatorError(`This account may not listen on port ${port}. Set PORT to 1024 or higher.`);
    throw new OperatorError(`The setting HOST must be an address of this machine, and ${host} is not (${code}).`);
  });
};

/** Lets the requests under way finish, but does not wait for ever for a stalled one. */
const stopListening = async (server) => {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
};

/** Opens and migrates the database, then listens. Gives the address and a function that stops everything. */
export const startServer = async () => {
  prepareDataFolder();
  await openDatabase();
  await migrate();
  await loadTokenKey();
  await importFolder('reactions');

  const server = http.createServer(timeouts, await createApp());
  const stopLiveEvents = await serveLiveEvents(server);
  const stopTasks = await serveTasks();
  await listen(server);
  const stopJobs = await startJobs();

  const host = config.host.includes(':') ? `[${config.host}]` : config.host;
  let stopped;
  return {
    url: `http://${host}:${server.address().port}`,
    stop: () => (stopped ??= Promise.all([stopListening(server), stopJobs(), stopTasks(), stopLiveEvents()]).then(closeDatabase)),
  };
};
