import { stillAssigned } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { handOverAppointments, inheritAppointments, leaveAppointments, leaveCalendar } from '../services/appointmentStaff.js';
import { announce } from '../services/live/announce.js';
import { writeLog } from '../services/log.js';
import { on } from '../services/signals.js';
import { todayInOrganisation } from '../services/spans.js';

/** Everyone who may read an appointment, as in its store's scope. */
const readersOf = async (viewer, { caseIds, groupId, participantUserIds, createdBy }) => {
  const staff = await sql`
    SELECT "userId" FROM case_members WHERE "caseId" = ANY(${caseIds}) AND ${stillAssigned(viewer?.today ?? (await todayInOrganisation()))}
    UNION SELECT "userId" FROM group_members WHERE "groupId" = ${groupId ?? null}`.all();
  return [...participantUserIds, ...staff.map(({ userId }) => userId), ...(caseIds.length || groupId ? [] : [createdBy])];
};

for (const action of ['created', 'changed']) {
  on(`appointment.${action}`, async ({ viewer, row, before }) => {
    // Those who have just lost it are told as well, so that it leaves their calendar.
    const userIds = new Set([...(await readersOf(viewer, row)), ...(before ? await readersOf(viewer, before) : [])]);
    await announce({ event: 'appointment.changed', id: row.id }, { userIds: [...userIds], right: 'appointment' });
    // The store has logged it under the first case.
    for (const caseId of row.caseIds.slice(1)) await writeLog(viewer, action, { caseId, entity: 'appointment', recordId: row.id });
  });
}

for (const [action, event] of Object.entries({ created: 'booking.changed', changed: 'booking.changed', deleted: 'booking.released' })) {
  on(`booking.${action}`, ({ row }) => announce({ event, id: row.id }, { everyone: true, right: 'booking' }));
}

on('cases.handedOver', ({ viewer, appointments, ...handOver }) => appointments && handOverAppointments(viewer, handOver));

on('assignment.ended', ({ viewer, ...assignment }) => leaveAppointments(viewer, assignment));

on('assignment.made', ({ viewer, ...assignment }) => inheritAppointments(viewer, assignment));

on('user.deactivated', ({ viewer, row }) => leaveCalendar(viewer, row.id));
