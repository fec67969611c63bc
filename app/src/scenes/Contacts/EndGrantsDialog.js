import { contactEditGrantEntity } from '../../../../common/entities/contacts.js';
import { countOf } from '../../../../common/text.js';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormDialog from '../../components/forms/FormDialog';

const { fields, createSchema } = contactEditGrantEntity;
const schema = createSchema.pick({ reason: true });

const words = { decline: ['Decline', 'request'], revoke: ['Revoke', 'approval'] };

/** Asks for the reason to `decline` or `revoke`, which the workers get to read. */
const EndGrantsDialog = ({ decision, count, onDecide, onClose }) => {
  const [verb, noun] = words[decision];
  return (
    <Form fields={fields} schema={schema} initialValues={{ reason: '' }} onSubmit={({ reason }) => onDecide(reason)}>
      <FormDialog title={`${verb} ${countOf(count, noun)}`} saveLabel={verb} saveKind="danger" onClose={onClose}>
        <Field name="reason" hint="The worker sees this." autoFocus />
      </FormDialog>
    </Form>
  );
};

export default EndGrantsDialog;
