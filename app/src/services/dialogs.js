import { createState } from '../utils/createState';

export const questionState = createState(null);
export const toastState = createState(null);

/** Asks `{ title, message, choices: [{ label, value, kind }] }` and gives the chosen value, or undefined if dismissed. */
export const ask = (question) =>
  new Promise((resolve) => {
    questionState.get()?.answer();
    const answer = (value) => {
      questionState.set(null);
      resolve(value);
    };
    questionState.set({ ...question, answer });
  });

/** Gives true if the user chose `action`. */
export const confirm = async ({ action, cancel = 'Cancel', danger, ...question }) =>
  Boolean(
    await ask({
      ...question,
      choices: [
        { label: cancel, kind: 'outlined' },
        { label: action, value: true, kind: danger ? 'danger' : 'filled' },
      ],
    })
  );

/** A short message at the bottom. It may have `{ action, onPress }`, or be an `error`. */
export const toast = (message, options) => toastState.set({ message, ...options });
