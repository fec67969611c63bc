import { isFilled, readBackKeys } from '../../../common/clientVoice.js';
import * as schemas from '../../../common/schemas.js';
import { isSignature } from '../../../common/signature.js';
import { isBlank } from '../../../common/text.js';
import { wordingOf } from '../../../common/together.js';

// A visit's values are what its screens hold, half-typed items included. Its input is the part that the server takes.
export const noAnswer = { clientResponse: null, clientComment: '', signature: null };

const nothing = { text: '', clientWords: '', statements: [], clientRatings: [], agreements: [], doneActionIds: [], ...noAnswer };

export const valuesOf = (entry) => Object.fromEntries(Object.entries(nothing).map(([key, empty]) => [key, entry[key] ?? empty]));

const textOrNull = (text) => (isBlank(text) ? null : text);

// Words are saved even while the name beside them is still missing.
const nameOf = (name) => textOrNull(name)?.trim() ?? 'Someone else';

const withText = (items) => items.filter(({ text }) => !isBlank(text));

export const inputOf = (values) => ({
  ...values,
  clientWords: textOrNull(values.clientWords),
  statements: withText(values.statements).map(({ name, text }) => ({ name: nameOf(name), text })),
  clientRatings: values.clientRatings.map(({ goalId, value, note }) => ({ goalId, value, note: textOrNull(note) })),
  agreements: withText(values.agreements).map(({ text, goalId, dueDate, responsible, responsibleName }) => ({
    text,
    goalId,
    dueDate: schemas.date.safeParse(dueDate).data,
    responsible,
    responsibleName: responsible === 'other' ? nameOf(responsibleName) : null,
  })),
  clientComment: textOrNull(values.clientComment),
  signature: isSignature(values.signature) ? values.signature : null,
});

export const isEmptyVisit = (values) => !Object.values(inputOf(values)).some(isFilled);

export const isReadBack = (key) => key === 'doneActionIds' || readBackKeys.includes(key);

/** The entry as the server will store it, to read back to the client. */
export const entryOf = (values, { entry, goals, actions }) => {
  const input = inputOf(values);
  const withWording = (rating) => {
    const goal = goals.find(({ id }) => id === rating.goalId);
    const earlier = entry.clientRatings?.find(({ goalId }) => goalId === rating.goalId);
    return { ...rating, wording: goal && earlier?.value !== rating.value ? wordingOf(goal) : earlier?.wording };
  };
  const tickable = [...(entry.doneActions ?? []), ...actions];
  return {
    ...entry,
    ...input,
    clientRatings: input.clientRatings.map(withWording),
    doneActions: input.doneActionIds.flatMap((actionId) => tickable.find(({ id }) => id === actionId) ?? []),
  };
};
