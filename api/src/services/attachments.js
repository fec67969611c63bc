import { DAY } from '../../../common/dates.js';
import { files } from '../access/file.js';
import { sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { eraseFile } from './files.js';
import { differences } from './references.js';

const UNCLAIMED_LIFE_MS = 7 * DAY;
const ERASURES_PER_RUN = 100;

/** Those of the files that the entry can carry, locked: they are in its case or group, and its author can open them. */
const attachable = (entry, ids) =>
  sql`
    SELECT * FROM files
    WHERE id = ANY(${ids}) AND ("caseId" = ${entry.caseId} OR "groupId" = ${entry.groupId})
      AND "removedAt" IS NULL AND (NOT "forDraft" OR "uploadedBy" = ${entry.authorId})
    ORDER BY id FOR NO KEY UPDATE`.all();

/** Only what is added is checked, so that a file deleted meanwhile never stops a text from being saved. It is dropped at the end. */
export const checkAttachments = async (entry, before) => {
  const { added } = differences(before?.attachmentIds ?? [], entry.attachmentIds);
  if (!added.length && !(entry.state === 'final' && entry.attachmentIds.length)) return;
  const available = new Set((await attachable(entry, entry.attachmentIds)).map(({ id }) => id));
  if (added.some((id) => !available.has(id))) throw badInput({ attachmentIds: 'One of the attachments is not in this file. Attach it again.' });
  if (entry.state === 'final') entry.attachmentIds = entry.attachmentIds.filter((id) => available.has(id));
};

export const shareAttachments = async (viewer, entry) => {
  if (!entry.attachmentIds.length) return;
  for (const file of await attachable(entry, entry.attachmentIds)) {
    await files.update(viewer, file, { attached: true, ...(file.forDraft && { forDraft: false, entryId: entry.id }) });
  }
};

const eraseUnclaimed = async (viewer, condition) => {
  const unclaimed = await sql`
    SELECT * FROM files
    WHERE "forDraft" AND ${condition}
      AND NOT EXISTS (SELECT 1 FROM entries WHERE state = 'draft' AND "authorId" = files."uploadedBy" AND files.id = ANY("attachmentIds"))
    LIMIT ${ERASURES_PER_RUN} FOR UPDATE`.all();
  for (const file of unclaimed) await eraseFile(viewer, file);
};

export const eraseUploadsOfDraft = async (viewer, draft) => {
  if (draft.attachmentIds.length) await eraseUnclaimed(viewer, sql`id = ANY(${draft.attachmentIds})`);
};

/** For uploads whose editor was closed before a draft named them, or that were taken off it again. */
export const eraseForgottenUploads = () => eraseUnclaimed(null, sql`at < ${Date.now() - UNCLAIMED_LIFE_MS}`);
