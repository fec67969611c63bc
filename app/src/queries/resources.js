import { bookingEntity, resourceEntity } from '../../../common/entities/calendar.js';
import { recordsAt } from './records';

export const resources = recordsAt('/resources', resourceEntity, ['resource.changed']);

export const bookings = recordsAt('/bookings', bookingEntity, ['booking.changed', 'booking.released']);
