import { memo } from 'react';
import Labelled from '../../../components/inputs/Labelled';
import TextInput from '../../../components/inputs/TextInput';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useNotableCases } from './useNotableCases';
import { withValues } from './withValues';

const noteOf = (caseNotes, caseId) => caseNotes.find((note) => note.caseId === caseId)?.text ?? '';

const CaseNote = memo(({ draft, caseId, clientName, text }) => {
  const change = (typed) => {
    const others = draft.read().caseNotes.filter((note) => note.caseId !== caseId);
    draft.change({ caseNotes: typed ? [...others, { caseId, text: typed }] : others });
  };
  return (
    <Labelled label={clientName}>
      <TextInput multiline label={`Note for ${clientName}`} value={text} onChange={change} style={{ minHeight: 72 }} />
    </Labelled>
  );
});

const CaseNotes = ({ draft, caseNotes }) => {
  const notable = useNotableCases(draft);
  return notable.length ? (
    <Section title="Individual notes" style={{ gap: 10 }}>
      <Text variant="small">Optional. Each note goes into that client's file only.</Text>
      {notable.map(({ id, clientName }) => (
        <CaseNote key={id} draft={draft} caseId={id} clientName={clientName} text={noteOf(caseNotes, id)} />
      ))}
    </Section>
  ) : null;
};

export default withValues(['caseNotes'], CaseNotes);
