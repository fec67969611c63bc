import { hasClientVoice } from './clientVoice.js';
import { DAY } from './dates.js';
import { entryEntity } from './entities/entries.js';
import { isAnswered } from './procedures.js';
import { isBlank } from './text.js';

/** Marks are not content: the team can still change them on a final entry. */
export const markKeys = Object.keys(entryEntity.fields).filter((key) => entryEntity.fields[key].mark);

/** Whether an entry says anything at all. */
export const hasContent = (entry) => !isBlank(entry.text) || Object.values(entry.answers ?? {}).some(isAnswered) || hasClientVoice(entry);

/** What stands in the way of making an entry final, as a sentence for the field at fault, or null. */
export const finalProblems = (entry, now) => {
  if (!hasContent(entry)) return { text: entry.enteredInError ? 'A reason is required.' : 'Text is required.' };
  // A day's grace, for devices whose clock or zone is wrong.
  if (entry.occurredAt > now + DAY) return { occurredAt: 'The date under “When” must not be in the future.' };
  return null;
};
