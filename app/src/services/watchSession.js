import { AppState } from 'react-native';
import { MINUTE } from '../../../common/dates.js';
import { refusedToken } from './api';
import { lock, renewIfDue, signOut } from './session';
import { watchShell } from './shell';
import { signInState } from './signInState';
import { hasUnsaved, saveUnsaved } from './unsaved';

const CHECK_MS = 5000;

let lastActivity = Date.now();

const lockIfIdle = () => {
  const { status, user } = signInState.get();
  if (status === 'active' && Date.now() - lastActivity >= user.organisation.idleMinutes * MINUTE) lock();
};

// Timers stand still while a device sleeps, so the touch that wakes it must not count before the check.
export const noteActivity = () => {
  lockIfIdle();
  lastActivity = Date.now();
};

const check = () => {
  lockIfIdle();
  renewIfDue();
};

/** Renews the token, and locks when idle or when the server ends the sign-in. Gives a function that stops it. */
export const watchSession = () => {
  const timer = setInterval(check, CHECK_MS);
  const appState = AppState.addEventListener('change', (state) => (state === 'active' ? check() : saveUnsaved()));
  const stops = [
    watchShell({
      onActivity: noteActivity,
      onLockRequest: () => (signInState.get().status === 'handedOver' ? saveUnsaved().then(() => signOut()) : lock()),
      hasUnsaved,
    }),
    refusedToken.subscribe((token) => token === signInState.get().token && lock()),
    signInState.subscribe(({ status }) => status !== 'active' && (lastActivity = Date.now())),
  ];
  return () => {
    clearInterval(timer);
    appState?.remove();
    stops.forEach((stop) => stop());
  };
};
