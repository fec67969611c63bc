import { serverUrl } from '../config';
import { api } from './api';
import { offlineState } from './connection';
import { onNetworkChange } from './network';

const PROBE_MS = 2000;

/** Any answer from the server ends being offline, so it is asked until one comes. Gives a function that stops watching. */
export const watchConnection = () => {
  let isProbing = false;
  const probe = async () => {
    if (isProbing || !offlineState.get()) return;
    isProbing = true;
    await api.get('/health', undefined, { timeout: 4000 }).catch(() => {});
    isProbing = false;
  };
  const timer = setInterval(probe, PROBE_MS);
  const stop = onNetworkChange(`${serverUrl()}/api/health`, (isConnected) => (isConnected ? probe() : offlineState.set(true)));
  return () => {
    clearInterval(timer);
    stop();
  };
};
