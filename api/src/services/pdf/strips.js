// A strip is a slice of the page that cannot be split: `{ height, marks }`, and optionally
//   keepWithNext  no page break after it        isSpace   dropped at the top of a page
//   startsPage    a page break before it        repeats   strips that go above it when it starts a page
//   anchor        the heading that it begins    pointsTo  the heading whose page number it shows
import { boxTones, colours, headingStyles, sizes } from './style.js';

const BOX_PADDING = 10;
const CELL_GAP = 10;
const LABEL_SHARE = 0.28;
const PAGE_NUMBER_WIDTH = 36;

const gap = (height, options) => ({ height, marks: [], isSpace: true, ...options });

const ruleStrip = ({ x, width }, colour = colours.line) => ({ height: 0.6, marks: [{ rect: [x, 0, width, 0.6], fill: colour }] });

const kept = (strips) => strips.map((strip) => ({ ...strip, keepWithNext: true }));

/** No first or last line stands alone on a page. */
const withoutStrayLines = (lines) =>
  lines.map((line, index) => (lines.length > 1 && (index === 0 || index === lines.length - 2) ? { ...line, keepWithNext: true } : line));

/** Columns of lines, side by side. */
const sideBySide = (columns) =>
  Array.from({ length: Math.max(...columns.map(({ length }) => length)) }, (_, index) => {
    const lines = columns.map((column) => column[index]).filter(Boolean);
    return { height: Math.max(...lines.map(({ height }) => height)), marks: lines.flatMap(({ marks }) => marks) };
  });

const layouts = {
  heading: (block, frame, { lines }) => {
    const { above, below, ...style } = headingStyles[block.level];
    const aside = block.aside
      ? lines(block.aside, { ...frame, width: frame.width / 2, x: frame.x + frame.width / 2, small: true, align: 'right' })
      : [];
    const width = frame.width - Math.max(0, ...aside.map((line) => line.width + CELL_GAP));
    const title = lines(block.text, { ...frame, width, ...style, bold: true });
    for (const mark of aside.flatMap(({ marks }) => marks)) mark.y = title[0].marks[0]?.y ?? mark.y;
    const [first, ...rest] = sideBySide([title, aside]);
    return kept([gap(above), { ...first, anchor: block.level < 3 && block }, ...rest, gap(below)]);
  },

  paragraph: ({ text, style: { keepWithNext, ...style } }, frame, { lines }) => {
    const strips = [...withoutStrayLines(lines(text.trimEnd(), { ...frame, ...style })), gap(4)];
    return keepWithNext ? kept(strips) : strips;
  },

  facts: ({ rows }, { x, width }, { lines }) => {
    const labelWidth = width * LABEL_SHARE;
    const rowStrips = ([label, value]) =>
      sideBySide([
        lines(label, { x, width: labelWidth - CELL_GAP, colour: colours.muted }),
        lines(value, { x: x + labelWidth, width: width - labelWidth }),
      ]);
    return [...rows.flatMap((row) => [...withoutStrayLines(rowStrips(row)), gap(2)]), gap(2)];
  },

  table: ({ columns, rows, total }, frame, { lines }) => {
    const shares = columns.map(({ share = 1 }) => share);
    const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
    const unit = (frame.width - CELL_GAP * (columns.length - 1)) / sum(shares);
    const frames = columns.map(({ align }, index) => ({
      x: frame.x + sum(shares.slice(0, index)) * unit + index * CELL_GAP,
      width: shares[index] * unit,
      align,
    }));
    const rowStrips = (cells, style) => [
      gap(3, { keepWithNext: true }),
      ...withoutStrayLines(sideBySide(cells.map((cell, index) => lines(cell, { ...frames[index], size: 9, ...style })))),
      gap(3),
      { ...ruleStrip(frame), isSpace: true },
    ];
    const titles = columns.map(({ title }) => title);
    const head = rowStrips(titles, { size: sizes.small, bold: true, colour: colours.muted });
    const body = [...rows.flatMap((row) => rowStrips(row)), ...(total ? rowStrips(total, { bold: true }) : [])];
    return [...kept(head), ...body.map((strip) => ({ ...strip, repeats: head })), gap(8)];
  },

  box: ({ blocks, tone, title }, { x, width }, context) => {
    const { fill, bar, title: colour } = boxTones[tone];
    const inner = { x: x + BOX_PADDING + 2, width: width - 2 * BOX_PADDING - 2 };
    const titleStrips = title ? context.lines(title, { ...inner, size: sizes.small, bold: true, colour }) : [];
    const body = toStrips(blocks, inner, context);
    // The tint reaches a little into the next strip, or a viewer would show hairlines between them.
    const tinted = (strip) => ({
      ...strip,
      marks: [{ rect: [x, 0, width, strip.height + 0.5], fill }, { rect: [x, 0, 2.5, strip.height + 0.5], fill: bar }, ...strip.marks],
    });
    const top = kept([{ height: 7, marks: [] }, ...titleStrips, gap(title ? 2 : 0)]);
    return [gap(2), ...[...top, ...body, gap(3)].map(tinted), gap(6)];
  },

  drawing: ({ height, shapes }, { x }, { lines }) => {
    const marksOf = ({ text, y, ...shape }) =>
      text === undefined ? { shape, x } : lines(String(text), { small: true, ...shape, x: x + shape.x })[0].marks.map((mark) => ({ ...mark, y }));
    return [{ height, marks: shapes.flatMap(marksOf) }, gap(4)];
  },

  together: ({ blocks }, frame, context) => [...kept(toStrips(blocks, frame, context)), gap(0)],

  rule: (block, frame) => [gap(4), { ...ruleStrip(frame), isSpace: true }],

  space: ({ height }) => [gap(height)],

  pageBreak: () => [gap(0, { startsPage: true })],

  contents: (block, { x, width }, { lines, headings }) =>
    headings.flatMap((target) => {
      const isMain = target.level === 1;
      const indent = isMain ? 0 : 14;
      const [first, ...rest] = lines(target.text, { x: x + indent, width: width - indent - PAGE_NUMBER_WIDTH, bold: isMain });
      const pointsTo = { target, from: x + indent + first.width, to: x + width };
      return [gap(isMain ? 5 : 1), { ...first, pointsTo }, ...rest];
    }),
};

/** `frame` is the `x` and `width` to fill. `context` has the typesetter's `lines` and the document's `headings`. */
export const toStrips = (blocks, frame, context) => blocks.flatMap((block) => layouts[block.type](block, frame, context));
