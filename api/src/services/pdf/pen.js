import { fontFiles } from './fonts.js';

// Scripts in which each character is one glyph, wherever it stands.
const UNSHAPED = /^[ -\u02ff\u0370-\u0482\u1e00-\u1fff\u2010-\u2027\u20ac]*$/;
const NO_LIGATURES = { liga: false, clig: false };

const remembered = (make) => {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, make(key)).get(key);
};

const rounded = (number) => Math.round(number * 100) / 100;

/** Words as a width in thousandths of the font's size, and as glyph codes with their kerning. */
const wordTable = (font) => {
  const glyph = remembered((character) => ({ code: font.encode(character)[0].join(''), width: font.widthOfString(character, 1000) }));
  const kerning = remembered((pair) => Math.round(font.widthOfString(pair, 1000, { ...NO_LIGATURES }) - glyph(pair[0]).width - glyph(pair[1]).width));
  return remembered((word) => {
    let width = 0;
    let codes = '';
    for (let index = 0; index < word.length; index += 1) {
      const shift = index > 0 ? kerning(word.slice(index - 1, index + 1)) : 0;
      width += shift + glyph(word[index]).width;
      codes += (shift ? `>${-shift}<` : '') + glyph(word[index]).code;
    }
    return { width, codes };
  });
};

/**
 * Measures and writes single lines. PDFKit shapes every word and lays each line out three times, which takes a long file past ten seconds.
 * So text that needs no shaping is written here, through PDFKit's font objects; everything else takes its ordinary way.
 */
export const createPen = (document) => {
  const faces = Object.fromEntries(
    Object.entries(fontFiles).map(([name, file]) => {
      const font = document.registerFont(name, file).font(name)._font;
      return [name, { font, word: wordTable(font) }];
    })
  );

  const widthOf = (text, { font, size }) =>
    UNSHAPED.test(text) ? (faces[font].word(text).width * size) / 1000 : document.font(font).fontSize(size).widthOfString(text);

  /** `y` is the baseline. */
  const write = (text, x, y, { font: name, size, colour }) => {
    document.fillColor(colour);
    if (!UNSHAPED.test(text)) return document.font(name).fontSize(size).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' });
    const { font, word } = faces[name];
    const codes = text.split(' ').map((part) => word(part).codes);
    document.page.fonts[font.id] ??= font.ref();
    return document.addContent(`BT /${font.id} ${size} Tf 1 0 0 -1 ${rounded(x)} ${rounded(y)} Tm [<${codes.join(word(' ').codes)}>] TJ ET`);
  };

  return { widthOf, write };
};
