// The real server, with a channel through which a test can look behind the API.
import { subscribe } from 'node:diagnostics_channel';
import { routeTable } from '../../src/app.js';
import { sequelize } from '../../src/db/sequelize.js';
import { startServer } from '../../src/server.js';
import * as disk from './disk.js';

const realNow = Date.now;

let lastRequestMs;
subscribe('http.server.request.start', ({ response }) => {
  const start = performance.now();
  response.once('finish', () => (lastRequestMs = performance.now() - start));
});

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const keysOf = (schema) => Object.keys(schema?.shape ?? {});

const requests = {
  sql: async (text, bind) => (await sequelize.query(text, { bind, raw: true }))[0],
  routes: async () => (await routeTable()).map(nameOf),
  inputKeys: async () =>
    Object.fromEntries(
      (await routeTable()).map((route) => [nameOf(route), { query: keysOf(route.options.query), body: keysOf(route.options.body) }])
    ),
  // With `stepMs`, no two readings of the clock agree.
  setClock: (instant, { stepMs = 0 } = {}) => {
    let offset = instant === null ? 0 : instant - realNow();
    Date.now = () => realNow() + (offset += stepMs);
  },
  seedDemo: async () => {
    const { people, password, cases, groups } = await (await import('../../src/demo/seedDemo.js')).seedDemo(url);
    return { people, password, cases, groups };
  },
  disk: (name, ...parameters) => disk[name](...parameters),
  lastRequestMs: () => lastRequestMs,
  memory: () => {
    globalThis.gc?.();
    return process.memoryUsage();
  },
  runJob: async (name) => (await import(`../../src/jobs/${name}.js`)).run({ signal: new AbortController().signal }),
};

if (process.env.START_CLOCK_AT) requests.setClock(Number(process.env.START_CLOCK_AT));

const { url, stop } = await startServer();
process.on('message', async ({ id, name, parameters }) => {
  try {
    process.send({ id, result: await requests[name](...parameters) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.once('SIGTERM', () => stop().then(() => process.exit(0)));
process.once('disconnect', () => process.exit(1));
process.send({ url });
