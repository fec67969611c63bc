import { optionsOf } from '../../components/inputs/choosing';
import { cases, nameOfCase } from '../../queries/cases';
import { groups } from '../../queries/groups';
import { useMe } from '../../services/signInState';

/** Categories or resources as a picker's options. A retired one is offered only if it is the chosen one. */
export const optionsInUse = (records = [], chosenId) =>
  records.filter(({ id, active }) => active || id === chosenId).map(({ id, name, kind }) => ({ value: id, label: name, detail: kind }));

/** All my cases, since a closed one still has its calendar and its proofs. Open ones come first. */
export const useClientOptions = () =>
  (cases.useAll().data ?? [])
    .map((theCase) => ({ value: theCase.id, label: nameOfCase(theCase), detail: theCase.status === 'closed' ? 'Closed' : undefined }))
    .sort((a, b) => Boolean(a.detail) - Boolean(b.detail));

export const useMyGroupOptions = () => {
  const me = useMe();
  return optionsOf(groups.useAll().data?.filter(({ memberUserIds }) => memberUserIds.includes(me.id)) ?? []);
};
