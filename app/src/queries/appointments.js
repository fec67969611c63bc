import { appointmentEntity } from '../../../common/entities/calendar.js';
import { recordsAt } from './records';
import { refresh } from './refresh';

const events = ['appointment.changed', 'timeRecord.changed', 'timeCategory.changed', 'resource.changed', 'case.changed', 'group.changed'];

export const appointments = recordsAt('/appointments', appointmentEntity, events);

/** `choice` is `{ caseId }` or `{ split: true }`, for an appointment with several cases. */
export const recordTimeFor = async ({ id }, choice) => {
  await appointments.act(id, 'record-time', choice);
  refresh({ event: 'timeRecord.changed' });
};
