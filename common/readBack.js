import { formatDate } from './dates.js';
import { isBlank } from './text.js';
import { firstNameOf, whoIsResponsible } from './together.js';

/** What the two are called. `toClient` speaks to the client, and otherwise about them. */
export const namesIn = (entry, { toClient = false } = {}) => ({
  client: toClient ? 'You' : (entry.displayName ?? 'The client'),
  worker: entry.workerName ?? firstNameOf(entry.authorName) ?? 'The worker',
});

/** "Who: Mila · By 9 Jan 2027", or '' if it says neither. */
export const describeAgreement = (agreement, names) => {
  const who = whoIsResponsible(agreement, names);
  return [who && `Who: ${who}`, agreement.dueDate && `By ${formatDate(agreement.dueDate)}`].filter(Boolean).join(' · ');
};

/**
 * What was written together, for every screen and page that reads it back: `[{ title, isClientVoice, items: [{ text, detail }] }]`.
 * Sections of which there can be many share a `kind`. It takes an entry or one of its earlier answers. The shared text comes first if `withText`.
 */
export const readBackSections = (entry, names, { withText = false } = {}) => {
  const sections = [
    withText && { title: `${names.worker} wrote`, items: [{ text: entry.text }] },
    { title: `${names.client} said`, isClientVoice: true, items: [{ text: entry.clientWords }] },
    ...(entry.statements ?? []).map(({ name, text }) => ({ kind: 'statement', title: `${name} said`, items: [{ text }] })),
    {
      title: `${names.client} rated`,
      isClientVoice: true,
      items: entry.clientRatings?.map(({ wording = 'A goal', value, note }) => ({ text: `${wording}: ${value} out of 10`, detail: note })),
    },
    { title: 'Done since last time', items: entry.doneActions?.map(({ text }) => ({ text })) },
    { title: 'We agreed', items: entry.agreements?.map((agreement) => ({ text: agreement.text, detail: describeAgreement(agreement, names) })) },
  ];
  return sections.filter((section) => section && section.items?.some(({ text }) => !isBlank(text)));
};
