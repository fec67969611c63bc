import fs from 'node:fs';
import { fileEntity } from '../../../common/entities/files.js';
import { mayDeleteUpload, UNKNOWN_KIND } from '../../../common/files.js';
import { parseInput, requireWritable } from '../access/checks.js';
import { files } from '../access/file.js';
import { requireCase, requireGroup } from '../access/membership.js';
import { inTransaction } from '../db/transaction.js';
import { badInput, forbidden, notFound } from '../errors.js';
import { deleteStoredFile, discardStoredFile, storeFile } from './fileStorage.js';
import { shrunkImage } from './images.js';
import { announce } from './live/announce.js';

/** Refuses unless the viewer is on the one case or group. A closed case still takes amendments, and so their attachments. */
export const requirePlace = async (viewer, { caseId, groupId, forDraft }, { changing = false } = {}) => {
  if (Boolean(caseId) === Boolean(groupId)) throw badInput({ caseId: 'A file belongs to either a case or a group.' });
  await (caseId ? requireCase(viewer, caseId, { open: changing && !forDraft }) : requireGroup(viewer, groupId));
};

// A form carries text only.
const formValues = (file, { forDraft, ...fields }) => ({ name: file.name, ...fields, forDraft: { true: true, false: false }[forDraft] ?? forDraft });

export const uploadFile = async (viewer, { file, fields: { size, ...fields } }) => {
  // A phone that cannot read the chosen file sends an empty one in its place.
  if (size !== undefined && Number(size) !== file.size) throw badInput({ file: 'The file did not arrive whole. Please choose it again.' });
  const values = parseInput(fileEntity.createSchema, formValues(file, fields), fileEntity.fields);
  requireWritable(viewer, fileEntity, { name: values.name, storagePath: null });
  const repeated = await files.findRepeated(viewer, values.id);
  if (repeated) return repeated;
  await requirePlace(viewer, values, { changing: true });

  const shrunk = await shrunkImage({ path: file.path, name: values.name });
  const storagePath = await storeFile(shrunk ?? fs.createReadStream(file.path));
  const mime = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/.test(file.mime) ? file.mime.toLowerCase() : UNKNOWN_KIND;
  const record = { ...values, storagePath, mime, size: shrunk?.length ?? file.size, uploadedBy: viewer.id, at: Date.now() };
  try {
    return await inTransaction(async () => files.presentWritten(viewer, await files.insert(viewer, record)));
  } catch (error) {
    // A second copy of this request may have won, or the commit went through and only its answer was lost.
    const stored = await files.model.findOne({
      where: { storagePath, ...(values.caseId ? { caseId: values.caseId } : { groupId: values.groupId }) },
    });
    if (!stored) await deleteStoredFile(storagePath);
    return (await files.findRepeated(viewer, values.id)) ?? Promise.reject(error);
  }
};

/** Deletes a file with its record. */
export const eraseFile = async (viewer, file) => {
  await discardStoredFile(file.storagePath);
  await files.remove(viewer, file);
};

export const requireContent = (file) => {
  if (file.removed) throw notFound('File');
  return file;
};

/** A final entry never changes, so its attachment leaves a record of who removed it. */
export const deleteFile = async (viewer, file) => {
  requireContent(file);
  if (!mayDeleteUpload(viewer, file)) throw forbidden('Only the person who uploaded a file, or an administrator, can delete it.');
  await requirePlace(viewer, file, { changing: true });
  if (!file.attached) return eraseFile(viewer, file);

  await discardStoredFile(file.storagePath);
  await files.update(viewer, file, { storagePath: null, removedAt: Date.now(), removedBy: viewer.id });
  const { entryId, caseId, groupId } = file;
  await announce({ event: 'entry.changed', id: entryId, caseId: caseId ?? undefined }, { right: 'entry', caseId, groupId });
};
