import { isSignature, signaturePathData, signatureSchema } from './signature.js';

const along = (count, pointAt) => Array.from({ length: count }, (_, index) => pointAt(index));

test.each([
  ['no strokes', [], false],
  ['a dot', [[[0.5, 0.5]]], false],
  ['dots all over the pad', along(9, (index) => [[index / 10, 0.5]]), false],
  ['a finger trembling on one spot', [along(200, (index) => [0.5 + (index % 2) / 200, 0.5])], false],
  ['a short line', [along(2, (index) => [0.5 + index / 20, 0.5])], true],
  ['an upright line', [along(2, (index) => [0.5, 0.3 + index / 5])], true],
])('%s', (name, strokes, expected) => {
  expect(isSignature(strokes)).toBe(expected);
  expect(signatureSchema.safeParse(strokes).success).toBe(expected);
});

test('too many points are refused', () => {
  expect(signatureSchema.safeParse([along(10_001, (index) => [index % 2, 0])]).error.issues[0].message).toContain('limit');
});

test("the path runs from each stroke's first point to its last, in the pad's proportions", () => {
  expect(signaturePathData([along(3, (index) => [index / 2, index % 2]), [[0.1, 0.5]]], 100)).toBe('M0 0Q50 40 75 20L100 0M10 20L10 20');
});
