import { QueryClient } from '@tanstack/react-query';
import { api } from './api';
import { forgetAddress, lockOtherTabs } from './shell';
import { signedOut, signInState } from './signInState';
import { saveUnsaved } from './unsaved';

// Offline, react-query would hold requests back and send them later. Here nothing is queued.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 10_000, refetchOnWindowFocus: false, refetchOnReconnect: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

let stays = 0;

// By the device's own clock, which need not agree with the server's.
const tokenOf = ({ token, expiresIn }) => ({ token, renewAt: Date.now() + expiresIn / 3 });

const replaceStay = (next) => {
  signInState.get().queryClient?.clear();
  stays += 1;
  signInState.set(next.status === 'signedOut' ? next : { ...next, stay: stays, queryClient: createQueryClient() });
};

/** Takes up the answer of a sign-in. The same user keeps their screens; anyone else starts afresh, at `opening` (`{ name, params }`) if given. */
export const beginStay = (answer, opening) => {
  const current = signInState.get();
  const signedIn = { status: 'active', user: answer.user, ...tokenOf(answer) };
  if (current.user?.id === answer.user.id) signInState.set({ ...current, ...signedIn });
  else replaceStay({ ...signedIn, opening });
};

// If the server cannot be told, the token runs out by itself.
const endOnServer = (token) => token && api.post('/auth/sign-out', undefined, { token }).catch(() => {});

/** `notice` is shown on the sign-in screen. */
export const signOut = (notice) => {
  endOnServer(signInState.get().token);
  replaceStay({ ...signedOut, notice });
  forgetAddress();
};

/** The screens are hidden at once; the token is given up after a last save. */
export const lock = async () => {
  const before = signInState.get();
  if (before.status !== 'active') return;
  signInState.set({ ...before, status: 'locked' });
  await saveUnsaved();
  endOnServer(before.token);
  if (signInState.get().status === 'locked') signInState.set({ ...signInState.get(), token: undefined });
};

/** Takes up a limited token and forgets everything else. `purpose` tells the locked screens what to show. */
export const handOver = (answer, purpose) => {
  replaceStay({ status: 'handedOver', purpose, ...tokenOf(answer) });
  forgetAddress();
  lockOtherTabs();
};

export const renewIfDue = async () => {
  const { token, renewAt, status } = signInState.get();
  if (!token || status === 'locked' || Date.now() < renewAt) return;
  const answer = await api.post('/auth/renew').catch(() => null);
  if (answer && signInState.get().token === token) signInState.set({ ...signInState.get(), ...tokenOf(answer) });
};

export const reloadMe = async () => {
  const user = await api.get('/me').catch(() => null);
  const current = signInState.get();
  if (user && current.user?.id === user.id && JSON.stringify(user) !== JSON.stringify(current.user)) signInState.set({ ...current, user });
};
