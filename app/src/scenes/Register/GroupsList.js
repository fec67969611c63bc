import { mdiHomeGroup } from '@mdi/js';
import { countOf } from '../../../../common/text.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { groups } from '../../queries/groups';
import { useRights } from '../../services/signInState';
import { mayAdminister } from '../Cases/caseRights';
import { inLine } from '../Cases/describeCase';

const GroupsList = ({ navigation }) => (
  <Screen title="Groups" scroll={false} add={mayAdminister(useRights()) && { label: 'New group', onPress: () => navigation.navigate('GroupForm') }}>
    <PagedList
      query={groups.usePages()}
      empty={
        <Empty
          icon={mdiHomeGroup}
          message="No groups yet."
          hint="Add a team or a residential group to give it its own entries, files and calendar."
        />
      }
      renderRow={({ id, name, memberUserIds, caseIds }) => (
        <Card rows>
          <ListRow
            bold
            icon={mdiHomeGroup}
            title={name}
            subtitle={inLine(countOf(memberUserIds.length, 'worker'), caseIds && countOf(caseIds.length, 'case'))}
            onPress={() => navigation.navigate('GroupForm', { groupId: id })}
          />
        </Card>
      )}
    />
  </Screen>
);

export default GroupsList;
