import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import { matchesWords } from '../../../../common/text.js';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import SearchInput from '../../components/inputs/SearchInput';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { roles } from '../../queries/roles';
import { users } from '../../queries/users';
import { useRights } from '../../services/signInState';
import { READABLE_WIDTH } from '../../utils/theme';
import { inLine } from '../Cases/describeCase';

const UsersList = ({ navigation }) => {
  const [search, setSearch] = useState('');
  const query = users.useAll();
  const allRoles = roles.useAll().data;
  const rolesOf = ({ roleIds = [] }) => allRoles && (allRoles.flatMap(({ id, name }) => (roleIds.includes(id) ? name : [])).join(', ') || 'No role');
  const mayAdd = can(useRights(), 'admin.users', 'write');

  return (
    <Screen
      title="Users"
      scroll={false}
      header={<SearchInput label="Search users" value={search} onChange={setSearch} style={{ maxWidth: READABLE_WIDTH }} />}
      add={mayAdd && { label: 'New user', onPress: () => navigation.navigate('UserForm') }}
    >
      <PagedList
        query={query}
        rows={query.data?.filter((user) => matchesWords(inLine(user.name, user.email, rolesOf(user)), search))}
        empty={<Empty message="No user matches." />}
        renderRow={(user) => (
          <Card rows>
            <ListRow
              bold
              left={<Avatar name={user.name} />}
              title={user.name}
              subtitle={inLine(user.email, rolesOf(user))}
              right={user.active ? null : <Tag tone="grey" label="Deactivated" />}
              onPress={() => navigation.navigate('UserForm', { userId: user.id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

export default UsersList;
