import Screen from '../../components/Screen';
import { toast } from '../../services/dialogs';
import PasswordForm from './PasswordForm';

const ChangePassword = ({ navigation }) => {
  const done = () => {
    navigation.goBack();
    toast('Your password is changed.');
  };
  return (
    <Screen closes title="Change password" subtitle="Your other devices will ask for the new one." maxWidth={480}>
      <PasswordForm onChanged={done} />
    </Screen>
  );
};

export default ChangePassword;
