import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { roles } from '../../queries/roles';
import { useRights } from '../../services/signInState';
import DeleteRecordButton from './DeleteRecordButton';
import RightsGrid from './RightsGrid';
import StartFromRole from './StartFromRole';

const RoleForm = ({ route }) => {
  const roleId = route.params?.roleId;
  const mayWrite = can(useRights(), 'admin.roles', 'write');
  return (
    <FormScreen
      title={roleId ? 'Edit role' : 'New role'}
      subtitle="Where someone has several roles, the highest right counts."
      records={roles}
      id={roleId}
      defaults={{ rights: {} }}
      readOnly={!mayWrite}
    >
      <Field name="name" autoFocus={!roleId} />
      {roleId || !mayWrite ? null : <StartFromRole />}
      <Field name="rights" control={RightsGrid} />
      {roleId && mayWrite ? <DeleteRecordButton records={roles} message="A role that someone still has cannot be deleted." /> : null}
    </FormScreen>
  );
};

export default RoleForm;
