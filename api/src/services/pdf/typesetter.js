import { LineBreaker } from 'linebreak';
import { analyseDirection } from './bidi.js';
import { printableParagraphs } from './fonts.js';
import { colours, sizes } from './style.js';

const LEADING = 1.4;
const BASELINE = 1.03;
const MOST_CHARACTERS_PER_WORD = 60;

// These steer the direction of text and have no shape.
const visible = (text) => text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');

const resolve = ({ bold, small, size = small ? sizes.small : sizes.body, colour = small ? colours.muted : colours.text }) => ({
  font: bold ? 'bold' : 'regular',
  size,
  colour,
});

/** Breaks text into lines. */
export const createTypesetter = (pen) => {
  const measure = (text, style) => pen.widthOf(visible(text), style);

  /** The ends of the parts of a paragraph that stay whole: words, or the letters of a word that is wider than the line. */
  const breakPoints = function* (text, style, width) {
    const breaker = new LineBreaker(text);
    for (let start = 0, next = breaker.nextBreak(); next; start = next.position, next = breaker.nextBreak()) {
      const word = text.slice(start, next.position).trimEnd();
      if (word.length > MOST_CHARACTERS_PER_WORD || measure(word, style) > width) {
        for (const { index } of word.matchAll(/(?<!^)\P{M}/gu)) yield start + index;
      }
      yield next.position;
    }
  };

  const lineRanges = (text, style, width) => {
    const ranges = [];
    let line = { start: 0, end: 0, width: 0 };
    let spaces = 0;
    let from = 0;
    for (const to of breakPoints(text, style, width)) {
      const word = text.slice(from, to).trimEnd();
      const wordWidth = measure(word, style);
      if (line.end > line.start && line.width + spaces + wordWidth > width) {
        ranges.push(line);
        line = { start: from, width: 0 };
        spaces = 0;
      }
      line.end = from + word.length;
      line.width += spaces + wordWidth;
      spaces = (to - line.end) * measure(' ', style);
      from = to;
    }
    return [...ranges, line];
  };

  const leftEdge = (align, free) => ({ left: 0, center: free / 2, right: free })[align];

  /**
   * Each line as `{ height, width, marks }`, within `width` from `x`.
   * Without an `align`, a right-to-left paragraph of more than one line is set to the right.
   */
  const lines = (text, { x = 0, width = Infinity, align, ...options }) => {
    const style = resolve(options);
    return printableParagraphs(text).flatMap((paragraph) => {
      const direction = analyseDirection(paragraph);
      const ranges = lineRanges(paragraph, style, width);
      const side = align ?? (direction?.rightToLeft && ranges.length > 1 ? 'right' : 'left');
      return ranges.map((range) => {
        const pieces = direction ? direction.piecesOf(range.start, range.end) : [paragraph.slice(range.start, range.end)];
        let left = x + leftEdge(side, (width === Infinity ? 0 : width) - range.width);
        const marks = pieces.map((piece) => {
          const mark = { text: visible(piece), x: left, y: style.size * BASELINE, style };
          if (direction) left += measure(piece, style);
          return mark;
        });
        return { height: style.size * LEADING, width: range.width, marks };
      });
    });
  };

  return { lines };
};
