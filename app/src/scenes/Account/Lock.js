import { unlockForm } from '../../../../common/accountForms.js';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import { signIn } from '../../queries/account';
import { useMe } from '../../services/signInState';
import { confirmSignOut } from './confirmSignOut';
import Gate from './Gate';

const Lock = () => {
  const { name, email } = useMe();
  return (
    <Form {...unlockForm} initialValues={{ password: '' }} onSubmit={({ password }) => signIn({ email, password })}>
      <Gate title="Locked" subtitle={`${name}, enter your password to carry on where you were.`}>
        {/* Not offered for autofill: whoever finds the device would be let in. */}
        <Field name="password" autoFocus submits importantForAutofill="no" autoComplete="one-time-code" />
        <FormProblem />
        <SubmitButton label="Unlock" />
        <Button kind="text" label="Sign in as someone else" onPress={confirmSignOut} />
      </Gate>
    </Form>
  );
};

export default Lock;
