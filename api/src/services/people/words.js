import { fold, foldedWords } from '../../../../common/text.js';

const KEY_LETTERS = 4;
const SHORTEST_FORGIVEN = 3;
const LONGEST_FORGIVEN = 30;

const unique = (list) => [...new Set(list)];

const withOneLeftOut = (letters) => letters.map((_, index) => letters.toSpliced(index, 1).join(''));

/** Each word with its spellings. Folding turns "Samuel" into "samul", which is two errors from "Samiel", so "samuel" is kept too. */
export const spellingsIn = (text) => {
  const letterByLetter =
    [...text]
      .map(fold)
      .join('')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return foldedWords(text).map((word, index) => unique([word, letterByLetter[index] ?? word]));
};

/** The index key that a word shares with everything that begins with it. */
export const beginningKey = (word) => `^${[...word].slice(0, KEY_LETTERS - 1).join('')}`;

/** Index keys of which two words share at least one if they are one typing error apart. */
export const nearKeys = (word) => {
  const letters = [...word].slice(0, KEY_LETTERS);
  if (letters.length === KEY_LETTERS) return withOneLeftOut(letters);
  return letters.length === SHORTEST_FORGIVEN ? [word, ...withOneLeftOut(letters)] : [word];
};

export const indexKeys = (words) =>
  unique(words.flatMap((word) => [...[1, 2, 3].map((length) => beginningKey([...word].slice(0, length))), ...nearKeys(word)]));

/** Words are stored between spaces, so that LIKE can ask for the beginning or the end of any one. */
export const asStoredWords = (words) => (words.length ? ` ${words.join(' ')} ` : '');

export const beginningPattern = (word) => `% ${word}%`;

/** LIKE patterns for a word with one letter wrong, missing, extra or swapped. A very short one must then be a whole word. */
export const nearPatterns = (word) => {
  const letters = [...word];
  if (letters.length < SHORTEST_FORGIVEN || letters.length > LONGEST_FORGIVEN) return [];
  const variants = letters.flatMap((letter, index) => [
    letters.toSpliced(index, 1, '_'),
    letters.toSpliced(index, 0, '_'),
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 2, letters[index + 1] ?? '', letter),
  ]);
  const ending = letters.length < KEY_LETTERS ? ' ' : '';
  return unique(variants.map((variant) => beginningPattern(variant.join('') + ending)));
};

/** One error leaves the first or the second half of a word intact, which is much quicker to check than nearPatterns. */
export const halfPatterns = (word) => {
  const letters = [...word];
  const middle = Math.floor(letters.length / 2);
  return [beginningPattern(letters.slice(0, middle).join('')), `%${letters.slice(middle + 1).join('')}%`];
};

/** The same for "Brandt, Mila" and "mila brandt". */
export const nameKey = (name) => foldedWords(name).sort().join(' ') || name;
