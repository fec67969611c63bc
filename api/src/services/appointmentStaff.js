import { appointmentEntity } from '../../../common/entities/calendar.js';
import { countOf } from '../../../common/text.js';
import { appointments, withCase, withParticipant } from '../access/appointment.js';
import { bookings } from '../access/booking.js';
import { requireWritable } from '../access/checks.js';
import { stillAssigned } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';
import { groupBy } from '../utils/groupBy.js';
import { endOfDate } from '../utils/zonedTime.js';
import { bookingOf } from './bookings.js';
import { sendPush } from './push.js';
import { todayInOrganisation } from './spans.js';

// Who takes part in the coming appointments, when a case's staff changes. `viewer` is null where an assignment has run out.

const lockComing = (...conditions) =>
  sql`
    SELECT * FROM appointments WHERE start >= ${Date.now()} AND state IN ('planned', 'confirmed') AND ${allOf(...conditions)}
    ORDER BY id FOR NO KEY UPDATE`.all();

const setParticipants = async (viewer, row, participantUserIds) => {
  await appointments.update(viewer, row, { participantUserIds });
  const booking = await bookingOf(row);
  const hasLeft = booking && row.participantUserIds.includes(booking.userId) && !participantUserIds.includes(booking.userId);
  if (hasLeft) await bookings.update(viewer, booking, { userId: participantUserIds.at(-1) });
};

/** Gives a substitute the coming appointments of the cases handed over. The worker stays on those that have other cases too. */
export const handOverAppointments = async (viewer, { fromUserId, toUserId, caseIds, until }) => {
  requireWritable(viewer, appointmentEntity, { participantUserIds: [] });
  const inPeriod = until && sql`start < ${endOfDate(until, viewer.organisation.timeZone)}`;
  for (const row of await lockComing(withParticipant(fromUserId), sql`"caseIds" && ${caseIds}::uuid[]`, inPeriod)) {
    const isReplaced = row.caseIds.every((caseId) => caseIds.includes(caseId));
    const staying = row.participantUserIds.filter((userId) => userId !== toUserId && !(isReplaced && userId === fromUserId));
    await setParticipants(viewer, row, [...staying, toUserId]);
  }
};

/** The active staff of an appointment's cases and its group. Those on a case for good come first, the longest-serving before the others. */
const staffOf = async ({ caseIds, groupId }) => {
  const staff = await sql`
    SELECT "userId" FROM (
      SELECT "userId", (until IS NOT NULL)::int AS rank, "joinedAt" FROM case_members
      WHERE "caseId" = ANY(${caseIds}) AND ${stillAssigned(await todayInOrganisation())}
      UNION ALL SELECT "userId", 2, "joinedAt" FROM group_members WHERE "groupId" = ${groupId}
    ) staff JOIN users ON users.id = "userId" WHERE active ORDER BY rank, "joinedAt", "userId"`.all();
  return staff.map(({ userId }) => userId);
};

/** Takes `leaverOf(row)` off each appointment whose staff they are not on. One that would have nobody left passes to its staff, who are told. */
const takeOff = async (viewer, rows, leaverOf) => {
  const inherited = [];
  for (const row of rows) {
    const staff = await staffOf(row);
    if (staff.includes(leaverOf(row))) continue;
    const others = row.participantUserIds.filter((userId) => userId !== leaverOf(row));
    if (others.length || staff.length) await setParticipants(viewer, row, others.length ? others : [staff[0]]);
    if (!others.length && staff.length) inherited.push({ ...row, heirId: staff[0] });
  }
  for (const [heirId, theirs] of groupBy(inherited, (row) => row.heirId)) {
    const [next] = theirs.toSorted((a, b) => a.start - b.start);
    await sendPush(viewer, [heirId], {
      kind: 'appointment.passedOn',
      text: `${countOf(theirs.length, 'appointment has', 'appointments have')} passed to you from a colleague who left the case.`,
      subject: { type: 'appointment', id: next.id },
    });
  }
};

export const leaveAppointments = async (viewer, { caseId, userId }) =>
  takeOff(viewer, await lockComing(withParticipant(userId), withCase(caseId)), () => userId);

/** An appointment needs a participant, so the last worker to leave a case stays on its appointments until the next one joins. */
export const inheritAppointments = async (viewer, { caseId, userId }) => {
  if (await sql`SELECT 1 FROM case_members WHERE "caseId" = ${caseId} AND "userId" <> ${userId}`.first()) return;
  await takeOff(viewer, await lockComing(withCase(caseId), sql`cardinality("participantUserIds") = 1`), (row) => row.participantUserIds[0]);
};

/** For a deactivated user. Only its holder can release a booking, so what is still theirs afterwards is released here. */
export const leaveCalendar = async (viewer, userId) => {
  await takeOff(viewer, await lockComing(withParticipant(userId)), () => userId);
  const held = await sql`SELECT * FROM bookings WHERE "userId" = ${userId} AND "end" > ${Date.now()} ORDER BY id`.all();
  for (const booking of held) {
    const appointment = await sql`SELECT * FROM appointments WHERE id = ${booking.appointmentId} FOR NO KEY UPDATE`.first();
    const otherId = appointment?.participantUserIds.find((id) => id !== userId);
    if (otherId) await bookings.update(viewer, booking, { userId: otherId });
    else await bookings.remove(viewer, booking);
    if (appointment && !otherId) await appointments.update(viewer, appointment, { resourceId: null });
  }
};
