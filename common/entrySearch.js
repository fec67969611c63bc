import { entryEntity } from './entities/entries.js';
import { listAnswers } from './procedures.js';
import { foldedWords } from './text.js';

// Chinese, Japanese, Thai and their neighbours put no spaces between words, so there a word can begin at any character.
const UNSPACED = '\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF66-\uFF9F\u{20000}-\u{3FFFF}';
const hasUnspaced = new RegExp(`[${UNSPACED}]`, 'u');
const runs = new RegExp(`[${UNSPACED}]+|[^${UNSPACED}]+`, 'gu');
const PIECE_LENGTH = 4;

const piecesOf = (run) => {
  if (!hasUnspaced.test(run)) return [run];
  const characters = [...run];
  return characters.map((_, start) => characters.slice(start, start + PIECE_LENGTH).join(''));
};

/** The distinct words of a text or a query. A text matches if each word of the query begins one of its own. */
export const searchWords = (text) => {
  const words = foldedWords(text);
  return [...new Set(hasUnspaced.test(text) ? words.flatMap((word) => word.match(runs).flatMap(piecesOf)) : words)];
};

const textOf = {
  text: (text) => text,
  clientWords: (text) => text,
  clientComment: (text) => text,
  statements: (statements) => statements.map(({ name, text }) => `${name}: ${text}`).join('\n'),
  participants: (names) => names.join(', '),
};

/** The fields that are searched, besides form answers. */
export const searchedKeys = Object.keys(textOf);

/** What is searched in an entry, as `{ key, label, text }`. The key of a form answer is its field's id. */
export const searchedTexts = (entry) =>
  [
    ...searchedKeys.map((key) => ({ key, label: entryEntity.fields[key].label, text: entry[key] && textOf[key](entry[key]) })),
    ...listAnswers(entry.form?.fields, entry.answers).map(({ id, label, text }) => ({ key: id, label, text })),
  ].filter(({ text }) => text);

const writtenWords = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;

const unspacedMatches = (word, offset, wanted) => {
  const characters = [...word];
  const offsetOf = (count) => offset + characters.slice(0, count).join('').length;
  return characters.flatMap((_, first) => {
    const following = foldedWords(characters.slice(first, first + 50).join('')).join('');
    const match = wanted.find((start) => following.startsWith(start));
    return match ? [{ start: offsetOf(first), end: offsetOf(first + [...match].length) }] : [];
  });
};

/** Where a text matches any word of the query, as `{ start, end }` in order. */
export const findMatches = (text, query) => {
  const wanted = foldedWords(query);
  const found = [...text.matchAll(writtenWords)].flatMap(({ 0: word, index }) => {
    if (hasUnspaced.test(word)) return unspacedMatches(word, index, wanted);
    const isMatch = foldedWords(word).some((folded) => wanted.some((start) => folded.startsWith(start)));
    return isMatch ? [{ start: index, end: index + word.length }] : [];
  });
  return found.filter((match, index) => !index || match.start >= found[index - 1].end);
};

const LEAD_IN = 60;
const EXCERPT_LENGTH = 240;

// Cuts at a space close by, and never inside a surrogate pair.
const cutNear = (text, at) => {
  if (at <= 0 || at >= text.length) return Math.max(0, Math.min(at, text.length));
  const space = text.slice(at, at + 20).search(/\s/);
  return space >= 0 ? at + space : at + Number(/[\uDC00-\uDFFF]/.test(text[at]));
};

/** The stretch of a text around its first match, as `{ text, isMatch, isCut }` parts; null if nothing matches. */
export const excerptOf = (text, query) => {
  const matches = findMatches(text, query);
  if (!matches.length) return null;
  const from = cutNear(text, matches[0].start - LEAD_IN);
  const to = cutNear(text, from + EXCERPT_LENGTH);
  const parts = [];
  let position = from;
  for (const { start, end } of matches.filter((match) => match.start < to)) {
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), isMatch: true });
    position = end;
  }
  parts.push({ text: text.slice(position, Math.max(position, to)) });
  return [{ text: from > 0 ? '…' : '', isCut: true }, ...parts, { text: Math.max(position, to) < text.length ? ' …' : '', isCut: true }]
    .filter((part) => part.text)
    .map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
};
