import { MINUTE } from '../../../common/dates.js';
import { inTransaction } from '../db/transaction.js';
import { deleteAbandonedUploads } from '../middleware/upload.js';
import { eraseForgottenUploads } from '../services/attachments.js';
import { deleteDiscardedFiles } from '../services/fileStorage.js';

export const everyMs = MINUTE;

export const run = async () => {
  await inTransaction(eraseForgottenUploads);
  await deleteDiscardedFiles();
  await deleteAbandonedUploads();
};
