import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import Text from '../../components/Text';
import { entries } from '../../queries/entries';

const InErrorDialog = ({ entry, onClose }) => (
  <RecordForm records={entries} defaults={{ amendsId: entry.id, type: entry.type, state: 'final', enteredInError: true }} onSaved={onClose}>
    <FormDialog title="Mark as entered in error" saveLabel="Mark as entered in error" saveKind="danger" onClose={onClose}>
      <Text>The entry stays stored and the team can unfold it, but it leaves search, exports and the handover book. This cannot be undone.</Text>
      <Field autoFocus name="text" label="Reason" hint="For example: wrong client. Do not name the other client." />
    </FormDialog>
  </RecordForm>
);

export default InErrorDialog;
