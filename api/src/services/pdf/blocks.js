// A document is a list of blocks: plain data, so that another thread can set it.
// Lists of blocks may nest and hold falsy values, and empty text prints nothing, so a hidden field needs no test of its own.
import { isolated } from './bidi.js';

const isPresent = (value) => value !== undefined && value !== null && value !== false && value !== '';

export const flatten = (blocks) => [blocks].flat(Infinity).filter(Boolean);

/** The parts that are there, as one line: "Daily report · Anna Keller". */
export const dotted = (...parts) => parts.filter(isPresent).map(isolated).join(' · ');

/** Names as one line, in their order whatever their script. */
export const listed = (names) => names?.map(isolated).join(', ');

/** Levels 1 and 2 are in the contents. `aside` is small text at the right. */
export const heading = (text, { level = 1, aside } = {}) => isPresent(text) && { type: 'heading', text, level, aside };

/** The blocks under a heading, or nothing if there are none. */
export const titled = (title, blocks, options) => flatten(blocks).length > 0 && [heading(title, options), blocks];

/** Keeps line breaks. `style` takes `bold`, `small`, `size`, `colour` and `keepWithNext`. */
export const paragraph = (text, style = {}) => isPresent(text) && { type: 'paragraph', text: String(text), style };

/** Labels beside their values, from `[label, value]` pairs. A pair without a value is left out. */
export const facts = (pairs) => {
  const rows = pairs.filter((pair) => pair && isPresent(pair[1])).map((pair) => pair.map(String));
  return rows.length > 0 && { type: 'facts', rows };
};

/**
 * `columns` are `{ title, share, align }`, with shares of the width (1 by default) and 'right' for numbers.
 * `rows` and the bold `total` are lists of cells. The titles repeat on each page, and a column without any value is left out.
 */
export const table = ({ columns, rows, total }) => {
  const filled = columns.map((column, index) => [...rows, total ?? []].some((row) => isPresent(row[index])));
  const cellsOf = (row) => columns.map((column, index) => (isPresent(row[index]) ? String(row[index]) : '')).filter((cell, index) => filled[index]);
  const kept = columns.filter((column, index) => filled[index]);
  return kept.length > 0 && { type: 'table', columns: kept, rows: rows.map(cellsOf), total: total && cellsOf(total) };
};

/** A tinted box, which can run over several pages. `tone` is 'plain', 'client' (amber) or 'warning'. */
export const box = (blocks, { tone = 'plain', title } = {}) => {
  const inside = flatten(blocks);
  return inside.length > 0 && { type: 'box', blocks: inside, tone, title };
};

/**
 * Vector shapes, in points from the drawing's top left. A shape is one of:
 *   { path, stroke, fill, lineWidth, dash }                SVG path data, with round caps and joins
 *   { text, x, y, size, colour, bold, align }              one line, with `y` its baseline and `align` 'left', 'center' or 'right'
 */
export const drawing = ({ height, shapes }) => ({ type: 'drawing', height, shapes: flatten(shapes) });

/** Keeps the blocks on one page, if they fit on one. */
export const together = (blocks) => ({ type: 'together', blocks: flatten(blocks) });

export const rule = () => ({ type: 'rule' });

export const space = (height = 8) => ({ type: 'space', height });

export const pageBreak = () => ({ type: 'pageBreak' });

/** The list of the document's headings, with their page numbers. */
export const contents = () => ({ type: 'contents' });
