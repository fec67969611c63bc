import { bookingEntity } from '../../../common/entities/calendar.js';
import { sql } from '../db/sql.js';
import { Booking } from '../models/booking.js';
import { createStore } from './createStore.js';
import { userName } from './membership.js';

/** All staff see who has a resource and when, but not what for. Its live events are sent in reactions/calendar.js. */
export const bookings = createStore({
  entity: bookingEntity,
  model: Booking,
  scope: () => sql`TRUE`,
  columns: () => sql`${userName(sql`bookings."userId"`)} AS "userName"`,
});
