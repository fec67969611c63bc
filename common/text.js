// Letters that Unicode does not split into a base and an accent, and the two-letter spellings of umlauts.
const respellings = { ß: 'ss', æ: 'a', œ: 'o', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ς: 'σ', ae: 'a', oe: 'o', ue: 'u' };

/** The form in which texts are compared: "Müller", "Mueller" and "MULLER" all become "muller". */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\u0640]/gu, '')
    .replace(/[ßæœøłđðþıħς]|[aou]e/g, (letters) => respellings[letters]);

export const foldedWords = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether every word of the query begins some word of the text, in any order. */
export const matchesWords = (text, query) => {
  const words = foldedWords(text);
  return foldedWords(query).every((start) => words.some((word) => word.startsWith(start)));
};

// U+FFFC is what dictation on iOS can leave behind.
export const isBlank = (text) => !/[^\s\p{Cc}\p{Cf}\p{M}\uFFFC\u2800\u3164]/u.test(text ?? '');

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** The text as one line of at most so many characters, ending in “…” if there was more. */
export const shortened = (text, most) => {
  const line = text.trim().replace(/\s+/g, ' ');
  const characters = [...line.slice(0, 2 * most + 1)];
  return characters.length > most ? `${characters.slice(0, most).join('').trimEnd()}…` : line;
};
