import * as z from 'zod';
import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';
import * as schemas from '../schemas.js';
import { signatureSchema } from '../signature.js';

const NO_PARTICIPANT = 'Choose at least one participant.';

const inUse = field.boolean('In use', { default: true });

export const timeCategoryEntity = defineEntity('timeCategory', {
  label: 'Time category',
  administered: true,
  fields: { name: field.name('Name', { required: true }), active: inUse },
});

export const resourceEntity = defineEntity('resource', {
  label: 'Resource',
  administered: true,
  fields: { name: field.name('Name', { required: true }), kind: field.name('Kind', { required: true }), active: inUse },
});

const span = { start: field.instant('Start', { required: true }), end: field.instant('End', { required: true }) };

const kindOfWork = {
  categoryId: field.id('Category', { required: true }),
  categoryName: field.derived('Category', { follows: 'categoryId' }),
  specialist: field.boolean('Specialist service'),
};

export const appointmentEntity = defineEntity('appointment', {
  label: 'Appointment',
  fields: {
    title: field.name('Title', { required: true }),
    ...span,
    ...kindOfWork,
    caseIds: field.ids('Cases'),
    cases: field.derived('Cases', { follows: 'caseIds' }),
    groupId: field.id('Group'),
    groupName: field.derived('Group', { follows: 'groupId' }),
    participantUserIds: field.ids('Participants', {
      required: true,
      schema: z.array(z.unknown(), NO_PARTICIPANT).min(1, NO_PARTICIPANT).pipe(schemas.ids),
    }),
    participants: field.derived('Participants', { follows: 'participantUserIds' }),
    resourceId: field.id('Resource'),
    resourceName: field.derived('Resource', { follows: 'resourceId' }),
    state: field.choice('State', {
      choices: { planned: 'Planned', confirmed: 'Confirmed', cancelled: 'Cancelled', done: 'Done' },
      default: 'planned',
      server: true,
    }),
    cancelledEarly: field.boolean('Early cancellation', { server: true, follows: 'state' }),
    cancelReason: field.text('Reason for cancelling', { server: true }),
    myTimeRecordIds: field.derived('My time records', { follows: 'timeRecord.minutes' }),
  },
});

export const bookingEntity = defineEntity('booking', {
  label: 'Booking',
  fields: {
    resourceId: field.link('Resource', { required: true }),
    ...span,
    userId: field.id('Booked by', { server: true }),
    userName: field.derived('Booked by', { follows: 'userId' }),
    appointmentId: field.id('Appointment', { server: true, follows: 'appointment.resourceId' }),
  },
});

export const timeRecordEntity = defineEntity('timeRecord', {
  label: 'Time record',
  fields: {
    userId: field.id('Worker', { server: true }),
    userName: field.derived('Worker', { follows: 'userId' }),
    caseId: field.id('Case'),
    clientName: field.derived('Case', { follows: 'caseId' }),
    appointmentId: field.link('Appointment'),
    ...kindOfWork,
    ...span,
    minutes: field.integer('Minutes', { server: true }),
    state: field.choice('State', { choices: { open: 'Open', submitted: 'Submitted', proved: 'Proved' }, default: 'open', server: true }),
  },
});

export const proofEntity = defineEntity('proof', {
  label: 'Proof of service',
  fields: {
    caseId: field.link('Case', { required: true }),
    periodFrom: field.date('From', { required: true }),
    periodTo: field.date('To', { required: true }),
    timeRecordIds: field.ids('Time records', { required: true, schema: schemas.ids.min(1) }),
    timeRecordVersions: field.json('Time records', {
      virtual: true,
      follows: 'timeRecordIds',
      schema: z.record(schemas.id, schemas.version),
    }),
    /** The records as they read when they were signed. */
    records: field.json('Time records', { server: true, follows: 'timeRecordIds' }),
    totalMinutes: field.integer('Total', { required: true }),
    signature: field.json('Signature', { required: true, follows: 'signaturePath', schema: signatureSchema }),
    signaturePath: field.text('Signature', { server: true }),
    signedAt: field.instant('Signed', { server: true }),
    confirmedBy: field.id('Confirmed by', { server: true }),
    confirmedByName: field.derived('Confirmed by', { follows: 'confirmedBy' }),
    confirmedAt: field.instant('Confirmed', { server: true, follows: 'confirmedBy' }),
    state: field.choice('State', { choices: { signed: 'Signed', confirmed: 'Confirmed' }, default: 'signed', server: true }),
  },
});
