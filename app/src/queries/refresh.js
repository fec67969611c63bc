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

const queriesWhere = (predicate) => signInState.get().queryClient?.getQueryCache().findAll({ predicate }) ?? [];

const refetchAll = (queries) => Promise.all(queries.map((query) => refetch(signInState.get().queryClient, query)));

const isCovered = ({ observers }) => observers.length > 0 && observers.every(({ options }) => options.meta?.screen?.isFocused() === false);

const putOff = new WeakSet();

/** Refetches the queries that name this event, unless they are about another case. Those of covered screens wait for `catchUp`. */
export const refresh = ({ event, caseId }) => {
  const concerned = queriesWhere(({ meta }) => Boolean(meta?.events?.includes(event)) && (!caseId || !meta.caseId || meta.caseId === caseId));
  for (const query of concerned.filter(isCovered)) {
    putOff.add(query);
    query.invalidate();
  }
  return refetchAll(concerned.filter((query) => !isCovered(query)));
};

/** For when another screen has come to the front. */
export const catchUp = () => refetchAll(queriesWhere((query) => !isCovered(query) && putOff.delete(query)));

const refreshEverything = () => {
  // What is not on a screen is dropped, so that it cannot be shown again to someone who has lost the right to it.
  signInState.get().queryClient?.removeQueries({ predicate: (query) => query.meta && !query.getObserversCount() });
  reloadMe();
  return refetchAll(queriesWhere(({ meta }) => Boolean(meta)));
};

export const refreshOnLiveEvents = () =>
  onLiveEvent((message) => (['connected', 'rights.changed'].includes(message.event) ? refreshEverything() : refresh(message)));
