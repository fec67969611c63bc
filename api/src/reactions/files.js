import { checkAttachments, eraseUploadsOfDraft, shareAttachments } from '../services/attachments.js';
import { on } from '../services/signals.js';

on('entry.saving', ({ entry, before }) => checkAttachments(entry, before));
on('entry.finalised', ({ viewer, row }) => shareAttachments(viewer, row));
on('entry.deleted', ({ viewer, row }) => eraseUploadsOfDraft(viewer, row));
