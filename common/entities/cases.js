import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';
import { answersSchema, definitionsSchema } from '../procedures.js';

export const caseEntity = defineEntity('case', {
  label: 'Case',
  fields: {
    clientName: field.name("Client's name", { required: true }),
    birthDate: field.date('Birth date'),
    phone: field.phone('Phone'),
    phoneToDial: field.derived('Phone', { follows: 'phone' }),
    address: field.text('Address'),
    customFields: field.json('Further details', { schema: answersSchema, perKey: true, default: {} }),
    summary: field.text('Summary', { teamOnly: true }),
    warnings: field.names('Warnings', { teamOnly: true }),
    nextReviewDate: field.date('Next review', { teamOnly: true }),
    status: field.choice('Status', { choices: { open: 'Open', closed: 'Closed' }, default: 'open' }),
    closedAt: field.instant('Closed', { server: true, follows: 'status', untracked: true }),
    memberUserIds: field.ids('Staff', { virtual: true, untracked: true }),
    members: field.derived('Staff', { follows: 'memberUserIds' }),
    groupIds: field.ids('Groups', { virtual: true, untracked: true }),
    groups: field.derived('Groups', { follows: 'groupIds' }),
    isMember: field.derived('On the case', { link: true }),
    lastEntryAt: field.derived('Last entry', { follows: 'entry.occurredAt', teamOnly: true }),
    newEntryCount: field.derived('New entries', { follows: 'entry.finalizedAt', teamOnly: true }),
    createdAt: field.instant('Opened', { server: true }),
  },
});

/** The organisation's own fields on a case. There is one such record. */
export const caseFormEntity = defineEntity('caseForm', {
  label: 'List of case fields',
  administered: true,
  fields: {
    fields: field.json('Fields', { schema: definitionsSchema, required: true }),
  },
});

export const procedureEntity = defineEntity('procedure', {
  label: 'Procedure',
  administered: true,
  fields: {
    name: field.name('Name', { required: true }),
    description: field.text('When to use it'),
    fields: field.json('Fields', { schema: definitionsSchema.min(1, 'A form needs at least one field.'), required: true }),
    active: field.boolean('Offered to staff', { default: true }),
  },
});
