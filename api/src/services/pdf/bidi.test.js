import { analyseDirection, isolated } from './bidi.js';

const leftToRight = (text) =>
  analyseDirection(text)
    .piecesOf(0, text.length)
    .filter((piece) => /[\p{L}\p{N}()]/u.test(piece));

test.each([
  ['Call عبد الله today', ['Call', 'الله', 'عبد', 'today']],
  ['ولدت (برلين) 2012', ['2', '0', '1', '2', '(', 'برلين', ')', 'ولدت']],
  ['عام ٢٠١', ['٢', '٠', '١', 'عام']],
  [`${isolated('أميرة حداد')} · 6 Jan`, ['حداد', 'أميرة', '6', 'Jan']],
])('%s is placed in reading order', (text, pieces) => {
  expect(leftToRight(text)).toEqual(pieces);
});
