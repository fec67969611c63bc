import * as z from 'zod';
import { defineForm } from './defineForm.js';
import * as field from './fields.js';
import { limits } from './limits.js';
import * as schemas from './schemas.js';

export const MOST_ASSIGNMENTS = limits.listItems;

export const assignmentForm = defineForm({
  until: field.date('Last day'),
  approveContactEditing: field.boolean('May edit the contacts'),
});

export const memberForm = defineForm({ userId: field.id('Colleague', { required: true }), ...assignmentForm.fields });

export const substitutionForm = defineForm({
  fromUserId: field.id('Absent worker', { required: true }),
  toUserId: field.id('Substitute', { required: true }),
  ...assignmentForm.fields,
  actions: field.boolean('Takes over open actions'),
  appointments: field.boolean('Joins coming appointments'),
});

export const assignmentsForm = defineForm({
  assignments: field.json('Assignments', {
    required: true,
    schema: z.array(z.strictObject({ caseId: schemas.id, userId: schemas.id })).max(MOST_ASSIGNMENTS),
  }),
});
