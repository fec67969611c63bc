import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import { roles } from '../../queries/roles';
import { users } from '../../queries/users';
import { useRights } from '../../services/signInState';

const UserForm = ({ route }) => {
  const userId = route.params?.userId;
  const allRoles = roles.useAll().data ?? [];
  return (
    <FormScreen title={userId ? 'Edit user' : 'New user'} records={users} id={userId} readOnly={!can(useRights(), 'admin.users', 'write')}>
      <Field name="name" autoFocus={!userId} />
      <Field name="email" />
      <Field
        name="password"
        label={userId ? 'Reset the password to' : 'First password'}
        hint="Tell them in person. They must change it when they sign in."
      />
      <Field name="roleIds" control={Chips} multiple options={optionsOf(allRoles)} />
      {userId ? <Field name="active" hint="A deactivated user is signed out at once, and stays named as the author of what they wrote." /> : null}
    </FormScreen>
  );
};

export default UserForm;
