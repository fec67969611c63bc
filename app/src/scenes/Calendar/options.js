import { optionsOf } from '../../components/inputs/choosing';
import { cases } from '../../queries/cases';
import { groups } from '../../queries/groups';
import { useMe } from '../../services/signInState';

/** Categories or resources as a picker's options. A retired one is offered only if it is the chosen one. */
export const optionsInUse = (records = [], chosenId) =>
  records.filter(({ id, active }) => active || id === chosenId).map(({ id, name, kind }) => ({ value: id, label: name, detail: kind }));

/** My cases, open ones first. `isOffered` may leave some out. */
export const useClientOptions = (isOffered = () => true) => {
  const mine = cases.useAll().data?.filter(isOffered) ?? [];
  const optionOf = ({ id, clientName = 'Client', status }) => ({ value: id, label: clientName, detail: status === 'closed' ? 'Closed' : undefined });
  return [...mine.filter(({ status }) => status !== 'closed'), ...mine.filter(({ status }) => status === 'closed')].map(optionOf);
};

/** The cases that a record may be put on, with those that it is on already. */
export const useOpenClientOptions = (chosenIds) => useClientOptions(({ id, status }) => status !== 'closed' || chosenIds.includes(id));

export const useMyGroupOptions = () => {
  const me = useMe();
  return optionsOf(groups.useAll().data?.filter(({ memberUserIds }) => memberUserIds.includes(me.id)) ?? []);
};
