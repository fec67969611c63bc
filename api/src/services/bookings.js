import { bookingEntity } from '../../../common/entities/calendar.js';
import { can } from '../../../common/rights.js';
import { bookingSpanProblems } from '../../../common/workingTime.js';
import { bookings } from '../access/booking.js';
import { requireWritable } from '../access/checks.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden } from '../errors.js';
import { requireExisting } from './references.js';
import { describeSpan, refuseProblems, writeWithoutOverlap } from './spans.js';

const alreadyBooked = (viewer) => (clash) => {
  const seesTimes = can(viewer.rights, 'booking.start') && can(viewer.rights, 'booking.end');
  return conflict('already_booked', `Resource already booked ${seesTimes ? describeSpan(clash, viewer.organisation.timeZone) : 'then'}.`);
};

const occupy = async (viewer, span, write) => {
  requireWritable(viewer, bookingEntity, { start: span.start, end: span.end });
  refuseProblems(bookingSpanProblems(span));
  await requireExisting('resources', [span.resourceId], 'resourceId', 'This resource is retired or does not exist.', sql`active`);
  return writeWithoutOverlap({ table: 'bookings', key: 'resourceId', span, refusal: alreadyBooked(viewer) }, write);
};

export const book = (viewer, values) => occupy(viewer, values, () => bookings.insert(viewer, { ...values, userId: viewer.id }));

const move = (viewer, booking, values) => occupy(viewer, { ...booking, ...values }, () => bookings.update(viewer, booking, values));

export const refuseUnlessOwnBooking = (viewer, { userId }) => {
  if (userId !== viewer.id) throw forbidden('Only the person who made a booking can move or release it.');
};

export const moveBooking = (viewer, booking, values) => {
  refuseUnlessOwnBooking(viewer, booking);
  if (booking.appointmentId) throw conflict('wrong_state', 'This booking follows its appointment. Move the appointment instead.');
  return move(viewer, booking, values);
};

export const bookingOf = (appointment) => sql`SELECT * FROM bookings WHERE "appointmentId" = ${appointment.id} FOR UPDATE`.first();

/** Makes, moves or releases an appointment's booking so that it matches. The appointment must be locked. */
export const matchBooking = async (viewer, appointment) => {
  const { resourceId, start, end } = appointment;
  const booking = await bookingOf(appointment);
  if (!resourceId) return booking && bookings.remove(viewer, booking);
  if (!booking) return book(viewer, { resourceId, start, end, appointmentId: appointment.id });
  if (booking.resourceId === resourceId && booking.start === start && booking.end === end) return booking;
  return move(viewer, booking, { resourceId, start, end });
};
