import Tag from '../../components/Tag';
import { needsAttention, useBackupStatus } from '../../queries/backups';

const BackupsBadge = () => {
  const { data } = useBackupStatus();
  return data && needsAttention(data) ? <Tag tone="red" label="Check" /> : null;
};

export default BackupsBadge;
