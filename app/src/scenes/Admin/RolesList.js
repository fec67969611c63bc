import { mdiShieldAccountOutline } from '@mdi/js';
import { can } from '../../../../common/rights.js';
import { countOf } from '../../../../common/text.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { roles } from '../../queries/roles';
import { users } from '../../queries/users';
import { useRights } from '../../services/signInState';

const RolesList = ({ navigation }) => {
  const rights = useRights();
  const seesHolders = can(rights, 'admin.users');
  const everyone = users.useAll(undefined, { enabled: seesHolders }).data;
  const holdersOf = (id) => seesHolders && everyone && countOf(everyone.filter(({ roleIds }) => roleIds?.includes(id)).length, 'user');

  return (
    <Screen
      title="Roles"
      scroll={false}
      add={can(rights, 'admin.roles', 'write') && { label: 'New role', onPress: () => navigation.navigate('RoleForm') }}
    >
      <PagedList
        query={roles.useAll()}
        renderRow={({ id, name }) => (
          <Card rows>
            <ListRow
              bold
              icon={mdiShieldAccountOutline}
              title={name}
              subtitle={holdersOf(id)}
              onPress={() => navigation.navigate('RoleForm', { roleId: id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

export default RolesList;
