/** A PushGateway for tests: it records its `registrations`, and `fire(notice)` delivers a push while it is registered. */
export const createLocalPushGateway = () => {
  const handlers = new Set();
  const registrations = [];
  let isRegistered = false;

  return {
    registrations,
    register: async (token) => {
      registrations.push(token);
      isRegistered = true;
    },
    unregister: async () => {
      isRegistered = false;
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fire: (notice) => isRegistered && handlers.forEach((handler) => handler(notice)),
  };
};
