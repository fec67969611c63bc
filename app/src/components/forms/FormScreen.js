import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import Loaded from '../Loaded';
import Screen from '../Screen';
import Text from '../Text';
import Column from '../Column';
import FormProblem from './FormProblem';
import RecordForm from './RecordForm';
import SubmitButton from './SubmitButton';
import { useLeaveGuard } from './useLeaveGuard';

const FORM_WIDTH = 640;

const Frame = ({ isSaved, readOnly, saveLabel, children, ...screen }) => {
  const form = useFormikContext();
  useLeaveGuard(form.dirty, isSaved);
  const footer = (
    <Column grow>
      <FormProblem />
      {Object.values(form.errors).some(Boolean) ? <Text variant="small" color="danger" children="Not saved yet: please check the form." /> : null}
      <SubmitButton label={saveLabel} />
    </Column>
  );
  return (
    <Screen closes maxWidth={FORM_WIDTH} footer={readOnly ? null : footer} {...screen}>
      {typeof children === 'function' ? children(form) : children}
    </Screen>
  );
};

/**
 * A whole screen that creates one of `records`, or edits the one with `id`. Its children are Fields, or a function of Formik's state.
 * After saving it calls `onSaved(record, values)`, by default going back. Other properties go to Screen.
 */
const FormScreen = ({ records, id, defaults, readOnly, onSaved, ...screen }) => {
  const navigation = useNavigation();
  const query = records.useOne(id);
  const isSaved = useRef(false);
  // Once open, the form stays open: losing access must not take typed text off the screen.
  const [record, setRecord] = useState(query.data);
  if (query.data && !record) setRecord(query.data);

  if (id && !record) {
    return (
      <Screen closes title={screen.title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const saved = (...results) => {
    isSaved.current = true;
    return onSaved ? onSaved(...results) : navigation.goBack();
  };
  return (
    <RecordForm records={records} record={record} defaults={defaults} readOnly={readOnly} onSaved={saved}>
      <Frame isSaved={isSaved} readOnly={readOnly} {...screen} />
    </RecordForm>
  );
};

export default FormScreen;
