import { notify } from '../../db/notifications.js';

const USERS_PER_NOTIFICATION = 100;

/**
 * Sends a live event once the current transaction has committed. The message holds ids only.
 * The audience is everyone named by any of `caseId` (its staff), `groupId` (its staff), `userIds`, `holdersOf` (a right's key)
 * and `everyone`, narrowed to those who may read the entity named by `right`.
 */
export const announce = async (message, { userIds = [], ...audience }) => {
  await notify({ message, audience: { ...audience, userIds: userIds.slice(0, USERS_PER_NOTIFICATION) } });
  if (userIds.length > USERS_PER_NOTIFICATION) await announce(message, { right: audience.right, userIds: userIds.slice(USERS_PER_NOTIFICATION) });
};

/** Tells people that what they may see has changed. Their open sockets go by their new rights from this event on. */
export const announceRights = async (userIds, caseId) => {
  if (userIds.length) await announce({ event: 'rights.changed', id: caseId ?? null, caseId }, { userIds });
};

export const announceSignInEnded = (signInId) => notify({ endedSignInId: signInId });
