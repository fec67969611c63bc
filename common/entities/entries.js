import * as z from 'zod';
import { clientVoiceFields } from '../clientVoice.js';
import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';
import { limits } from '../limits.js';
import { answersSchema } from '../procedures.js';
import * as schemas from '../schemas.js';

const oneEach = (key, item) =>
  z
    .array(item)
    .max(limits.listItems)
    .refine((list) => new Set(list.map((one) => one[key])).size === list.length, 'must not name the same one twice');

const goalRatings = oneEach('goalId', z.strictObject({ goalId: schemas.id, value: schemas.integer(0, 10), note: schemas.text().nullish() }));
const caseNotes = oneEach('caseId', z.strictObject({ caseId: schemas.id, text: schemas.text(limits.entryText) }));

export const entryEntity = defineEntity('entry', {
  label: 'Entry',
  fields: {
    caseId: field.link('Case'),
    clientName: field.derived('Case', { follows: 'case.clientName' }),
    groupId: field.link('Group'),
    groupName: field.derived('Group', { link: true }),
    amendsId: field.link('Amended entry'),
    amendments: field.derived('Amendments', { link: true }),
    followsId: field.link('Entry that this adds a view to'),
    state: field.choice('State', { choices: { draft: 'Draft', final: 'Final' }, default: 'draft', link: true }),
    // Sent on an amendment. Once that is final, the original and all its amendments carry it.
    enteredInError: field.boolean('Entered in error', { link: true, fixed: true }),
    type: field.choice('Type', { choices: { daily: 'Daily report', technical: 'Technical', handover: 'Handover' }, required: true }),
    text: field.text('Text', { most: limits.entryText, default: '' }),
    // In a group's draft only. Finalising moves each note into its case's file.
    caseNotes: field.json('Individual notes', { schema: caseNotes, default: [], follows: 'text' }),
    occurredAt: field.instant('When'),
    participants: field.names('Participants'),
    clientParticipated: field.boolean('Client took part'),
    significant: field.boolean('Significant', { mark: true }),
    notForClient: field.boolean("Not for the client's copy", { mark: true }),
    goalIds: field.ids('Goals', { mark: true }),
    goals: field.derived('Goals', { follows: 'goalIds' }),
    goalRatings: field.json('Ratings', { schema: goalRatings, default: [], follows: 'rating.value' }),
    attachmentIds: field.ids('Attachments'),
    attachments: field.derived('Attachments', { follows: 'attachmentIds' }),
    procedureId: field.id('Form', { follows: 'answers' }),
    form: field.json('Form', { server: true, follows: 'answers' }),
    answers: field.json('Form answers', { schema: answersSchema, default: {}, perKey: true }),
    authorId: field.id('Author', { server: true }),
    authorName: field.derived('Author', { follows: 'authorId' }),
    createdAt: field.instant('Started', { server: true }),
    finalizedAt: field.instant('Made final', { server: true }),
    ...clientVoiceFields,
  },
});
