import { useRef } from 'react';

/**
 * Lets the input hold the draft's text itself, since handing a long text back on every key makes a browser lay all of it out again.
 * `edition` counts the texts that came from another device: the input is made anew for each.
 */
export const useTyping = (draft) => {
  const { text } = draft.state.get().values;
  const input = useRef({ edition: 0, first: text, typed: text, isFocused: true }).current;
  const edition = draft.state.useValue(({ values }) => {
    if (values.text !== input.typed) Object.assign(input, { edition: input.edition + 1, first: values.text, typed: values.text });
    return input.edition;
  });
  return {
    edition,
    defaultValue: input.first,
    autoFocus: input.isFocused,
    onFocus: () => (input.isFocused = true),
    onBlur: () => (input.isFocused = false),
    onChange: (typed) => {
      input.typed = typed;
      draft.change({ text: typed });
    },
  };
};
