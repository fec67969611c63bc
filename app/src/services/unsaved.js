import { useEffect } from 'react';
import { useLatest } from '../utils/useLatest';

const holders = new Set();

/** Registers text that is not on the server yet. `save`, if given, is called before locking, signing out or going to the background. */
export const useUnsaved = (isUnsaved, save) => {
  const holder = useLatest({ isUnsaved, save });
  useEffect(() => {
    holders.add(holder);
    return () => holders.delete(holder);
  }, [holder]);
};

// `isUnsaved` may be a function, for state that changes without a render.
const unsavedHolders = () =>
  [...holders].map(({ current }) => current).filter(({ isUnsaved }) => (typeof isUnsaved === 'function' ? isUnsaved() : isUnsaved));

export const hasUnsaved = () => unsavedHolders().length > 0;

export const saveUnsaved = () => Promise.allSettled(unsavedHolders().map(({ save }) => save?.()));
