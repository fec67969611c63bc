import { cancelForm } from '../../../../common/calendarForms.js';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormDialog from '../../components/forms/FormDialog';
import Text from '../../components/Text';
import { appointments } from '../../queries/appointments';

const CancelDialog = ({ appointment, onClose }) => {
  const cancel = async (values) => {
    await appointments.act(appointment.id, 'cancel', values);
    onClose();
  };
  const consequences = [
    appointment.start > Date.now() && 'It has not begun, so this is an early cancellation.',
    appointment.resourceName && `${appointment.resourceName} is released.`,
    appointment.participants?.length > 1 && 'The other participants are told.',
  ];

  return (
    <Form {...cancelForm} initialValues={{ reason: '' }} onSubmit={cancel}>
      <FormDialog title="Cancel this appointment?" saveLabel="Cancel appointment" saveKind="danger" closeLabel="Keep it" onClose={onClose}>
        <Text>{[...consequences, 'This cannot be undone.'].filter(Boolean).join(' ')}</Text>
        <Field name="reason" autoFocus />
      </FormDialog>
    </Form>
  );
};

export default CancelDialog;
