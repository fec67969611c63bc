import { useState } from 'react';
import { useLatest } from '../utils/useLatest';

/** A Formik form as autosave needs it: `read()` has every change at once, where Formik's own values follow with the next render. */
export const useFormAccess = ({ values, setValues }) => {
  const latest = useLatest(values);
  const [access] = useState(() => ({
    read: () => latest.current,
    adopt: (changes) => {
      latest.current = { ...latest.current, ...changes };
      setValues(latest.current);
    },
  }));
  return access;
};
