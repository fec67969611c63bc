// Runs in a worker thread; see index.js.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { dotted, flatten, paragraph, space } from './blocks.js';
import { paginate } from './paginate.js';
import { createPainter } from './painter.js';
import { createPen } from './pen.js';
import { toStrips } from './strips.js';
import { colours, page, sizes, TEXT_HEIGHT, TEXT_WIDTH } from './style.js';
import { createTypesetter } from './typesetter.js';

const HEADER_TOP = 30;
const FOOTER_TOP = page.height - 42;

const titleBlocks = ({ title, subtitle }) => [
  paragraph(title, { size: sizes.title, bold: true, colour: colours.darkGreen }),
  paragraph(subtitle, { size: 11, colour: colours.muted }),
  space(8),
];

const headingsIn = (block) => (block.type === 'heading' && block.level < 3 ? block : (block.blocks?.flatMap(headingsIn) ?? []));

const layOut = (blocks, lines) => {
  const headings = blocks.flatMap(headingsIn);
  return paginate(toStrips(blocks, { x: page.side, width: TEXT_WIDTH }, { lines, headings }), TEXT_HEIGHT);
};

const render = async ({ title, subtitle, header, footer, versions }) => {
  const document = new PDFDocument({ size: 'A4', margin: 0, autoFirstPage: false, font: null, lang: 'en', info: { Creator: header } });
  const bytes = buffer(document);
  const pen = createPen(document);
  const { lines } = createTypesetter(pen);

  let pages;
  for (const blocks of versions) {
    pages = layOut(flatten([titleBlocks({ title, subtitle }), blocks]), lines);
    if (pages.length === 1) break;
  }

  const pageNumbers = new Map(
    pages.flatMap((placed, index) => placed.filter(({ strip }) => strip.anchor).map(({ strip }) => [strip.anchor, index + 1]))
  );
  const { paintPage, paintMargin } = createPainter(document, { pen, lines, pageNumberOf: (heading) => pageNumbers.get(heading) });
  pages.forEach((placed, index) => {
    document.addPage();
    paintMargin(HEADER_TOP, index ? dotted(title, subtitle) : '', header);
    paintPage(placed, index + 1);
    paintMargin(FOOTER_TOP, footer, `Page ${index + 1} of ${pages.length}`);
  });
  document.end();
  return bytes;
};

export default render;
