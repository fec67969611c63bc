const MOST_REMEMBERED = 2000;

/** Keeps the results of a pure function of one text. It starts afresh when full. */
export const remember = (compute) => {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(text, compute(text));
    }
    return results.get(text);
  };
};
