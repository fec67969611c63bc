import fc from 'fast-check';
import { DAY } from './dates.js';
import { formatMinutes, minutesOf, splitEvenly } from './workingTime.js';

test('a split is back to back, even, and loses no minute', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: DAY }), fc.integer({ min: 1, max: 30 }), (start, length, count) => {
      const whole = { start, end: start + length };
      const parts = splitEvenly(whole, count);
      const minutes = parts.map(minutesOf);
      expect([...parts.map((part) => part.start), whole.end]).toEqual([start, ...parts.map((part) => part.end)]);
      expect(minutes.reduce((a, b) => a + b)).toBe(minutesOf(whole));
      expect(Math.max(...minutes) - Math.min(...minutes)).toBeLessThanOrEqual(1);
    })
  );
});

test('durations read as hours and minutes', () => {
  expect([0, 45, 60, 1505].map(formatMinutes)).toEqual(['0 min', '45 min', '1 h', '25 h 5 min']);
});
