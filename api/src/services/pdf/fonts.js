import fs from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

const fileOf = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

export const fontFiles = { regular: fileOf('DejaVuSansCondensed'), bold: fileOf('DejaVuSansCondensed-Bold') };

const faces = Object.values(fontFiles).map((file) => create(fs.readFileSync(file)));

const spelledOut = (character) => {
  const codePoint = character.codePointAt(0);
  if (faces.every((face) => face.hasGlyphForCodePoint(codePoint))) return character;
  return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
};

// No writing stacks more than thirty marks on a letter, and shaping thousands takes minutes.
const ENDLESS_MARKS = /([\p{M}\p{Cf}]{30})[\p{M}\p{Cf}]+/gu;

/** The paragraphs of a text as they can be printed. A character that the font lacks becomes its code, so that none is lost unseen. */
export const printableParagraphs = (text) =>
  text
    .replace(ENDLESS_MARKS, '$1')
    .normalize('NFC')
    .replaceAll('\t', '    ')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[\p{Cc}\u00ad\ufffc]/gu, '').replace(/[^ -~\p{Default_Ignorable_Code_Point}]/gu, spelledOut));
