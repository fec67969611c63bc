import { mdiHistory } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { caseEntity } from '../../../../common/entities/cases.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import LinesInput from '../../components/inputs/LinesInput';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { cases, nameOfCase } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import { mayChange } from './caseRights';

const notes = {
  summary: {
    none: 'No summary yet.',
    input: { hint: 'What a colleague should know before the first visit.', style: { minHeight: 200 } },
    show: (summary) => (
      <Card>
        <Text selectable>{summary}</Text>
      </Card>
    ),
  },
  warnings: {
    none: 'No warnings.',
    input: { hint: "One on each line. They show in the case's header.", control: LinesInput },
    show: (warnings) => warnings.map((warning, index) => <Banner key={index} message={warning} />),
  },
};

/** The team's summary or its warnings, by `name`, with the ways to edit them and to see earlier versions. */
const TeamNote = ({ theCase, name }) => {
  const navigation = useNavigation();
  const mayEdit = mayChange(useRights(), theCase, name);
  const [isEditing, setIsEditing] = useState(false);
  if (theCase[name] === undefined) return null;

  const { label } = caseEntity.fields[name];
  const { none, input, show } = notes[name];
  const close = () => setIsEditing(false);
  const showHistory = () => navigation.navigate('CaseHistory', { caseId: theCase.id, field: name });
  const actions = (
    <Row gap={0}>
      <Button iconOnly kind="text" icon={mdiHistory} label={`History of the ${name}`} onPress={showHistory} />
      {mayEdit ? <Button small kind="text" label="Edit" aria-label={`Edit the ${name}`} onPress={() => setIsEditing(true)} /> : null}
    </Row>
  );

  return (
    <Section title={label} action={actions}>
      {theCase[name]?.length ? show(theCase[name]) : <Text color="muted" style={{ paddingLeft: 2 }} children={none} />}
      {isEditing ? (
        <RecordForm records={cases} record={theCase} onSaved={close}>
          <FormDialog title={nameOfCase(theCase)} onClose={close}>
            <Field name={name} autoFocus {...input} />
          </FormDialog>
        </RecordForm>
      ) : null}
    </Section>
  );
};

export default TeamNote;
