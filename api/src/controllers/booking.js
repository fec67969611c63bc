import { DAY } from '../../../common/dates.js';
import { bookingEntity } from '../../../common/entities/calendar.js';
import { limits } from '../../../common/limits.js';
import * as schemas from '../../../common/schemas.js';
import { bookings } from '../access/booking.js';
import { requireReadable } from '../access/checks.js';
import { allOf, sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { releaseBooking } from '../services/appointments.js';
import { book, moveBooking } from '../services/bookings.js';
import { calendarQuery, overlaps } from '../services/spans.js';

// The bounds on `start` add nothing but let the list be read in order from its index.
const touching = (from, to) =>
  allOf(
    overlaps('bookings', from, to),
    from !== undefined && sql`bookings.start > ${from - limits.calendarDays * DAY}`,
    to !== undefined && sql`bookings.start < ${to}`
  );

export default [
  route.get('/bookings', { right: bookingEntity, query: calendarQuery({ resourceId: schemas.id }) }, ({ viewer, query }) => {
    const { resourceId, from, to } = query;
    const hasPeriod = from !== undefined || to !== undefined;
    if (hasPeriod) for (const key of ['start', 'end']) requireReadable(viewer, bookingEntity, key);
    return bookings.page(viewer, query, {
      filters: { resourceId },
      where: hasPeriod && touching(from, to),
      order: ['start'],
      replan: true,
    });
  }),

  route.post('/bookings', { right: bookingEntity }, ({ viewer, body }) => bookings.create(viewer, body, (values) => book(viewer, values))),

  route.patch('/bookings/:id', { right: bookingEntity }, ({ viewer, params, body }) =>
    bookings.patch(viewer, params.id, body, (row, values) => moveBooking(viewer, row, values))
  ),

  route.delete('/bookings/:id', { right: bookingEntity }, ({ viewer, params }) => releaseBooking(viewer, params.id)),
];
