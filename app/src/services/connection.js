import { createState } from '../utils/createState';

export const OFFLINE_MESSAGE = 'Offline — changes cannot be saved.';

/** Offline means no network, an unreachable server or a request that timed out. */
export const offlineState = createState(false);

export const useIsOffline = offlineState.useValue;
