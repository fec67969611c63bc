import { readTypedDate, readTypedTime } from './writtenDates.js';

const TODAY = '2027-01-06';

test.each([
  ['6 Jan 2027', '2027-01-06'],
  ['January 6th, 2027', '2027-01-06'],
  ['2027-01-06', '2027-01-06'],
  ['1.3.2011', '2011-03-01'],
  ['1.3.85', '1985-03-01'],
  ['1. März 28', '2028-03-01'],
  ['9.2.', '2027-02-09'],
  ['9 feb', '2027-02-09'],
  ['25/12/2027', '2027-12-25'],
  ['12/25/2027', '2027-12-25'],
])('the typed date %s is %s', (typed, value) => expect(readTypedDate(typed, TODAY)).toEqual({ value }));

test.each([
  ['01/06/2027', '1 Jun 2027 or 6 Jan 2027'],
  ['31.2.2027', 'like 6 Jan 2027'],
  ['6 Jan 202', 'like 6 Jan 2027'],
  ['Jan 2027', 'like 6 Jan 2027'],
])('the typed date %s is not guessed at', (typed, words) => expect(readTypedDate(typed, TODAY)).toEqual({ problem: expect.stringContaining(words) }));

test.each([
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['1430', '14:30'],
  ['14.05', '14:05'],
  ['2:00 PM', '14:00'],
  ['12am', '00:00'],
  ['24:00', undefined],
  ['14:6', undefined],
  ['14 pm', undefined],
])('the typed time %s is %s', (typed, value) => expect(readTypedTime(typed).value).toBe(value));
