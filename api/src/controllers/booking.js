import { bookingEntity } from '../../../common/entities/calendar.js';
import * as schemas from '../../../common/schemas.js';
import { bookings } from '../access/booking.js';
import { requireReadable } from '../access/checks.js';
import { route } from '../middleware/route.js';
import { releaseBooking } from '../services/appointments.js';
import { book } from '../services/bookings.js';
import { calendarQuery, overlaps } from '../services/spans.js';

export default [
  route.get('/bookings', { right: bookingEntity, query: calendarQuery({ resourceId: schemas.id }) }, ({ viewer, query }) => {
    const { resourceId, from, to } = query;
    const hasPeriod = from !== undefined || to !== undefined;
    if (hasPeriod) for (const key of ['start', 'end']) requireReadable(viewer, bookingEntity, key);
    return bookings.page(viewer, query, {
      filters: { resourceId },
      where: hasPeriod && overlaps('bookings', from, to),
      order: ['start'],
      replan: true,
    });
  }),

  route.post('/bookings', { right: bookingEntity }, ({ viewer, body }) => bookings.create(viewer, body, (values) => book(viewer, values))),

  route.delete('/bookings/:id', { right: bookingEntity }, ({ viewer, params }) => releaseBooking(viewer, params.id)),
];
