import { createState } from '../utils/createState';

export const signedOut = { status: 'signedOut' };

/**
 * The sign-in, in memory only. `status` is one of:
 *   signedOut
 *   active      with `token`, `user` and the `queryClient` that dies with this user's stay
 *   locked      as active but without a token; the screens stay behind the lock, so unsaved text survives
 *   handedOver  the client holds the device: a limited `token`, a `purpose` and an empty cache
 */
export const signInState = createState(signedOut);

export const useSignInStatus = () => signInState.useValue((state) => state.status);

export const useMe = () => signInState.useValue((state) => state.user);

export const useRights = () => signInState.useValue((state) => state.user?.rights ?? signedOut);
