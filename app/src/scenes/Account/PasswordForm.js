import { passwordForm } from '../../../../common/accountForms.js';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import { changePassword } from '../../queries/account';
import NewPasswordField from './NewPasswordField';

const PasswordForm = ({ onChanged }) => (
  <Form
    {...passwordForm}
    initialValues={{ currentPassword: '', newPassword: '' }}
    onSubmit={(passwords) => changePassword(passwords).then(onChanged)}
  >
    <>
      <Field name="currentPassword" autoComplete="current-password" autoFocus />
      <NewPasswordField name="newPassword" />
      <FormProblem />
      <SubmitButton label="Change password" />
    </>
  </Form>
);

export default PasswordForm;
