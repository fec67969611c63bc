import { colours, page } from './style.js';

const LEADER_GAP = 5;

/** Draws laid-out pages. `pageNumberOf(heading)` tells where a heading came to lie. */
export const createPainter = (document, { pen, lines, pageNumberOf }) => {
  const paintShape = ({ path, stroke, fill, lineWidth = 1, dash }, x, y) => {
    document.save().translate(x, y).lineWidth(lineWidth).lineCap('round').lineJoin('round');
    if (dash) document.dash([dash].flat()[0], { space: [dash].flat().at(-1) });
    document.path(path);
    if (fill && stroke) document.fillAndStroke(fill, stroke);
    else if (fill) document.fill(fill);
    else document.stroke(stroke ?? colours.text);
    document.restore();
  };

  const paintMark = ({ text, style, rect, fill, shape, x, y }, top) => {
    if (rect) document.rect(rect[0], top + rect[1], rect[2], rect[3]).fill(fill);
    if (shape) paintShape(shape, x, top);
    if (text) pen.write(text, x, top + y, style);
  };

  const paintMarks = (marks, top) => marks.forEach((mark) => paintMark(mark, top));

  const paintPageNumber = ({ target, from, to }, { height }, top) => {
    const number = pageNumberOf(target);
    const [{ marks }] = lines(String(number), { x: to, align: 'right' });
    paintMarks(marks, top);
    const leader = `M${from + LEADER_GAP} ${marks[0].y}H${marks[0].x - LEADER_GAP}`;
    paintShape({ path: leader, stroke: colours.muted, lineWidth: 0.7, dash: [0.01, 3] }, 0, top);
    document.goTo(page.side, top, to - page.side, height, `page-${number}`);
  };

  let section;
  const addBookmark = ({ text, level }) => {
    const bookmark = ((level > 1 && section) || document.outline).addItem(text);
    if (level === 1) section = bookmark;
  };

  const paintPage = (placed, number) => {
    if (placed.some(({ strip }) => strip.anchor)) document.addNamedDestination(`page-${number}`);
    for (const { strip, top } of placed) {
      paintMarks(strip.marks, page.top + top);
      if (strip.pointsTo) paintPageNumber(strip.pointsTo, strip, page.top + top);
      if (strip.anchor) addBookmark(strip.anchor);
    }
  };

  /** A line in the top or bottom margin. What does not fit beside the other half is cut. */
  const paintMargin = (top, left, right) => {
    const width = page.width - 2 * page.side;
    paintMarks(lines(left, { x: page.side, width: width * 0.58, small: true, align: 'left' })[0].marks, top);
    paintMarks(lines(right, { x: page.side + width * 0.6, width: width * 0.4, small: true, align: 'right' })[0].marks, top);
  };

  return { paintPage, paintMargin };
};
