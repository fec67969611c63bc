import { appointmentEntity, bookingEntity } from '../../../common/entities/calendar.js';
import { workSpanProblems } from '../../../common/workingTime.js';
import { appointments } from '../access/appointment.js';
import { bookings } from '../access/booking.js';
import { requireRemovable, requireWritable } from '../access/checks.js';
import { refuseIfClosed, requireCase, requireGroup } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { conflict } from '../errors.js';
import { matchBooking, refuseUnlessOwnBooking } from './bookings.js';
import { sendPush } from './push.js';
import { differences, requireActiveUsers } from './references.js';
import { refuseProblems } from './spans.js';
import { requireCategoryInUse } from './timeCategories.js';

/** Checks what is new in `values`. What an appointment already has may stay, even if it could not be chosen today. */
const checkChoices = async (viewer, values, before = { caseIds: [], participantUserIds: [] }) => {
  const addedTo = (key) => differences(before[key], values[key] ?? []).added;
  refuseProblems(workSpanProblems({ ...before, ...values }));
  for (const caseId of addedTo('caseIds')) await requireCase(viewer, caseId, { open: true });
  if (values.groupId && values.groupId !== before.groupId) await requireGroup(viewer, values.groupId);
  await requireCategoryInUse(values, before);
  await requireActiveUsers(addedTo('participantUserIds'), 'participantUserIds');
};

const refuseIfOver = ({ state }) => {
  if (state === 'cancelled' || state === 'done') throw conflict('wrong_state', 'This appointment is cancelled or done, so it cannot be changed.');
};

const refuseIfCasesClosed = async ({ caseIds }) => {
  if (!caseIds.length) return;
  refuseIfClosed(await sql`SELECT status FROM cases WHERE id = ANY(${caseIds}) ORDER BY status = 'closed' LIMIT 1`.first());
};

export const planAppointment = async (viewer, values) => {
  await checkChoices(viewer, values);
  const row = await appointments.insert(viewer, values);
  if (row.resourceId) await matchBooking(viewer, row);
  return row;
};

export const changeAppointment = async (viewer, before, values) => {
  refuseIfOver(before);
  await refuseIfCasesClosed(before);
  const visibleCaseIds = before.cases.map(({ id }) => id);
  await checkChoices(viewer, values, { ...before, caseIds: visibleCaseIds });
  // The editor never saw the other cases, so leaving them out is no wish to remove them.
  const unseenCaseIds = differences(before.caseIds, visibleCaseIds).removed;
  const row = await appointments.update(viewer, before, { ...values, ...(values.caseIds && { caseIds: [...values.caseIds, ...unseenCaseIds] }) });
  await matchBooking(viewer, row);
  return row;
};

export const confirmAppointment = async (viewer, row) => {
  requireWritable(viewer, appointmentEntity, { state: 'confirmed' });
  refuseIfOver(row);
  await refuseIfCasesClosed(row);
  return appointments.update(viewer, row, { state: 'confirmed' });
};

/** This works on a closed case too: its appointments would otherwise keep their rooms. */
export const cancelAppointment = async (viewer, before, reason) => {
  const values = { state: 'cancelled', cancelReason: reason, cancelledEarly: Date.now() < before.start };
  requireWritable(viewer, appointmentEntity, values);
  refuseIfOver(before);
  const row = await appointments.update(viewer, before, { ...values, resourceId: null });
  await matchBooking(viewer, row);
  const others = row.participantUserIds.filter((userId) => userId !== viewer.id);
  // The title may name a client, so the text leaves it to the linked appointment.
  await sendPush(viewer, others, {
    kind: 'appointment.cancelled',
    text: `${viewer.name} cancelled an appointment with you.`,
    subject: { type: 'appointment', id: row.id },
  });
  return row;
};

/** Releasing an appointment's booking takes the resource off the appointment. */
export const releaseBooking = async (viewer, id) => {
  requireRemovable(viewer, bookingEntity);
  const { userId, appointmentId } = await bookings.find(viewer, id);
  refuseUnlessOwnBooking(viewer, { userId });
  if (!appointmentId) return bookings.destroy(viewer, { id });

  requireWritable(viewer, appointmentEntity, { resourceId: null });
  const appointment = await sql`SELECT * FROM appointments WHERE id = ${appointmentId} FOR NO KEY UPDATE`.first();
  await bookings.destroy(viewer, { id });
  await appointments.update(viewer, appointment, { resourceId: null });
  return null;
};
