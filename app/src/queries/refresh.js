import { onLiveEvent } from '../services/live';
import { reloadMe } from '../services/session';
import { signInState } from '../services/signInState';

const waiting = new WeakSet();

// A fetch under way may predate the change. Cancelling it could starve a busy screen, so one more follows it.
const refetch = async (queryClient, query) => {
  if (waiting.has(query)) return;
  if (query.state.fetchStatus === 'fetching') {
    waiting.add(query);
    await query.promise?.catch(() => {});
    waiting.delete(query);
  }
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
};

const refetchWhere = (predicate) => {
  const { queryClient } = signInState.get();
  const queries = queryClient?.getQueryCache().findAll({ predicate }) ?? [];
  return Promise.all(queries.map((query) => refetch(queryClient, query)));
};

/** Refetches the queries that name this event, unless they are about another case. */
export const refresh = ({ event, caseId }) =>
  refetchWhere(({ meta }) => Boolean(meta?.events?.includes(event)) && (!caseId || !meta.caseId || meta.caseId === caseId));

const refreshEverything = () => {
  // What is not on a screen is dropped, so that it cannot be shown again to someone who has lost the right to it.
  signInState.get().queryClient?.removeQueries({ predicate: (query) => query.meta && !query.getObserversCount() });
  reloadMe();
  return refetchWhere(({ meta }) => Boolean(meta));
};

export const refreshOnLiveEvents = () =>
  onLiveEvent((message) => (['connected', 'rights.changed'].includes(message.event) ? refreshEverything() : refresh(message)));
