import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';

export const contactEntity = defineEntity('contact', {
  label: 'Contact',
  fields: {
    caseId: field.link('Case', { required: true }),
    clientName: field.derived('Client', { follows: 'case.clientName' }),
    caseStatus: field.derived('Status of the case', { follows: 'case.status' }),
    isMember: field.derived('On the case', { link: true }),
    name: field.name('Name', { required: true }),
    role: field.name('Role', { required: true }),
    organisation: field.name('Organisation'),
    phone: field.phone('Phone'),
    phoneToDial: field.derived('Phone', { follows: 'phone' }),
    secondPhone: field.phone('Second phone'),
    secondPhoneToDial: field.derived('Second phone', { follows: 'secondPhone' }),
    callingRestriction: field.name('Calling restriction'),
    email: field.email('E-mail'),
    address: field.text('Address'),
    notes: field.text('Notes'),
    guardian: field.boolean('Guardian'),
    emergency: field.boolean('Emergency contact'),
    confidential: field.boolean('Confidential'),
    archived: field.boolean('Archived', { server: true, link: true }),
    updatedBy: field.id('Changed by', { server: true, untracked: true }),
    updatedByName: field.derived('Changed by', { follows: 'updatedBy' }),
    updatedAt: field.instant('Changed', { server: true, untracked: true }),
  },
});

export const contactEditGrantEntity = defineEntity('contactEditGrant', {
  label: 'Approval',
  administered: true,
  fields: {
    caseId: field.link('Case', { required: true }),
    clientName: field.derived('Client'),
    userId: field.link('Worker'),
    userName: field.derived('Worker'),
    state: field.choice('State', { choices: { requested: 'Waiting', approved: 'Approved', revoked: 'Ended' }, server: true }),
    endedAs: field.choice('Ended as', { choices: { declined: 'Declined', revoked: 'Revoked', left: 'Left the case' }, server: true }),
    reason: field.text('Reason'),
    decidedBy: field.id('Decided by', { server: true }),
    decidedByName: field.derived('Decided by'),
    decisionReason: field.text('Reason for the decision', { server: true }),
    updatedAt: field.instant('Changed', { server: true, untracked: true }),
  },
});

export const contactImportEntity = defineEntity('contactImport', {
  label: 'Import',
  administered: true,
  fields: {
    caseId: field.link('Case'),
    contactCount: field.integer('Contacts', { server: true }),
    caseCount: field.integer('Cases', { server: true }),
    createdByName: field.derived('Imported by'),
    createdAt: field.instant('Imported', { server: true }),
  },
});

export const noticeEntity = defineEntity('notice', {
  label: 'Notice',
  administered: true,
  fields: {
    userId: field.link('Recipient'),
    caseId: field.link('Case'),
    kind: field.name('Kind', { server: true }),
    text: field.text('Text', { server: true }),
    subject: field.json('Subject', { server: true }),
    createdAt: field.instant('Sent', { server: true }),
  },
});
