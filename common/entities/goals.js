import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';

export const goalEntity = defineEntity('goal', {
  label: 'Goal',
  fields: {
    caseId: field.link('Case', { required: true }),
    title: field.name('Title', { required: true }),
    indicator: field.text('Indicator', { required: true }),
    targetDate: field.date('Target date', { required: true }),
    status: field.choice('Status', { choices: { active: 'Active', reached: 'Reached', dropped: 'Dropped' }, default: 'active' }),
    statusNote: field.text('Note on the outcome'),
    statusChangedAt: field.instant('Status changed', { server: true, follows: 'status', untracked: true }),
    clientWording: field.text("In the client's words"),
    scaleLow: field.name('What 0 looks like'),
    scaleHigh: field.name('What 10 looks like'),
    position: field.integer('Order', { server: true, untracked: true }),
    createdAt: field.instant('Added', { server: true }),
    trend: field.derived('Latest ratings', { follows: 'rating.value' }),
    lastRatedAt: field.derived('Last rated', { follows: 'rating.at' }),
    openActionCount: field.derived('Open actions', { follows: 'action.done' }),
  },
});

export const actionEntity = defineEntity('action', {
  label: 'Action',
  fields: {
    caseId: field.link('Case'),
    goalId: field.link('Goal'),
    entryId: field.link('Entry', { server: true }),
    agreedTogether: field.boolean('Agreed with the client', { server: true, link: true }),
    text: field.text('Action', { required: true }),
    dueDate: field.date('Due date'),
    responsible: field.choice('Responsible', { choices: { staff: 'A colleague', client: 'The client', other: 'Someone else' } }),
    responsibleUserId: field.id('Responsible colleague', { follows: 'responsible' }),
    responsibleUserName: field.derived('Responsible colleague', { follows: 'responsible' }),
    responsibleName: field.name('Name of the person', { follows: 'responsible' }),
    done: field.boolean('Done'),
    doneAt: field.instant('Done on', { server: true, follows: 'done' }),
    doneBy: field.id('Ticked off by', { server: true, follows: 'done' }),
    doneByName: field.derived('Ticked off by', { follows: 'done' }),
    createdAt: field.instant('Added', { server: true }),
    goalTitle: field.derived('Goal', { follows: 'goal.title' }),
    clientName: field.derived('Client', { follows: 'case.clientName' }),
  },
});

export const ratingEntity = defineEntity('rating', {
  label: 'Rating',
  fields: {
    goalId: field.link('Goal', { required: true }),
    caseId: field.link('Case', { server: true }),
    entryId: field.link('Entry', { server: true }),
    value: field.integer('Rating', { least: 0, most: 10, required: true }),
    note: field.text('Note', { default: '' }),
    // Without it, the client's ratings and the staff's would read as one line, so it is shown with the value.
    perspective: field.choice('Perspective', { choices: { staff: 'Staff', client: 'Client' }, default: 'staff', follows: 'value' }),
    enteredByClient: field.boolean('Entered by the client', { server: true, follows: 'value' }),
    at: field.instant('Date'),
    authorId: field.id('Author', { server: true }),
    authorName: field.derived('Author', { follows: 'authorId' }),
    createdAt: field.instant('Written', { server: true, follows: 'at' }),
    withdrawnAt: field.instant('Withdrawn', { server: true, link: true }),
  },
});

export const reviewEntity = defineEntity('review', {
  label: 'Review report',
  fields: {
    caseId: field.link('Case', { required: true }),
    state: field.choice('State', { choices: { draft: 'Draft', final: 'Final' }, default: 'draft', link: true }),
    periodFrom: field.date('From', { link: true }),
    periodTo: field.date('Until', { link: true }),
    entryIds: field.ids('Entries'),
    assessment: field.text("Worker's assessment", { most: 20_000, default: '' }),
    clientView: field.text("Client's view", { most: 20_000, default: '' }),
    nextReviewDate: field.date('Next review', { follows: 'case.nextReviewDate' }),
    authorId: field.id('Author', { server: true }),
    authorName: field.derived('Author', { follows: 'authorId' }),
    createdAt: field.instant('Started', { server: true, link: true }),
    finalizedAt: field.instant('Finished', { server: true, link: true }),
  },
});
