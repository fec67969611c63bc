import { daysUnrated, describeRater, formatChange, isOverdue, isPastTarget, progressOf } from './goalProgress.js';

const dateOf = (instant) => new Date(instant).toISOString().slice(0, 10);
const active = { status: 'active', createdAt: Date.UTC(2026, 0, 1), lastRatedAt: Date.UTC(2026, 2, 1) };

test('a goal says that it is unrated from the 30th day on, counted from its last rating or its start', () => {
  expect(daysUnrated(active, '2026-03-30', dateOf)).toBeNull();
  expect(daysUnrated(active, '2026-03-31', dateOf)).toBe(30);
  expect(daysUnrated({ ...active, lastRatedAt: null }, '2026-02-01', dateOf)).toBe(31);
});

test('it does not once it has ended, or to someone who may not see when it was rated', () => {
  expect(daysUnrated({ ...active, status: 'reached' }, '2027-01-01', dateOf)).toBeNull();
  expect(daysUnrated({ ...active, lastRatedAt: undefined }, '2027-01-01', dateOf)).toBeNull();
});

test('a target date and a due date include their day', () => {
  const days = ['2026-03-31', '2026-04-01'];
  expect(days.map((today) => isPastTarget({ ...active, targetDate: '2026-03-31' }, today))).toEqual([false, true]);
  expect(days.map((today) => isOverdue({ done: false, dueDate: '2026-03-31' }, today))).toEqual([false, true]);
  expect(isOverdue({ done: true, dueDate: '2026-03-31' }, '2026-04-01')).toBe(false);
});

test('change is counted from a first rating of 0', () => {
  expect(progressOf([{ value: 0 }, { value: 9 }, { value: 4 }]).change).toBe(4);
  expect(progressOf([{ value: 0 }]).change).toBeNull();
  expect([4, 0, -2].map(formatChange)).toEqual(['+4', '±0', '−2']);
});

test("a client's rating that a worker entered says who noted it", () => {
  const rating = { perspective: 'client', authorName: 'Anna Keller' };
  expect(describeRater(rating, 'Mila')).toBe('rated by Mila, noted by Anna Keller');
  expect(describeRater({ ...rating, enteredByClient: true }, 'Mila')).toBe('rated by Mila');
});
