import { addDays, formatDate } from '../../../../common/dates.js';
import * as schemas from '../../../../common/schemas.js';
import { instantOf } from '../../utils/time';
import { typeLabelOf } from './describeEntry';

// A date is passed on while it is being typed, so it may not be one yet.
const completeDate = (date) => schemas.date.safeParse(date).data;

/** Each filter: its value as parameters of the list, and in words. */
const filters = {
  newSince: [(instant) => instant, () => 'New since you last looked'],
  type: [(type) => type, (type) => typeLabelOf({ type })],
  authorId: [({ id }) => id, ({ name }) => name],
  from: [(date) => instantOf(date), (date) => `From ${formatDate(date)}`],
  to: [(date) => instantOf(addDays(date, 1)), (date) => `Until ${formatDate(date)}`],
  significant: [() => true, () => 'Significant'],
  clientParticipated: [() => true, () => 'Client took part'],
};

/** The filters that are set, as `{ key, parameter, label }`. */
export const activeFilters = (chosen) =>
  Object.entries({ ...chosen, from: completeDate(chosen.from), to: completeDate(chosen.to) })
    .filter(([, value]) => value)
    .map(([key, value]) => ({ key, parameter: filters[key][0](value), label: filters[key][1](value) }));
