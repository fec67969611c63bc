import { daysBetween } from './dates.js';

const UNRATED_AFTER_DAYS = 30;
export const REVIEW_NOTICE_DAYS = 14;
export const perspectives = ['staff', 'client'];

export const ofPerspective = (ratings, perspective) => ratings.filter((rating) => rating.perspective === perspective);

/** The first and latest of one perspective's ratings and the change between them; null without any. */
export const progressOf = (ratings) =>
  ratings.length ? { first: ratings[0], latest: ratings.at(-1), change: ratings.length > 1 ? ratings.at(-1).value - ratings[0].value : null } : null;

/** "+3", "−2" or "±0" */
export const formatChange = (change) => `${['−', '±', '+'][Math.sign(change) + 1]}${Math.abs(change)}`;

export const isPastTarget = (goal, today) => goal.status === 'active' && Boolean(goal.targetDate) && goal.targetDate < today;

/** For how many days an active goal has gone unrated, once that is worth saying. `dateOf(instant)` gives a calendar date. */
export const daysUnrated = (goal, today, dateOf) => {
  // Undefined is a date that the reader may not see, and null a goal that was never rated.
  const since = goal.lastRatedAt === null ? goal.createdAt : goal.lastRatedAt;
  if (goal.status !== 'active' || since === undefined) return null;
  const days = daysBetween(dateOf(since), today);
  return days >= UNRATED_AFTER_DAYS ? days : null;
};

export const isOverdue = (action, today) => !action.done && Boolean(action.dueDate) && action.dueDate < today;

/** Who is responsible for an action; undefined if the reader may not know. */
export const responsibleOf = (action, client = 'Client') => {
  if (action.responsible === undefined) return undefined;
  return { staff: action.responsibleUserName, client, other: action.responsibleName }[action.responsible] ?? 'Unassigned';
};

/** Whose rating it is: "rated by Anna Keller", "rated by Mila" or "rated by Mila, noted by Anna Keller". */
export const describeRater = ({ perspective, enteredByClient, authorName }, client = 'the client') => {
  if (perspective !== 'client') return `rated by ${authorName ?? 'staff'}`;
  return enteredByClient ? `rated by ${client}` : `rated by ${client}, noted by ${authorName ?? 'staff'}`;
};
