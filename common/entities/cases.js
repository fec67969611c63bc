import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';

export const caseEntity = defineEntity('case', {
  label: 'Case',
  fields: {
    clientName: field.name("Client's name", { required: true }),
    birthDate: field.date('Birth date'),
    phone: field.phone('Phone'),
    status: field.choice('Status', { choices: { open: 'Open', closed: 'Closed' }, default: 'open' }),
    memberUserIds: field.ids('Staff', { virtual: true }),
    members: field.derived('Staff', { follows: 'memberUserIds' }),
    groupIds: field.ids('Groups', { virtual: true }),
    groups: field.derived('Groups', { follows: 'groupIds' }),
    isMember: field.derived('On the case', { link: true }),
    lastEntryAt: field.derived('Last entry', { follows: 'entry.occurredAt', teamOnly: true }),
    newEntryCount: field.derived('New entries', { follows: 'entry.finalizedAt', teamOnly: true }),
    createdAt: field.instant('Opened', { server: true }),
  },
});
