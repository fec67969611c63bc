import { formatDate } from '../../../../common/dates.js';
import { formatInstant } from '../../utils/time';

/** A field's value in words. Ids are never shown, only how many there are. */
export const describeValue = (field, value) => {
  if (value === null || value === undefined || value.length === 0) return 'empty';
  const byKind = {
    date: () => formatDate(value),
    instant: () => formatInstant(value),
    boolean: () => (value ? 'Yes' : 'No'),
    choice: () => field.choices[value],
    names: () => value.join(', '),
    id: () => 'one chosen',
    ids: () => `${value.length} chosen`,
    json: () =>
      Object.values(value)
        .flat()
        .filter((part) => typeof part !== 'object')
        .join(', ') || 'several values',
  };
  return byKind[field.kind]?.() ?? String(value);
};
