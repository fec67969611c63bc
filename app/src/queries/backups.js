import { useData } from './reading';

export const useBackupStatus = () => useData('/admin/backups', undefined, { events: ['backup.changed'] });

/** Whether the last attempt failed, or the last success is too long ago. */
export const needsAttention = ({ attempts, overdue }) => overdue || Boolean(attempts[0]?.problem);
