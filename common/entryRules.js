import { DAY } from './dates.js';
import { entryEntity } from './entities/entries.js';
import { isBlank } from './text.js';

/** Marks are not content: the team can still change them on a final entry. */
export const markKeys = Object.keys(entryEntity.fields).filter((key) => entryEntity.fields[key].mark);

const contentKeys = ['text', 'answers', 'clientWords', 'statements', 'clientRatings', 'agreements'];

/** Whether a value says anything. A 0 and a "no" do. */
export const isFilled = (value) => {
  if (value === null || value === undefined) return false;
  if (typeof value === 'object') return Object.values(value).some(isFilled);
  return typeof value !== 'string' || !isBlank(value);
};

/** What stands in the way of making an entry final, as a sentence for each field at fault, or null. */
export const finalProblems = (entry, now) => {
  if (!contentKeys.some((key) => isFilled(entry[key]))) return { text: 'Text is required.' };
  // A day's grace, for devices whose clock or zone is wrong.
  if (entry.occurredAt > now + DAY) return { occurredAt: 'When must not be in the future.' };
  return null;
};
