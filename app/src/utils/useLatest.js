import { useRef } from 'react';

/** A ref to the value of the last render, for timers and listeners that outlive one. */
export const useLatest = (value) => {
  const ref = useRef(value);
  ref.current = value;
  return ref;
};
