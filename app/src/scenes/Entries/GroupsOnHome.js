import { mdiAccountGroupOutline, mdiPencilPlusOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { groups } from '../../queries/groups';
import { useMe } from '../../services/signInState';
import { canWriteEntries } from './describeEntry';

const GroupsOnHome = () => {
  const navigation = useNavigation();
  const me = useMe();
  const mine = groups.useAll().data?.filter(({ memberUserIds }) => memberUserIds.includes(me.id));
  if (!mine?.length) return null;
  return (
    <Section title="My groups">
      {mine.map(({ id: groupId, name }) => (
        <Card rows key={groupId}>
          <ListRow
            bold
            icon={mdiAccountGroupOutline}
            title={name}
            subtitle="Group documentation and files"
            onPress={() => navigation.navigate('Group', { groupId })}
            action={
              canWriteEntries(me.rights) && (
                <Button
                  iconOnly
                  kind="text"
                  icon={mdiPencilPlusOutline}
                  label={`New entry for ${name}`}
                  onPress={() => navigation.navigate('EntryEditor', { groupId })}
                />
              )
            }
          />
        </Card>
      ))}
    </Section>
  );
};

export default GroupsOnHome;
