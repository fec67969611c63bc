const listeners = new Map();

/**
 * Lets one area react to another inside the same transaction; the listeners are in reactions/.
 * Every store emits `<entity>.created`, `.changed` and `.deleted` with `{ viewer, row, before }`.
 */
export const on = (signal, listener) => listeners.set(signal, [...(listeners.get(signal) ?? []), listener]);

export const emit = async (signal, details) => {
  for (const listener of listeners.get(signal) ?? []) await listener(details);
};
