import * as z from 'zod';

// A signature is a list of strokes, each a list of [x, y] points from 0 to 1.

/** Width over height, of the pad and of every drawing of it. */
export const SIGNATURE_ASPECT = 2.5;
export const MOST_SIGNATURE_POINTS = 10_000;

// In widths of the pad. Less than this is a tap, or a finger that trembled on one spot.
const SHORTEST_LINE = 0.03;

const distance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, (y2 - y1) / SIGNATURE_ASPECT);

const isLine = (stroke) => stroke.some((point) => distance(stroke[0], point) >= SHORTEST_LINE);

/** An empty pad is no signature, and nor are dots. */
export const isSignature = (strokes) => Boolean(strokes?.some(isLine));

export const countPoints = (strokes) => strokes.reduce((count, stroke) => count + stroke.length, 0);

const isCoordinate = (value) => typeof value === 'number' && value >= 0 && value <= 1;
const isPoint = (point) => Array.isArray(point) && point.length === 2 && point.every(isCoordinate);
const isStroke = (stroke) => Array.isArray(stroke) && stroke.length > 0 && stroke.every(isPoint);

export const signatureSchema = z
  .array(z.unknown())
  .refine((strokes) => strokes.every(isStroke), { error: 'must be a list of strokes, each a list of [x, y] points from 0 to 1', abort: true })
  .refine((strokes) => countPoints(strokes) <= MOST_SIGNATURE_POINTS, { error: 'is over the limit of 10,000 points', abort: true })
  .refine(isSignature, 'An empty pad or a single dot is not a signature. Please sign on the pad.');

/** The strokes as SVG path data, in a box `width` wide and `width / SIGNATURE_ASPECT` high. Stroke it with round caps and joins. */
export const signaturePathData = (strokes, width) => {
  const place = ([x, y]) => `${Math.round(x * width * 10) / 10} ${Math.round((y * width * 10) / SIGNATURE_ASPECT) / 10}`;
  const halfway = ([x1, y1], [x2, y2]) => [(x1 + x2) / 2, (y1 + y2) / 2];
  const curvesOf = (stroke) => stroke.slice(1, -1).map((point, index) => `Q${place(point)} ${place(halfway(point, stroke[index + 2]))}`);
  return strokes.map((stroke) => `M${place(stroke[0])}${curvesOf(stroke).join('')}L${place(stroke[stroke.length - 1])}`).join('');
};
