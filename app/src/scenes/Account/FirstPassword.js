import Button from '../../components/Button';
import { confirmSignOut } from './confirmSignOut';
import Gate from './Gate';
import PasswordForm from './PasswordForm';

const FirstPassword = () => (
  <Gate title="Choose your own password" subtitle="An administrator knows the one that you were given.">
    <PasswordForm />
    <Button kind="text" label="Sign out" onPress={confirmSignOut} />
  </Gate>
);

export default FirstPassword;
