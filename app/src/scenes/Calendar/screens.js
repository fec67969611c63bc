import Appointment from './Appointment';
import AppointmentForm from './AppointmentForm';
import Calendar from './Calendar';

export default {
  Calendar: { component: Calendar, path: 'calendar' },
  Appointment: { component: Appointment, path: 'appointments/:appointmentId', tab: 'Calendar' },
  AppointmentForm: { component: AppointmentForm, path: 'calendar/appointment/:appointmentId?', tab: 'Calendar', fullScreen: true },
};
