import { appointmentEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const Appointment = defineModel(appointmentEntity, 'appointments');
