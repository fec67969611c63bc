import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import pg from 'pg';
import { eventually } from './live.js';
import { freePort, listenOnFreePort } from './ports.js';
import { temporaryFolder } from './server.js';

const queryAt = async (url, text) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
};

// PostgreSQL refuses to run as root.
const account = () => {
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
};

/** A PostgreSQL server that a test may stop, from the programs of the one in TEST_DATABASE_URL. Its user is no superuser. */
export const startOwnPostgres = async () => {
  const [{ setting: bin }] = await queryAt(process.env.TEST_DATABASE_URL, `SELECT setting FROM pg_config WHERE name = 'BINDIR'`);
  const folder = temporaryFolder();
  const options = { ...account(), cwd: folder, stdio: 'ignore' };
  if (options.uid) fs.chownSync(folder, options.uid, options.gid);
  execFileSync(`${bin}/initdb`, ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync'], options);

  const port = await freePort();
  const asSuperuser = (text) => queryAt(`postgres://postgres@127.0.0.1:${port}/postgres`, text);
  let child;
  let exited;
  const start = async () => {
    child = spawn(`${bin}/postgres`, ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', ''], options);
    exited = once(child, 'exit');
    await eventually(() => asSuperuser('SELECT 1').catch(() => null), 'PostgreSQL');
  };
  /** SIGINT shuts it down; SIGQUIT is a crash. */
  const stop = (signal) => {
    child.kill(signal);
    return exited;
  };

  await start();
  await asSuperuser('CREATE USER socialwork');
  await asSuperuser('CREATE DATABASE socialwork OWNER socialwork');
  const remove = () => stop('SIGQUIT').then(() => fs.rmSync(folder, { recursive: true, force: true }));
  return { port, url: `postgres://socialwork@127.0.0.1:${port}/socialwork`, asSuperuser, start, stop, remove };
};

/** Passes connections on to a port. `silence` makes those that have sent a text go dead without closing, as a firewall does. */
export const startRelay = async (targetPort) => {
  const lines = [];
  const relay = net.createServer((near) => {
    const far = net.connect(targetPort, '127.0.0.1');
    const line = { near, far, sent: '' };
    lines.push(line);
    near
      .on('data', (bytes) => (line.sent += bytes))
      .pipe(far)
      .pipe(near);
    for (const end of [near, far]) end.on('error', () => [near, far].forEach((socket) => socket.destroy()));
  });
  const { port, close } = await listenOnFreePort(relay);
  return {
    port,
    silence: (text) => lines.filter(({ sent }) => sent.includes(text)).forEach(({ near, far }) => far.unpipe(near).resume()),
    close: () => {
      for (const { near, far } of lines) [near, far].forEach((socket) => socket.destroy());
      return close();
    },
  };
};
