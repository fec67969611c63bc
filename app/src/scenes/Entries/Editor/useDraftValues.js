import { useRef } from 'react';

/** Some of a draft's values. The component is drawn again only when one of these changes. */
export const useDraftValues = (draft, keys) => {
  const last = useRef();
  return draft.state.useValue(({ values }) => {
    if (!last.current || keys.some((key) => last.current[key] !== values[key]))
      last.current = Object.fromEntries(keys.map((key) => [key, values[key]]));
    return last.current;
  });
};
