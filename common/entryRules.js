import { hasClientVoice } from './clientVoice.js';
import { DAY, daysBetween, HOUR } from './dates.js';
import { entryEntity } from './entities/entries.js';
import { isAnswered } from './procedures.js';
import { countOf, isBlank } from './text.js';

/** Marks are not content: the team can still change them on a final entry. */
export const markKeys = Object.keys(entryEntity.fields).filter((key) => entryEntity.fields[key].mark);

/** Whether an entry says anything at all. */
export const hasContent = (entry) => !isBlank(entry.text) || Object.values(entry.answers ?? {}).some(isAnswered) || hasClientVoice(entry);

/** Whether a draft holds any work. Choosing a type or a time is none. */
export const isWorthKeeping = (entry) =>
  hasContent(entry) ||
  (entry.caseNotes ?? []).some(({ text }) => !isBlank(text)) ||
  ['participants', 'attachmentIds', 'goalRatings'].some((key) => entry[key]?.length > 0);

// A device's clock or zone may be wrong, and that must not keep an entry from being saved.
const CLOCK_GRACE_MS = DAY;

export const timeProblem = (occurredAt, latest) => (occurredAt > latest ? 'The date under “When” must not be in the future.' : null);

/** What stands in the way of making an entry final, as a sentence for the field at fault, or null. */
export const finalProblems = (entry, now) => {
  if (!hasContent(entry)) return { text: entry.enteredInError ? 'A reason is required.' : 'Text is required.' };
  const occurredAt = timeProblem(entry.occurredAt, now + CLOCK_GRACE_MS);
  return occurredAt && { occurredAt };
};

// A late shift written up after midnight is not a late entry.
const SAME_SHIFT_MS = 6 * HOUR;

/** "written 2 days later", or null. `dateOf` gives an instant's date in the reader's zone. */
export const describeLateness = ({ occurredAt, finalizedAt }, dateOf) => {
  if (!(finalizedAt - occurredAt > SAME_SHIFT_MS)) return null;
  const days = daysBetween(dateOf(occurredAt), dateOf(finalizedAt));
  return days > 0 ? `written ${countOf(days, 'day')} later` : null;
};
