import { formatDate } from '../../../../common/dates.js';
import { formatMinutes, totalMinutesOf } from '../../../../common/workingTime.js';

/** "Direct contact · Specialist service" */
export const describeWork = ({ categoryName, specialist }) => [categoryName, specialist && 'Specialist service'].filter(Boolean).join(' · ');

/** The records' total in words, or nothing where a role hides their minutes. */
export const describeTotal = (records) => {
  const minutes = totalMinutesOf(records);
  return Number.isNaN(minutes) ? '' : formatMinutes(minutes);
};

/** "1 Mar 2027 – 31 Mar 2027" */
export const describePeriod = ({ periodFrom, periodTo }) => [periodFrom, periodTo].filter(Boolean).map(formatDate).join(' – ');
