import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { config } from '../../config.js';
import { listen } from '../../db/notifications.js';
import { notFound } from '../../errors.js';
import { identify } from '../../middleware/identify.js';
import { createHub } from './hub.js';

// A browser cannot set headers on a socket, so it offers the subprotocols `bearer` and the token.
const useTokenFromProtocols = ({ headers }) => {
  const [scheme, token] = (headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  if (scheme === 'bearer') headers.authorization = `Bearer ${token}`;
};

/** Serves live events at /api/live. Gives a function that stops it. */
export const serveLiveEvents = async (httpServer) => {
  const hub = createHub();
  const server = new WebSocketServer({ noServer: true, maxPayload: 64, handleProtocols: (offered) => offered.has('bearer') && 'bearer' });
  const listener = await listen({ onMessage: hub.receive, onInterruption: hub.reconnectAll });

  const welcome = (socket, viewer) => {
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (socket.isSilent = false));
    // Apps cannot see the protocol's own pings, so they send a message to learn that the line is alive.
    socket.on('message', () => socket.send('{"event":"pong"}'));
    hub.add(socket, viewer);
  };

  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    try {
      if (request.url !== '/api/live') throw notFound();
      useTokenFromProtocols(request);
      const viewer = await identify(request, 'staff');
      // An open socket promises that no event is missed.
      if (!listener.isListening()) throw new Error('Events are interrupted.');
      server.handleUpgrade(request, connection, head, (socket) => welcome(socket, viewer));
    } catch ({ status = 503 }) {
      connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`);
    }
  });

  const heartbeat = setInterval(() => {
    hub.dropExpired();
    for (const socket of server.clients) {
      if (socket.isSilent) socket.terminate();
      else socket.ping();
      socket.isSilent = true;
    }
  }, config.heartbeatMs);

  return async () => {
    clearInterval(heartbeat);
    server.close();
    server.clients.forEach((socket) => socket.terminate());
    listener.stop();
    await hub.idle();
  };
};
