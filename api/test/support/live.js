import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

/** Polls until `read` gives something. */
export const eventually = async (read, what = 'the condition') => {
  for (let tries = 0; tries < 3000; tries += 1) {
    const value = await read();
    if (value) return value;
    await sleep(15);
  }
  throw new Error(`Gave up waiting for ${what}.`);
};

/** Opens a person's live connection and collects its events. */
export const listenAs = async (server, { token }) => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, { headers: { authorization: `Bearer ${token}` } });
  const events = [];
  socket.on('message', (text) => events.push(JSON.parse(text)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const named = (name, id) => events.filter((message) => message.event === name && (!id || message.id === id));
  return { socket, events, closed, named, waitFor: (name, id) => eventually(() => named(name, id)[0], name), close: () => socket.terminate() };
};

/** Events arrive in order, so once this one has, every earlier one has: after it, "no event came" means something. */
export const flushEvents = async ({ admin }, ...listeners) => {
  const marker = await admin.post('/users', { name: 'Marker', email: `${Math.random()}@example.org`, password: 'only a marker', active: false });
  await Promise.all(listeners.map((listener) => listener.waitFor('user.changed', marker.id)));
};
