import { can } from '../../../common/rights.js';
import { useRights } from '../services/signInState';
import { useData } from './reading';

export const useBackupStatus = (options) => useData('/admin/backups', undefined, { events: ['backup.changed'], ...options });

/** Whether the last attempt failed, or the last success is too long ago. */
export const needsAttention = ({ attempts, overdue }) => overdue || Boolean(attempts[0]?.problem);

/** Where nightly backups are switched off, the operator sees to them in another way, and nobody is reminded every day. */
export const useNightlyBackupFails = () => {
  const enabled = can(useRights(), 'admin.settings');
  const { data } = useBackupStatus({ enabled });
  return enabled && data?.keep > 0 && needsAttention(data);
};
