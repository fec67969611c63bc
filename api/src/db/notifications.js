import { config } from '../config.js';
import { outsideTransaction } from './context.js';
import { Client, sequelize } from './sequelize.js';
import { sql } from './sql.js';
import { withCommit } from './transaction.js';

const RECONNECT_MS = 500;

const sending = (payloads) => sql`SELECT pg_notify('live', payload) FROM unnest(${payloads}::text[]) AS payload`;

/** Reaches every server process once the current transaction has committed. A message must stay under 8,000 bytes. */
export const notify = (message) => withCommit(sending, JSON.stringify(message));

const subscribe = (client, onMessage) => {
  client.on('notification', ({ payload }) => outsideTransaction(() => onMessage(JSON.parse(payload))));
  return client.query('LISTEN live');
};

const listenOnOnlyConnection = async ({ onMessage }) => {
  const connection = await sequelize.connectionManager.getConnection();
  await subscribe(connection, onMessage);
  sequelize.connectionManager.releaseConnection(connection);
  sequelize.afterConnect((replacement) => subscribe(replacement, onMessage));
  return { isListening: () => true, stop: () => {} };
};

const listenOnOwnConnection = async ({ onMessage, onInterruption }) => {
  let isListening = false;
  let isStopped = false;
  let drop;
  let retry;

  const connect = async () => {
    const client = new Client({ query_timeout: Math.max(config.heartbeatMs, 5000) });
    const dropThis = () => client.connection.stream.destroy();
    drop = dropThis;
    // A connection that only listens would never learn that its line has gone dead.
    const heartbeat = setInterval(() => client.query('SELECT 1').catch(dropThis), config.heartbeatMs);
    client.on('error', dropThis);
    client.once('end', () => {
      clearInterval(heartbeat);
      isListening = false;
      if (isStopped) return;
      onInterruption();
      retry = setTimeout(() => connect().catch(drop), RECONNECT_MS);
    });
    await client.connect();
    await subscribe(client, onMessage);
    isListening = true;
  };

  await connect();
  return {
    isListening: () => isListening,
    stop: () => {
      isStopped = true;
      clearTimeout(retry);
      drop();
    },
  };
};

/** Gives `{ isListening, stop }`. From `onInterruption` until it is listening again, messages are missed. */
export const listen = config.embedded ? listenOnOnlyConnection : listenOnOwnConnection;
