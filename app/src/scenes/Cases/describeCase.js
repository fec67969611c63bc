import { ageOn, formatDate } from '../../../../common/dates.js';
import { caseEntity } from '../../../../common/entities/cases.js';
import { listAnswers } from '../../../../common/procedures.js';
import { countOf } from '../../../../common/text.js';
import { dateOf, formatDay, formatShortDate, today } from '../../utils/time';

export const inLine = (...parts) => parts.filter(Boolean).join(' · ');

const ageOf = ({ birthDate }) => birthDate && birthDate <= today() && countOf(ageOn(birthDate, today()), 'year');

export const groupsOf = ({ groups }) => groups?.map(({ name }) => name).join(', ');

export const staffOf = ({ members }) =>
  members
    ?.filter(({ active }) => active)
    .map(({ name, until }) => (until ? `${name} (until ${formatShortDate(until)})` : name))
    .join(', ');

export const headerLineOf = (theCase, isWide) =>
  inLine(ageOf(theCase), isWide && theCase.birthDate && `born ${formatDate(theCase.birthDate)}`, groupsOf(theCase), isWide && staffOf(theCase));

export const activityOf = ({ lastEntryAt }) => {
  if (lastEntryAt === undefined) return null;
  return lastEntryAt === null ? 'No entries yet' : `Last entry ${formatDay(dateOf(lastEntryAt)).replace(/^[A-Z]/, (first) => first.toLowerCase())}`;
};

/** What is filled in of a case's header, as `{ label, text }`. */
export const factsOf = (theCase, caseFields) => {
  const { birthDate, phone, address } = theCase;
  const texts = { birthDate: birthDate && inLine(formatDate(birthDate), ageOf(theCase)), phone, address };
  const standard = Object.entries(texts).map(([key, text]) => ({ label: caseEntity.fields[key].label, text }));
  return [...standard.filter(({ text }) => text), ...listAnswers(caseFields, theCase.customFields)];
};
