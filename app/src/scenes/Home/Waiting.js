import { mdiBackupRestore, mdiBookOpenOutline, mdiCheckDecagramOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import CountTag from '../../components/CountTag';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useNightlyBackupFails } from '../../queries/backups';
import { useRequestCount } from '../../queries/contactGrants';
import { useMyDrafts } from '../../queries/entries';
import { useUnreadCount } from '../../queries/handover';
import BackupsBadge from '../Backups/BackupsBadge';
import DraftsOnHome from '../Entries/DraftsOnHome';

const Waiting = () => {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  const requests = useRequestCount();
  const lacksBackup = useNightlyBackupFails();
  const drafts = useMyDrafts().data;
  if (!unread && !requests && !lacksBackup && !drafts?.length) return null;

  const line = (screen, icon, title, badge) => <ListRow icon={icon} title={title} right={badge} onPress={() => navigation.navigate(screen)} />;
  return (
    <Section title="Waiting for you">
      <Card rows>
        {lacksBackup ? line('Backups', mdiBackupRestore, 'The last backup is missing', <BackupsBadge />) : null}
        {unread ? line('Handover', mdiBookOpenOutline, 'Unread in the handover book', <CountTag count={unread} />) : null}
        {requests ? line('Approvals', mdiCheckDecagramOutline, 'Requests to edit contacts', <CountTag count={requests} />) : null}
        <DraftsOnHome />
      </Card>
    </Section>
  );
};

export default Waiting;
