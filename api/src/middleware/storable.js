import { badInput } from '../errors.js';

const DEEPEST_NESTING = 10;

const problemIn = (value, depth) => {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed() ? 'contains a character that cannot be stored' : null;
  if (typeof value !== 'object' || value === null) return null;
  if (depth > DEEPEST_NESTING) return 'is nested too deeply';
  for (const key in value) {
    const problem = problemIn(key, depth) ?? problemIn(value[key], depth + 1);
    if (problem) return problem;
  }
  return null;
};

/** Refuses what the database would reject or silently alter: NUL, and half of a surrogate pair. */
export const requireStorable = (input) => {
  if (!problemIn(input, 0)) return input;
  const key = Object.keys(input).find((name) => problemIn({ [name]: input[name] }, 0));
  const label = JSON.stringify(key.slice(0, 60));
  throw badInput({ [label.slice(1, -1)]: `The field ${label} ${problemIn({ [key]: input[key] }, 0)}.` });
};
