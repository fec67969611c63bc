import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { roles } from '../../queries/roles';
import { useRights } from '../../services/signInState';

const RolesList = ({ navigation }) => (
  <Screen
    title="Roles"
    scroll={false}
    add={can(useRights(), 'admin.roles', 'write') && { label: 'New role', onPress: () => navigation.navigate('RoleForm') }}
  >
    <PagedList
      query={roles.useAll()}
      renderRow={({ id, name }) => (
        <Card rows children={<ListRow bold title={name} onPress={() => navigation.navigate('RoleForm', { roleId: id })} />} />
      )}
    />
  </Screen>
);

export default RolesList;
