import { cancelForm, recordTimeSchema } from '../../../common/calendarForms.js';
import { DAY } from '../../../common/dates.js';
import { appointmentEntity } from '../../../common/entities/calendar.js';
import { canRead } from '../../../common/rights.js';
import * as schemas from '../../../common/schemas.js';
import { appointments, withCase, withParticipant } from '../access/appointment.js';
import { requireReadable } from '../access/checks.js';
import { requireCase, requireGroup } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { cancelAppointment, changeAppointment, confirmAppointment, planAppointment } from '../services/appointments.js';
import { logOpened } from '../services/log.js';
import { calendarQuery } from '../services/spans.js';
import { recordAppointmentTime } from '../services/timeRecords.js';

const appointmentQuery = calendarQuery({ userId: schemas.id, caseId: schemas.id, groupId: schemas.id });

// None lasts over a day, which lets the index on `start` find those that reach into the period.
const endsAfter = (viewer, from) =>
  canRead(viewer.rights, appointmentEntity, 'end')
    ? sql`appointments.start > ${from - DAY} AND appointments."end" > ${from}`
    : sql`appointments.start >= ${from}`;

const listAppointments = async (viewer, query) => {
  const { from, to, userId, caseId, groupId } = query;
  if (from !== undefined || to !== undefined) requireReadable(viewer, appointmentEntity, 'start');
  if (userId) requireReadable(viewer, appointmentEntity, 'participantUserIds');
  if (groupId) await requireGroup(viewer, groupId);
  if (caseId) {
    requireReadable(viewer, appointmentEntity, 'caseIds');
    await requireCase(viewer, caseId);
    await logOpened(viewer, caseId);
  }
  const matches = allOf(
    from !== undefined && endsAfter(viewer, from),
    to !== undefined && sql`appointments.start < ${to}`,
    userId && withParticipant(userId),
    caseId && withCase(caseId)
  );
  // An open period would be read in order of time through everyone's appointments, so the viewer's are picked out first.
  const pickedOut = sql`appointments.id = ANY(ARRAY(SELECT id FROM appointments WHERE ${allOf(appointments.scope(viewer), matches)}))`;
  const where = from === undefined || to === undefined ? pickedOut : matches;
  return appointments.page(viewer, query, { filters: { groupId }, where, order: ['start'] });
};

const act = async (viewer, id, action) => appointments.presentWritten(viewer, await action(await appointments.find(viewer, id, { lock: true })));

export default [
  route.get('/appointments', { right: appointmentEntity, query: appointmentQuery }, ({ viewer, query }) => listAppointments(viewer, query)),

  route.get('/appointments/:id', { right: appointmentEntity }, async ({ viewer, params }) => {
    const row = await appointments.find(viewer, params.id);
    for (const { id } of row.cases) await logOpened(viewer, id);
    return appointments.present(viewer, row);
  }),

  route.post('/appointments', { right: appointmentEntity }, ({ viewer, body }) =>
    appointments.create(viewer, body, (values) => planAppointment(viewer, values))
  ),

  route.patch('/appointments/:id', { right: appointmentEntity }, ({ viewer, params, body }) =>
    appointments.patch(viewer, params.id, body, (row, values) => changeAppointment(viewer, row, values))
  ),

  route.post('/appointments/:id/confirm', { right: appointmentEntity }, ({ viewer, params }) =>
    act(viewer, params.id, (row) => confirmAppointment(viewer, row))
  ),

  route.post(
    '/appointments/:id/cancel',
    { right: appointmentEntity, body: cancelForm.schema, labels: cancelForm.fields },
    ({ viewer, params, body }) => act(viewer, params.id, (row) => cancelAppointment(viewer, row, body.reason))
  ),

  route.post('/appointments/:id/record-time', { right: appointmentEntity, body: recordTimeSchema }, async ({ viewer, params, body }) =>
    appointments.presentWritten(viewer, await recordAppointmentTime(viewer, params.id, body))
  ),
];
