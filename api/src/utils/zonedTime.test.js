import { startOfDate } from './zonedTime.js';

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00Z'],
  ['Asia/Kathmandu', '2027-01-06', '2027-01-05T18:15Z'],
  ['Pacific/Kiritimati', '2027-01-06', '2027-01-05T10:00Z'],
  ['Pacific/Pago_Pago', '2027-01-06', '2027-01-06T11:00Z'],
  // Where the clocks change at midnight, it comes twice or not at all.
  ['Atlantic/Azores', '2026-10-25', '2026-10-25T00:00Z'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00Z'],
  ['America/Havana', '2026-03-08', '2026-03-08T05:00Z'],
])('in %s, %s starts at %s', (timeZone, date, instant) => {
  expect(startOfDate(date, timeZone)).toBe(Date.parse(instant));
});
