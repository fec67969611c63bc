import dayjs from 'dayjs';
import { daysBetween, formatDate, formatDayAndMonth } from '../../../common/dates.js';

// Instants are shown in the device's zone. A "date" is a 'YYYY-MM-DD' string.
export const dateOf = (instant) => dayjs(instant).format('YYYY-MM-DD');

export const today = () => dateOf(Date.now());

export const formatTime = (instant) => dayjs(instant).format('HH:mm');

export const instantOf = (date, time = '00:00') => dayjs(`${date}T${time}`).valueOf();

const isThisYear = (date) => date.slice(0, 4) === today().slice(0, 4);

const nearDayName = (date) => ({ '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' })[daysBetween(today(), date)];

/** "4 Jan", with the year when it is not this one. */
export const formatShortDate = (date) => (isThisYear(date) ? formatDayAndMonth(date) : formatDate(date));

/** "Today" or "4 Jan" */
export const formatDay = (date) => nearDayName(date) ?? formatShortDate(date);

/** "Monday 4 January" */
export const formatLongDate = (date) => dayjs(date).format(isThisYear(date) ? 'dddd D MMMM' : 'dddd D MMMM YYYY');

/** "Today" or "Monday 4 January" */
export const formatDayHeading = (date) => nearDayName(date) ?? formatLongDate(date);

/** "Today, 14:00" or "4 Jan, 14:00" */
export const formatInstant = (instant) => `${formatDay(dateOf(instant))}, ${formatTime(instant)}`;
