import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const LETTER = String.raw`(?=\p{L})[\p{Script_Extensions=Arabic}\p{Script=Hebrew}\p{Script=Nko}]`;

// The font engine joins and turns a right-to-left word, but knows nothing of what surrounds it, and would turn Arabic digits too.
// So a line is cut into such words, other words, and single characters, and each is placed by itself.
const PIECE = new RegExp(String.raw`(?:${LETTER}[\p{M}\u200c\u200d]*)+|(?:(?!${LETTER})\p{L}\p{M}*)+|.\p{M}*`, 'gsu');

/** For a paragraph with right-to-left script: its direction, and the pieces of any of its lines from left to right. Otherwise null. */
export const analyseDirection = (text) => {
  if (!RIGHT_TO_LEFT.test(text)) return null;
  const { levels, paragraphs } = bidi.getEmbeddingLevels(text);
  const rightToLeft = paragraphs[0].level % 2 === 1;

  const piecesOf = (start, end) => {
    const line = text.slice(start, end);
    const embedding = { levels: levels.subarray(start, end), paragraphs: [{ start: 0, end: line.length - 1, level: paragraphs[0].level }] };
    const placeOf = [];
    bidi.getReorderedIndices(line, embedding).forEach((index, place) => (placeOf[index] = place));
    const mirrored = ({ 0: piece, index }) => (levels[start + index] % 2 === 1 && bidi.getMirroredCharacter(piece)) || piece;
    return [...line.matchAll(PIECE)].sort((a, b) => placeOf[a.index] - placeOf[b.index]).map(mirrored);
  };

  return { rightToLeft, piecesOf };
};

/** Keeps the direction of a name from reordering the rest of its line. */
export const isolated = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);
