import { useSyncExternalStore } from 'react';

/** A value in memory that services set and components watch. */
export const createState = (initial) => {
  let value = initial;
  const listeners = new Set();
  const get = () => value;
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const set = (next) => {
    if (next === value) return;
    value = next;
    listeners.forEach((listener) => listener(value));
  };
  const useValue = (select = (whole) => whole) => useSyncExternalStore(subscribe, () => select(value));
  return { get, set, subscribe, useValue };
};
