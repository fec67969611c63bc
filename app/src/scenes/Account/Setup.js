import { setupForm } from '../../../../common/accountForms.js';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import { setUp } from '../../queries/account';
import { setupCodeFromLink } from '../../services/shell';
import PlaceFields from '../Admin/PlaceFields';
import { devicePlace } from '../Admin/places';
import Gate from './Gate';
import NewPasswordField from './NewPasswordField';

const Setup = () => {
  const setupCode = setupCodeFromLink();
  return (
    <Form {...setupForm} initialValues={{ setupCode, orgName: '', name: '', email: '', password: '', ...devicePlace() }} onSubmit={setUp}>
      <Gate title="Set up your organisation" subtitle="You will be its first administrator.">
        {setupCode ? null : <Field name="setupCode" autoCapitalize="none" hint="The part after # in the link that the server printed." />}
        <Field name="orgName" autoFocus />
        <PlaceFields />
        <Field name="name" />
        <Field name="email" autoComplete="username" />
        <NewPasswordField name="password" />
        <FormProblem />
        <SubmitButton label="Create the organisation" />
      </Gate>
    </Form>
  );
};

export default Setup;
