import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { roles } from '../../queries/roles';
import { useRights } from '../../services/signInState';
import RightsGrid from './RightsGrid';

const RoleForm = ({ route }) => {
  const roleId = route.params?.roleId;
  return (
    <FormScreen
      title={roleId ? 'Edit role' : 'New role'}
      records={roles}
      id={roleId}
      defaults={{ rights: {} }}
      readOnly={!can(useRights(), 'admin.roles', 'write')}
    >
      <Field name="name" />
      <Field name="rights" control={RightsGrid} />
    </FormScreen>
  );
};

export default RoleForm;
