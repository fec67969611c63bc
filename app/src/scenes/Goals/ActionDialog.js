import { useFormikContext } from 'formik';
import { actionEntity } from '../../../../common/entities/goals.js';
import { canRemove } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import { actions } from '../../queries/goals';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import ResponsibleInput from './ResponsibleInput';

// One control for three of the form's fields.
const ResponsibleControl = (props) => {
  const { values, setValues } = useFormikContext();
  return <ResponsibleInput {...props} value={values} onChange={(who) => setValues({ ...values, ...who })} />;
};

const ActionDialog = ({ action, theCase, onClose }) => {
  const mayRemove = canRemove(useRights(), actionEntity);
  const remove = async () => {
    if (!(await confirm({ title: 'Delete this action?', message: action.text, action: 'Delete', danger: true }))) return;
    await actions.remove(action.id);
    onClose();
  };

  return (
    <RecordForm records={actions} record={action} onSaved={onClose}>
      <FormDialog title="Edit action" onClose={onClose}>
        <Field name="text" />
        <Field name="responsible" control={ResponsibleControl} theCase={theCase} />
        <Field name="dueDate" />
        {mayRemove ? <Button saves kind="dangerText" label="Delete action" onPress={remove} style={{ alignSelf: 'flex-start' }} /> : null}
      </FormDialog>
    </RecordForm>
  );
};

export default ActionDialog;
