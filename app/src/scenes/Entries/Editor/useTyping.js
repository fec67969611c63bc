import { useFormikContext } from 'formik';
import { useMemo, useRef } from 'react';

/**
 * Lets the input hold the form's text itself, since handing a long text back on every key makes a browser lay all of it out again,
 * and ends dictation on iOS. `edition` counts the texts that came from another device: the input is made anew for each.
 */
export const useTyping = (draft) => {
  useFormikContext();
  // Not the context's value, which can be a key behind.
  const { text } = draft.read();
  const input = useRef({ edition: 0, first: text, typed: text, isFocused: true }).current;
  if (text !== input.typed) Object.assign(input, { edition: input.edition + 1, first: text, typed: text });

  const handlers = useMemo(
    () => ({
      onFocus: () => (input.isFocused = true),
      onBlur: () => (input.isFocused = false),
      onChange: (typed) => {
        input.typed = typed;
        draft.change({ text: typed });
      },
    }),
    [draft, input]
  );
  return { edition: input.edition, defaultValue: input.first, autoFocus: input.isFocused, ...handlers };
};
