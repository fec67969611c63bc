import { memo } from 'react';
import { can } from '../../../../../common/rights.js';
import Labelled from '../../../components/inputs/Labelled';
import TextInput from '../../../components/inputs/TextInput';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { cases } from '../../../queries/cases';
import { useRights } from '../../../services/signInState';

const noteOf = ({ values }, caseId) => values.caseNotes.find((note) => note.caseId === caseId)?.text ?? '';

const CaseNote = memo(({ draft, caseId, clientName }) => {
  const text = draft.state.useValue((state) => noteOf(state, caseId));
  const change = (typed) => {
    const others = draft.state.get().values.caseNotes.filter((note) => note.caseId !== caseId);
    draft.change({ caseNotes: typed ? [...others, { caseId, text: typed }] : others });
  };
  return (
    <Labelled label={clientName}>
      <TextInput multiline label={`Note for ${clientName}`} value={text} onChange={change} style={{ minHeight: 72 }} />
    </Labelled>
  );
});

/** My cases that can take a note: the group's open ones, and any that has a note already. */
export const useNotableCases = (draft) => {
  const { groupId, amendsId } = draft.place;
  const enabled = can(useRights(), 'case.clientName') && Boolean(groupId) && !amendsId;
  const mine = cases.useAll(undefined, { enabled }).data;
  const canTakeNote = ({ id, status, groupIds }) => (status !== 'closed' && groupIds?.includes(groupId)) || noteOf(draft.state.get(), id);
  return enabled && mine ? mine.filter(canTakeNote) : [];
};

const CaseNotes = ({ draft, notable }) => (
  <Section title="Individual notes" style={{ gap: 10 }}>
    <Text variant="small">Optional. Each note goes into that client's file only.</Text>
    {notable.map(({ id, clientName }) => (
      <CaseNote key={id} draft={draft} caseId={id} clientName={clientName} />
    ))}
  </Section>
);

export default CaseNotes;
