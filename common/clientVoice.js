import * as field from './fields.js';
import { allows } from './rights.js';
import { same } from './same.js';
import { isBlank } from './text.js';

/** Each answer as the file reports it. */
export const clientResponses = { agreed: 'Agreed', partly: 'Partly agreed', disagreed: 'Disagreed', declined: 'Chose not to answer' };

const server = true;

/**
 * The fields of an entry that are written together with the client. Only a limited token sets them. The lists hold:
 *   statements      { name, text } of other people present
 *   clientRatings   { goalId, value, note, wording }, with the goal as it was put to the client
 *   agreements      { text, goalId, dueDate, responsible, responsibleName }
 *   doneActions     { id, text } of the earlier agreements that were ticked off
 *   earlierAnswers  the answer fields as they were, with the read-back fields that they answered
 */
export const clientVoiceFields = {
  writtenTogether: field.boolean('Written together', { server, follows: 'clientParticipated' }),
  displayName: field.name('Name used', { server, follows: 'case.clientName' }),
  clientWords: field.text("Client's own words", { server }),
  statements: field.json('Statements of others', { server }),
  clientRatings: field.json("Client's ratings", { server }),
  agreements: field.json('Agreements', { server }),
  doneActions: field.json('Agreements ticked off', { server, follows: 'agreements' }),
  clientResponse: field.choice("Client's answer", { server, choices: clientResponses }),
  clientComment: field.text("Client's comment", { server }),
  signature: field.json("Client's signature", { server }),
  signaturePath: field.name('Image of the signature', { server, secret: true, follows: 'signature' }),
  answeredAt: field.instant('Answered', { server, follows: 'clientResponse' }),
  earlierAnswers: field.json('Earlier answers', { server, follows: 'clientResponse' }),
};

/** What the client is shown before answering. An answer holds for exactly this. */
export const readBackKeys = ['text', 'clientWords', 'statements', 'clientRatings', 'agreements', 'doneActions'];

/** Whether `values` change what was read back from the entry. Space around the text is not a change. */
export const changesReadBack = (entry, values) =>
  readBackKeys.some((key) => key in values && (key === 'text' ? entry.text?.trim() !== values.text?.trim() : !same(entry[key], values[key])));

export const answerKeys = ['clientResponse', 'clientComment', 'signature'];

export const isFilled = (value) => (Array.isArray(value) ? value.length > 0 : !isBlank(value));

/** Whether the entry has an answer that counts. */
export const isAnswered = (entry) => answerKeys.some((key) => isFilled(entry[key]));

/** Whether anything besides the shared text was written together. */
export const hasClientVoice = (entry) => [...readBackKeys, ...answerKeys, 'earlierAnswers'].some((key) => key !== 'text' && isFilled(entry[key]));

/** The same answers as the client chooses them. */
export const spokenResponses = {
  agreed: 'Yes, that is right',
  partly: 'Partly',
  disagreed: 'No, I see it differently',
  declined: 'I would rather not say',
};

/** The answer in a few words, also where there is none. Undefined if the reader's rights hide it. */
export const describeAnswer = (entry) => {
  if (entry.clientResponse === undefined) return undefined;
  if (entry.clientResponse) return clientResponses[entry.clientResponse];
  return entry.earlierAnswers?.length && !isAnswered(entry) ? 'Changed after the answer, and not answered again' : 'No answer given';
};

// The lists repeat parts of goals, ratings and actions, so they are hidden with those. `list` is the right for the whole list.
const rightsWithin = {
  clientRatings: { list: ['rating.value'], note: ['rating.note'], wording: ['goal.title', 'goal.clientWording'] },
  agreements: { list: ['action.text'], dueDate: ['action.dueDate'], responsible: ['action.responsible'], responsibleName: ['action.responsible'] },
  doneActions: { list: ['action.text', 'action.done'] },
};

const keep = (record, isKept) => Object.fromEntries(Object.entries(record).filter(([key]) => isKept(key)));

/** An entry's row without those parts of its lists that the rights hide. The store hides whole fields afterwards. */
export const shapeClientVoice = (rights, row) => {
  if (!row.writtenTogether) return row;
  const mayRead = (keys = []) => keys.every((key) => allows(rights, key, 'read'));

  const narrowLists = (record) => {
    const lists = Object.entries(rightsWithin).map(([key, needs]) => [
      key,
      mayRead(needs.list) ? (record[key]?.map((item) => keep(item, (part) => mayRead(needs[part]))) ?? null) : undefined,
    ]);
    return { ...record, ...Object.fromEntries(lists) };
  };
  const narrowAnswer = (answer) => narrowLists(keep(answer, (key) => mayRead([`entry.${clientVoiceFields[key]?.follows ?? key}`])));

  return { ...narrowLists(row), earlierAnswers: row.earlierAnswers?.map(narrowAnswer) ?? null };
};
