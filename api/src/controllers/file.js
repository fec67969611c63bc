import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileEntity } from '../../../common/entities/files.js';
import { UNKNOWN_KIND } from '../../../common/files.js';
import * as schemas from '../../../common/schemas.js';
import { files, isListed } from '../access/file.js';
import { inTransaction } from '../db/transaction.js';
import { route } from '../middleware/route.js';
import { withUpload } from '../middleware/upload.js';
import { deleteFile, requireContent, requirePlace, uploadFile } from '../services/files.js';
import { deleteDiscardedFiles, pathOnDisk } from '../services/fileStorage.js';
import { logOpened, writeLog } from '../services/log.js';

const fileQuery = schemas.listQuery({ caseId: schemas.id, groupId: schemas.id });

// What a browser would run or render as a page, if it ever ignored the other headers.
const ACTIVE_KIND = /html|[/+]xml$|xsl|script|^multipart\/|^text\/css$/;

const sendContent = async (response, { storagePath, size }, { name = 'file', mime = UNKNOWN_KIND }) => {
  const handle = await fs.open(pathOnDisk(storagePath));
  response.attachment(name.replace(/[\\/]/g, '-'));
  response.setHeader('Content-Type', ACTIVE_KIND.test(mime) ? UNKNOWN_KIND : mime);
  response.set({ 'Content-Length': size, 'Content-Security-Policy': "sandbox; default-src 'none'" });
  await pipeline(handle.createReadStream(), response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

export default [
  route.get('/files', { right: fileEntity, query: fileQuery }, async ({ viewer, query }) => {
    const { caseId, groupId } = query;
    await requirePlace(viewer, query);
    if (caseId) await logOpened(viewer, caseId);
    return files.page(viewer, query, { filters: { caseId, groupId }, where: isListed, order: ['at'], descending: true });
  }),

  route.get('/files/:id', { right: fileEntity }, async ({ viewer, params }) => {
    const file = await files.get(viewer, params.id);
    if (file.caseId) await logOpened(viewer, file.caseId);
    return file;
  }),

  route.get('/files/:id/content', { right: 'file.storagePath' }, async ({ viewer, params, response }) => {
    const file = requireContent(await files.find(viewer, params.id));
    await writeLog(viewer, 'downloaded', { caseId: file.caseId, entity: fileEntity.name, recordId: file.id });
    await sendContent(response, file, files.present(viewer, file));
  }),

  route.post('/files', { right: 'file.storagePath', transaction: false }, (call) => withUpload(call, (upload) => uploadFile(call.viewer, upload))),

  route.delete('/files/:id', { right: fileEntity, transaction: false }, async ({ viewer, params }) => {
    await inTransaction(() => files.destroy(viewer, params, (file) => deleteFile(viewer, file)));
    await deleteDiscardedFiles();
  }),
];
