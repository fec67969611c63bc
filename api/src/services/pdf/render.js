// Runs in a worker thread; see index.js.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { dotted, flatten, paragraph, space } from './blocks.js';
import { fontFiles } from './fonts.js';
import { paginate } from './paginate.js';
import { createPainter } from './painter.js';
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

const render = async ({ title, subtitle, header, footer, blocks }) => {
  const document = new PDFDocument({ size: 'A4', margin: 0, autoFirstPage: false, font: fontFiles.regular, lang: 'en', info: { Creator: header } });
  for (const [name, file] of Object.entries(fontFiles)) document.registerFont(name, file);
  const bytes = buffer(document);

  const { lines } = createTypesetter(document);
  const all = flatten([titleBlocks({ title, subtitle }), blocks]);
  const headings = all.flatMap((block) => block.blocks ?? block).filter(({ type, level }) => type === 'heading' && level < 3);
  const pages = paginate(toStrips(all, { x: page.side, width: TEXT_WIDTH }, { lines, headings }), TEXT_HEIGHT);

  const pageNumbers = new Map(
    pages.flatMap((placed, index) => placed.filter(({ strip }) => strip.anchor).map(({ strip }) => [strip.anchor, index + 1]))
  );
  const { paintPage, paintMargin } = createPainter(document, { lines, pageNumberOf: (heading) => pageNumbers.get(heading) });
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
