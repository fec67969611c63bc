import { once } from 'node:events';
import net from 'node:net';

export const listenOnFreePort = async (server = net.createServer()) => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, close: () => new Promise((resolve) => server.close(resolve)) };
};

export const freePort = async () => {
  const { port, close } = await listenOnFreePort();
  await close();
  return port;
};
