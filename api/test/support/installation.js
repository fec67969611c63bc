import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { apiClient } from '../../src/utils/apiClient.js';
import { preparedDatabase } from './preparedDatabase.js';
import { emptyDatabase, QUICK_START, startServer, temporaryFolder } from './server.js';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const COMMAND = path.resolve('api/src/index.js');

/** For Jest: data folders, servers and commands that outlast one another, and that all end with the file. */
export const useInstallations = () => {
  let root;
  const stops = [];
  beforeAll(() => {
    root = temporaryFolder();
  });
  afterAll(async () => {
    for (const stop of stops) await stop();
    fs.rmSync(root, { recursive: true, force: true });
  });

  const newFolder = () => fs.mkdtempSync(path.join(root, 'f'));

  /** The settings of an empty installation, on the database that this run of the tests is for. */
  const newSettings = async ({ embedded = !onPostgres } = {}) => ({
    DATA_DIR: path.join(newFolder(), 'data'),
    DATABASE_URL: embedded ? '' : await emptyDatabase(),
  });

  /** The same, but an embedded database is there already and migrated, for a test that is not about the first start. */
  const preparedSettings = async () => {
    const settings = await newSettings();
    if (!onPostgres) fs.cpSync((await preparedDatabase()).folder, path.join(settings.DATA_DIR, 'database'), { recursive: true });
    return settings;
  };

  const start = async (settings) => {
    const server = await startServer(settings, { execArgv: QUICK_START });
    stops.push(server.stop);
    return server;
  };

  /** Starts the command line, or another script, outside the checkout. */
  const launch = (parameters, settings, script = COMMAND) => {
    const child = spawn(process.execPath, [...QUICK_START, script, ...parameters], {
      cwd: root,
      env: { ...process.env, PORT: '0', BACKUP_KEEP: '0', ...settings },
    });
    const printed = { stdout: '', stderr: '' };
    for (const name in printed) child[name].on('data', (text) => (printed[name] += text));
    const finished = once(child, 'close').then(([code, signal]) => ({ code, signal, ...printed }));
    const stop = (signal = 'SIGKILL') => {
      child.kill(signal);
      return finished;
    };
    stops.push(stop);
    return { printed, finished, stop };
  };

  return { newFolder, newSettings, preparedSettings, start, launch, run: (...all) => launch(...all).finished };
};

/** The same sign-in, calling another server process. */
export const via = (server, person) => ({ ...person, ...apiClient(server.url, person.token) });

/** Calls `write` from several callers at once until they fail or are stopped. Collects what the server acknowledged. */
export const keepWriting = (write, callers = 4) => {
  const acknowledged = [];
  let count = 0;
  let isStopped = false;
  const loop = async () => {
    while (!isStopped) acknowledged.push(await write((count += 1)));
  };
  const ended = Promise.allSettled(Array.from({ length: callers }, loop));
  const stop = async () => {
    isStopped = true;
    return (await ended).filter(({ reason }) => reason).map(({ reason }) => reason.message);
  };
  return { acknowledged, stop };
};

export const writeEntries = (worker, caseId) =>
  keepWriting((number) =>
    worker.post('/entries', { caseId, type: 'daily', state: 'final', text: `Visit ${number}. ${'Müller & Söhne <3 '.repeat(40)}` })
  );

/** Those of the entries that the server does not hold word for word. */
export const lostEntries = async (server, entries) => {
  const rows = await server.sql('SELECT id, text FROM entries WHERE id = ANY($1)', [entries.map(({ id }) => id)]);
  const stored = new Map(rows.map(({ id, text }) => [id, text]));
  return entries.filter(({ id, text }) => stored.get(id) !== text);
};
