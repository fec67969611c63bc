// Only one process can open the embedded database, so commands reach it through a socket that only its owner can open.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { config } from '../config.js';
import { OperatorError } from '../errors.js';
import { explainToOperator } from '../utils/explainToOperator.js';
import { logFailure } from '../utils/logFailure.js';

const LONGEST_SOCKET_PATH = 100;

const addressFile = path.join(config.dataDir, 'control');

const newAddress = () => {
  const name = `social-work-${randomUUID()}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  const beside = `${addressFile}.socket`;
  fs.rmSync(beside, { force: true });
  return Buffer.byteLength(beside) <= LONGEST_SOCKET_PATH ? beside : path.join(os.tmpdir(), name);
};

const sendTo = (connection, message) => connection.write(`${JSON.stringify(message)}\n`);

const linesFrom = (connection) => readline.createInterface({ input: connection }).on('error', () => {});

/** Answers each caller's request with `perform(request, { onProgress, signal })`. Gives a function that stops it. */
export const openChannel = async (perform) => {
  const calls = new Map();
  const answer = async (connection, line) => {
    const hungUp = new AbortController();
    connection.once('close', () => hungUp.abort());
    try {
      const result = await perform(JSON.parse(line), { onProgress: (progress) => sendTo(connection, { progress }), signal: hungUp.signal });
      sendTo(connection, { result });
    } catch (error) {
      const problem = explainToOperator(error);
      if (!problem) logFailure('Command', error);
      sendTo(connection, { problem: problem ?? "The command failed. The server's log says where." });
    }
    connection.end();
    calls.delete(connection);
  };

  const server = net.createServer((connection) => linesFrom(connection).once('line', (line) => calls.set(connection, answer(connection, line))));
  const address = newAddress();
  await once(server.listen(address), 'listening');
  fs.writeFileSync(addressFile, address, { mode: 0o600 });

  return async () => {
    server.close();
    for (const connection of calls.keys()) connection.destroy();
    await Promise.all(calls.values());
    fs.rmSync(addressFile, { force: true });
  };
};

const connect = async () => {
  try {
    const connection = net.connect(fs.readFileSync(addressFile, 'utf8'));
    await once(connection, 'connect');
    return connection;
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code)) return null;
    throw error;
  }
};

/** The running server's result, or undefined if none is running. */
export const askServer = async (request, { onProgress, signal }) => {
  const connection = await connect();
  if (!connection) return undefined;
  signal.addEventListener('abort', () => connection.end());
  sendTo(connection, request);
  for await (const line of linesFrom(connection)) {
    const { progress, problem, result } = JSON.parse(line);
    if (problem) throw new OperatorError(problem);
    if (result) return result;
    onProgress(progress);
  }
  throw new OperatorError('The command was interrupted before the server had finished it.');
};
