import { route } from '../middleware/route.js';
import { backupStatus } from '../services/backup/history.js';

export default [route.get('/admin/backups', { right: 'admin.settings' }, backupStatus)];
