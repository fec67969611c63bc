import { bookingEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const Booking = defineModel(bookingEntity, 'bookings');
