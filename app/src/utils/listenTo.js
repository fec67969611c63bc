/** Listens to a browser's events before anything can stop them. Gives a function that stops listening. */
export const listenTo = (target, events, listener) => {
  events.forEach((event) => target.addEventListener(event, listener, true));
  return () => events.forEach((event) => target.removeEventListener(event, listener, true));
};
