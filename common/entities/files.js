import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';

export const fileEntity = defineEntity('file', {
  label: 'File',
  fields: {
    caseId: field.link('Case'),
    groupId: field.link('Group'),
    clientName: field.derived('Case', { follows: 'case.clientName' }),
    groupName: field.derived('Group', { link: true }),
    // Uploaded for an entry that is still being written, and until then its uploader's alone.
    forDraft: field.boolean('For a draft', { link: true, fixed: true }),
    entryId: field.link('Entry that it was uploaded for', { server: true }),
    attached: field.boolean('Attached to a final entry', { link: true, server: true }),
    name: field.name('Name', { required: true, fixed: true }),
    storagePath: field.name('Content', { server: true }),
    mime: field.name('Kind', { server: true }),
    size: field.integer('Size', { server: true }),
    uploadedBy: field.id('Uploaded by', { server: true }),
    uploadedByName: field.derived('Uploaded by', { follows: 'uploadedBy' }),
    at: field.instant('Uploaded', { server: true }),
    removed: field.derived('Removed', { link: true }),
    removedAt: field.instant('Removed', { server: true, follows: 'at' }),
    removedBy: field.id('Removed by', { server: true, follows: 'uploadedBy' }),
    removedByName: field.derived('Removed by', { follows: 'uploadedBy' }),
  },
});
