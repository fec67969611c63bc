import { isWorthKeeping } from '../../../common/entryRules.js';
import { api } from '../services/api';
import { lockDevice } from './deviceLock';
import { entries } from './entries';
import { useData } from './reading';

/** The name, goals and open actions that the worker can choose to show. */
export const useOffer = (caseId) =>
  useData(`/cases/${caseId}/together`, undefined, { events: ['goal.changed', 'action.changed'], caseId, enabled: Boolean(caseId), staleTime: 0 });

/** All that the locked device can read. */
export const useVisit = () => useData('/together', undefined, { staleTime: Infinity });

/** For a draft that was started for a visit in which nothing was written. Another device may have written in it meanwhile. */
export const dropEmptyDraft = async (entryId, token) => {
  const draft = await api.get(`/entries/${entryId}`, undefined, { token }).catch(() => null);
  if (draft && !isWorthKeeping(draft))
    await api.delete(`/entries/${entryId}`, undefined, { token, params: { version: draft.version } }).catch(() => {});
};

/** Hands the device over for `purpose.choice`. With `isNewDraft` the draft is made first, and dropped again if the device stays. */
export const startVisit = async ({ isNewDraft, occurredAt, ...purpose }) => {
  const { choice, caseId } = purpose;
  if (isNewDraft) await entries.create({ id: choice.entryId, caseId, type: 'daily', occurredAt });
  let isLocked = false;
  try {
    isLocked = await lockDevice({ kind: 'visit', ...purpose });
  } finally {
    if (isNewDraft && !isLocked) await dropEmptyDraft(choice.entryId);
  }
};

/** Makes exactly this version final. If another device changed the draft, that is shown first. */
export const finaliseAsShown = async ({ id, version }) => {
  const finalising = api.patch(`/entries/${id}`, { version, state: 'final' }).catch((error) => error.current ?? Promise.reject(error));
  const { state } = await entries.written(finalising);
  if (state !== 'final') throw new Error('This draft has just been changed on another device. Please read it again.');
};

export const clientCopyPath = (entryId) => `/entries/${entryId}/client-copy`;
