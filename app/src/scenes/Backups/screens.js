import { mdiBackupRestore } from '@mdi/js';
import Backups from './Backups';
import BackupsBadge from './BackupsBadge';

export default {
  Backups: {
    component: Backups,
    path: 'admin/backups',
    tab: 'Admin',
    admin: { label: 'Backups', hint: 'When the last one was made', icon: mdiBackupRestore, right: 'admin.settings', order: 90, Badge: BackupsBadge },
  },
};
