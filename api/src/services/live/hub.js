import { entitiesWithRights } from '../../../../common/entities/index.js';
import { can } from '../../../../common/rights.js';
import { stillAssigned } from '../../access/membership.js';
import { sql } from '../../db/sql.js';
import { logFailure } from '../../utils/logFailure.js';
import { dateIn } from '../../utils/zonedTime.js';
import { loadViewer } from '../signIns.js';

const SIGNED_OUT = 4401;
const TRY_AGAIN = 1013;

/** Keeps this process's open sockets, each with its `viewer`, and hands notifications to those entitled to them. */
export const createHub = () => {
  const sockets = new Set();

  // One thing at a time, so that no event overtakes the change of rights before it.
  let queue = Promise.resolve();
  const enqueue = (work) => {
    queue = queue.then(work).catch((error) => {
      logFailure('Live events', error);
      reconnectAll();
    });
    return queue;
  };

  const drop = (socket, code) => {
    sockets.delete(socket);
    socket.close(code);
  };

  /** An app reloads its screen on reconnecting, which makes up for whatever it missed. */
  const reconnectAll = () => sockets.forEach((socket) => drop(socket, TRY_AGAIN));

  const refresh = async (socket) => {
    const viewer = await loadViewer(socket.viewer.signInId);
    if (viewer && viewer.expiresAt > Date.now()) socket.viewer = viewer;
    else drop(socket, SIGNED_OUT);
  };

  const staffOf = async ({ caseId = null, groupId = null }) => {
    if (!caseId && !groupId) return [];
    const [{ viewer }] = sockets;
    const rows = await sql`
      SELECT "userId" FROM case_members WHERE "caseId" = ${caseId} AND ${stillAssigned(dateIn(Date.now(), viewer.organisation.timeZone))}
      UNION ALL SELECT "userId" FROM group_members WHERE "groupId" = ${groupId}`.all();
    return rows.map(({ userId }) => userId);
  };

  const deliver = async ({ message, audience }) => {
    if (!sockets.size) return;
    const named = new Set([...audience.userIds, ...(await staffOf(audience))]);
    const entity = entitiesWithRights[audience.right];
    const text = JSON.stringify(message);
    for (const socket of sockets) {
      const { id, rights } = socket.viewer;
      const isAddressed = audience.everyone || named.has(id) || (audience.holdersOf && can(rights, audience.holdersOf));
      if (!isAddressed || (entity && !can(rights, entity))) continue;
      if (message.event === 'rights.changed') await refresh(socket);
      if (sockets.has(socket)) socket.send(text);
    }
  };

  const endSignIn = (signInId) => sockets.forEach((socket) => socket.viewer.signInId === signInId && drop(socket, SIGNED_OUT));

  return {
    reconnectAll,
    receive: (notification) => enqueue(() => (notification.endedSignInId ? endSignIn(notification.endedSignInId) : deliver(notification))),
    // Read again in the queue: the sign-in may have changed since the handshake began.
    add: (socket, viewer) => {
      socket.viewer = viewer;
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      enqueue(() => refresh(socket));
    },
    dropExpired: () => sockets.forEach((socket) => socket.viewer.expiresAt <= Date.now() && enqueue(() => refresh(socket))),
    idle: () => queue,
  };
};
