import fs from 'node:fs/promises';
import path from 'node:path';
import multer from 'multer';
import { HOUR } from '../../../common/dates.js';
import { FILE_TOO_LARGE } from '../../../common/files.js';
import { limits } from '../../../common/limits.js';
import { config } from '../config.js';
import { badInput, tooLarge } from '../errors.js';
import { spareBytes } from '../utils/diskSpace.js';
import { requireStorable } from './storable.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const incomingFolder = () => path.join(config.dataDir, 'incoming');

const parseForm = multer({
  storage: multer.diskStorage({ destination: (request, file, done) => done(null, incomingFolder()) }),
  defParamCharset: 'utf8',
  limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 4096 },
}).single('file');

const asRefusal = (error) => {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(FILE_TOO_LARGE);
  // A failure of the disk is the server's; anything else is a broken form.
  return error.syscall ? error : badInput({ file: 'The upload cannot be read. Send one file, in the form field “file”.' });
};

/**
 * Receives a multipart form with one `file`, and calls `work({ file: { name, mime, size, path }, fields })`.
 * The file at `path` is deleted afterwards. An upload is slow, so its route needs `transaction: false`.
 */
export const withUpload = async ({ request, response }, work) => {
  if (Number(request.get('content-length')) > limits.fileBytes + FORM_OVERHEAD_BYTES) throw tooLarge(FILE_TOO_LARGE);
  // Uploads must not take the space that the database needs to go on saving text.
  if ((await spareBytes(config.dataDir)) < limits.fileBytes) throw Object.assign(new Error('No room for an upload.'), { code: 'ENOSPC' });
  await fs.mkdir(incomingFolder(), { recursive: true, mode: 0o700 });
  await new Promise((resolve, reject) => parseForm(request, response, (error) => (error ? reject(asRefusal(error)) : resolve())));
  if (!request.file) throw badInput({ file: 'Choose a file to upload.' });

  const { originalname: name, mimetype: mime, size, path: received } = request.file;
  try {
    requireStorable({ file: name });
    return await work({ file: { name, mime, size, path: received }, fields: requireStorable({ ...request.body }) });
  } finally {
    await fs.rm(received, { force: true });
  }
};

/** Deletes what was being received when a server was killed. */
export const deleteAbandonedUploads = async () => {
  for (const name of await fs.readdir(incomingFolder()).catch(() => [])) {
    const file = path.join(incomingFolder(), name);
    const status = await fs.stat(file).catch(() => null);
    if (status && status.mtimeMs < Date.now() - HOUR) await fs.rm(file, { force: true });
  }
};
