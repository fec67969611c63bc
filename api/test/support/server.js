import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import pg from 'pg';
import { preparedDatabase } from './preparedDatabase.js';
import { temporaryFolder } from './temporaryFolder.js';

export const SETUP_CODE = 'code-for-tests';

export { temporaryFolder };

/** For a short-lived process: optimising the embedded database's WebAssembly would cost more time than it saves. */
export const QUICK_START = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];

/** An empty database: in memory, or a new one on the PostgreSQL server in TEST_DATABASE_URL. */
export const emptyDatabase = async () => {
  if (!process.env.TEST_DATABASE_URL) return 'memory://';
  const url = new URL(process.env.TEST_DATABASE_URL);
  const client = new pg.Client(url.href);
  await client.connect();
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await client.query(`CREATE DATABASE ${url.pathname.slice(1)}`).finally(() => client.end());
  return url.href;
};

/**
 * Starts the real server in its own process, outside UTC, on a free port. `settings` are its environment:
 * `{ DATABASE_URL: '', DATA_DIR }` gives the embedded database on disk.
 */
export const startServer = async (settings = {}, { execArgv = [] } = {}) => {
  const isThrowaway = !settings.DATA_DIR;
  const dataDir = settings.DATA_DIR ?? temporaryFolder();
  const databaseUrl = settings.DATABASE_URL ?? (await emptyDatabase());
  const env = {
    ...process.env,
    TZ: 'America/New_York',
    PORT: '0',
    HOST: '127.0.0.1',
    SETUP_CODE,
    BACKUP_KEEP: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    PREPARED_DUMP: databaseUrl === 'memory://' ? (await preparedDatabase()).dump : '',
  };
  const child = fork('api/test/support/serverProcess.js', {
    env: { ...env, ...settings },
    execArgv: isThrowaway ? [...QUICK_START, '--import', './api/test/support/shortcuts.js', ...execArgv] : execArgv,
    silent: true,
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close');
  const stopped = exited.then(([code, signal]) => Promise.reject(new Error(`The server stopped with ${signal ?? code}: ${output}`)));
  const [{ url }] = await Promise.race([once(child, 'message'), stopped]);

  // Otherwise all that the tests would show of it is "fetch failed".
  let isStopping = false;
  stopped.catch(({ message }) => isThrowaway && !isStopping && console.error(message));

  const waiting = new Map();
  child.on('message', ({ id, result, error }) => (error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result)));
  const ask =
    (name) =>
    (...parameters) =>
      new Promise((resolve, reject) => {
        const id = randomUUID();
        waiting.set(id, { resolve, reject });
        child.send({ id, name, parameters }, () => {});
        stopped.catch(reject);
      });

  return {
    url,
    dataDir,
    databaseUrl,
    exited,
    pid: child.pid,
    /** Everything that the server has printed. */
    output: () => output,
    sql: ask('sql'),
    routes: ask('routes'),
    /** For each route, the keys of the query and of the body that it declares. */
    inputKeys: ask('inputKeys'),
    /** Moves the server's clock to an instant; null puts it right again. Tokens run out by that clock. */
    setClock: ask('setClock'),
    runJob: ask('runJob'),
    /** Fills an empty server with the demo's organisation. */
    seedDemo: ask('seedDemo'),
    /** Calls a function of disk.js in the server. */
    disk: ask('disk'),
    /** From the last request's arrival until its answer was sent. */
    lastRequestMs: ask('lastRequestMs'),
    memory: ask('memory'),
    stop: async (signal = 'SIGKILL') => {
      isStopping = true;
      child.kill(signal);
      await exited;
      if (isThrowaway) fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
};
