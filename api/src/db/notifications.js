import { config } from '../config.js';
import { Client, sequelize } from './sequelize.js';
import { sql } from './sql.js';
import { outsideTransaction, withCommit } from './transaction.js';

const RECONNECT_MS = 500;

const send = (payloads) => sql`SELECT pg_notify('live', payload) FROM unnest(${payloads}::text[]) AS payload`.run();

/** Reaches every server process once the current transaction has committed. A message must stay under 8,000 bytes. */
export const notify = (message) => withCommit(send, JSON.stringify(message));

const subscribe = (client, onMessage) => {
  client.on('notification', ({ payload }) => outsideTransaction(() => onMessage(JSON.parse(payload))));
  return client.query('LISTEN live');
};

const listenOnOnlyConnection = async ({ onMessage }) => {
  const connection = await sequelize.connectionManager.getConnection();
  await subscribe(connection, onMessage);
  sequelize.connectionManager.releaseConnection(connection);
  sequelize.afterConnect((replacement) => subscribe(replacement, onMessage));
  return () => {};
};

const listenOnOwnConnection = async ({ onMessage, onGap }) => {
  let client;
  let retry;
  let stopped = false;
  const connect = async () => {
    const own = new Client({ query_timeout: Math.max(config.heartbeatMs, 5000) });
    const drop = () => own.connection.stream.destroy();
    client = own;
    own.on('error', drop);
    own.once('end', () => {
      clearInterval(heartbeat);
      if (!stopped) retry = setTimeout(() => connect().then(onGap, () => {}), RECONNECT_MS);
    });
    // A connection that only listens would never learn that its line has gone dead.
    const heartbeat = setInterval(() => own.query('SELECT 1').catch(drop), config.heartbeatMs);
    try {
      await own.connect();
      await subscribe(own, onMessage);
    } catch (error) {
      drop();
      throw error;
    }
  };
  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
};

/** `onGap` is called after an interruption in which messages may have been missed. Gives a function that stops listening. */
export const listen = config.embedded ? listenOnOnlyConnection : listenOnOwnConnection;
