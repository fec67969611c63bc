import { clientVoiceFields } from '../clientVoice.js';
import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';
import { limits } from '../limits.js';

export const entryEntity = defineEntity('entry', {
  label: 'Entry',
  fields: {
    caseId: field.link('Case'),
    groupId: field.link('Group'),
    amendsId: field.link('Amended entry'),
    state: field.choice('State', { choices: { draft: 'Draft', final: 'Final' }, default: 'draft', link: true }),
    type: field.choice('Type', { choices: { daily: 'Daily report', technical: 'Technical', handover: 'Handover' }, required: true }),
    text: field.text('Text', { most: limits.entryText, default: '' }),
    occurredAt: field.instant('When'),
    participants: field.names('Participants'),
    clientParticipated: field.boolean('Client took part'),
    authorId: field.id('Author', { server: true }),
    authorName: field.derived('Author', { follows: 'authorId' }),
    createdAt: field.instant('Started', { server: true }),
    finalizedAt: field.instant('Made final', { server: true }),
    ...clientVoiceFields,
  },
});
