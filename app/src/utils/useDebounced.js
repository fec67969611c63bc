import { useEffect, useState } from 'react';

/** The value, once it has stopped changing. For searching while someone types. */
export const useDebounced = (value, delay = 120) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, delay, value);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
};
