import { useEffect } from 'react';
import { offlineState } from '../services/connection';
import { signInState } from '../services/signInState';
import { useUnsaved } from '../services/unsaved';
import { useLatest } from '../utils/useLatest';

const AUTOSAVE_MS = 10_000;

/**
 * Calls `save` while `isUnsaved()`: every ten seconds, as soon as the connection or the sign-in is back, before locking and on going
 * to the background. `save` keeps to one request at a time (utils/oneAtATime), and shows its own failures.
 */
export const useAutosave = ({ isUnsaved, save }) => {
  const latest = useLatest({ isUnsaved, save });
  useUnsaved(isUnsaved, save);

  useEffect(() => {
    const saveIfDue = () => {
      const { token, status } = signInState.get();
      if (token && status !== 'locked' && !offlineState.get() && latest.current.isUnsaved()) latest.current.save().catch(() => {});
    };
    const timer = setInterval(saveIfDue, AUTOSAVE_MS);
    const stops = [offlineState.subscribe(saveIfDue), signInState.subscribe(saveIfDue)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [latest]);
};
