import { apiUrl } from './api';
import { offlineState } from './connection';
import { openSocket } from './openSocket';
import { reloadMe } from './session';
import { signInState } from './signInState';

const PING_MS = 15_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

const listeners = new Set();

/** Hears every live event, and `{ event: 'connected' }` on each connection. Gives a function that stops listening. */
export const onLiveEvent = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Keeps a live connection open until the function that it gives is called. */
export const connectLive = () => {
  let socket;
  let retry;
  let failures = 0;
  let awaitsPong = false;
  const tell = (message) => listeners.forEach((listener) => listener(message));

  const hangUp = () => {
    clearTimeout(retry);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  };

  const lost = () => {
    hangUp();
    // The socket does not say why it closed. This call finds out: it shows the offline banner or the lock, if either is due.
    reloadMe();
    retry = setTimeout(connect, Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random()));
    failures += 1;
  };

  const connect = () => {
    hangUp();
    awaitsPong = false;
    socket = openSocket(apiUrl('/live').replace(/^http/, 'ws'), signInState.get().token);
    socket.onerror = () => {};
    socket.onclose = lost;
    socket.onopen = () => {
      failures = 0;
      tell({ event: 'connected' });
    };
    socket.onmessage = ({ data }) => {
      awaitsPong = false;
      const message = JSON.parse(data);
      if (message.event !== 'pong') tell(message);
    };
  };

  const heartbeat = setInterval(() => {
    if (!socket) return;
    if (awaitsPong) return lost();
    awaitsPong = true;
    if (socket.readyState === WebSocket.OPEN) socket.send('ping');
  }, PING_MS);
  const stopWatching = offlineState.subscribe((isOffline) => !isOffline && connect());
  connect();

  return () => {
    clearInterval(heartbeat);
    stopWatching();
    hangUp();
  };
};
