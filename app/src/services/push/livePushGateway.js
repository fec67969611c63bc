import { api } from '../api';
import { onLiveEvent } from '../live';
import { signInState } from '../signInState';

/**
 * A PushGateway has `register(token)`, `unregister()` and `onMessage(handler)`, which gives a function that stops listening.
 * This one delivers over the app's own live connection. A push that it misses is still among the stored notices.
 */
export const createLivePushGateway = () => {
  const handlers = new Set();
  let stopListening;

  const deliver = async ({ event, id }) => {
    const notice = event === 'push' && (await api.get(`/notices/${id}`).catch(() => null));
    if (notice && notice.userId === signInState.get().user?.id) handlers.forEach((handler) => handler(notice));
  };

  return {
    register: async (token) => {
      stopListening ??= onLiveEvent(deliver);
      await api.put('/me/push-token', { pushToken: token }).catch(() => {});
    },
    unregister: async () => {
      stopListening?.();
      stopListening = undefined;
      // A sign-in that has ended took its registration with it.
      if (signInState.get().status === 'active') await api.delete('/me/push-token').catch(() => {});
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
