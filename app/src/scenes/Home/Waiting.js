import { mdiBookOpenOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useMyDrafts } from '../../queries/entries';
import { useUnreadCount } from '../../queries/handover';
import DraftsOnHome from '../Entries/DraftsOnHome';
import UnreadBadge from '../Handover/UnreadBadge';

const Waiting = () => {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  const drafts = useMyDrafts().data;
  if (!unread && !drafts?.length) return null;
  return (
    <Section title="Waiting for you">
      <Card rows>
        {unread ? (
          <ListRow
            icon={mdiBookOpenOutline}
            title="Unread in the handover book"
            right={<UnreadBadge />}
            onPress={() => navigation.navigate('Handover')}
          />
        ) : null}
        <DraftsOnHome />
      </Card>
    </Section>
  );
};

export default Waiting;
