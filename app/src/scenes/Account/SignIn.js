import { signInForm } from '../../../../common/accountForms.js';
import Banner from '../../components/Banner';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import Text from '../../components/Text';
import { signIn } from '../../queries/account';
import { signInState } from '../../services/signInState';
import Gate from './Gate';

const SignIn = () => {
  const { notice } = signInState.useValue();
  return (
    <Form {...signInForm} initialValues={{ email: '', password: '' }} onSubmit={signIn}>
      <Gate title="Sign in">
        {notice ? <Banner tone="green" message={notice} /> : null}
        <Field name="email" autoComplete="username" autoFocus submits />
        <Field name="password" autoComplete="current-password" submits />
        <FormProblem />
        <SubmitButton label="Sign in" />
        <Text variant="small">Forgotten your password? An administrator can give you a new one.</Text>
      </Gate>
    </Form>
  );
};

export default SignIn;
