import { entryEntity } from '../../../../common/entities/entries.js';
import { formatInstant } from '../../utils/time';

/** "4 Jan, 09:30 · Technical" */
export const describeEntry = ({ occurredAt, amendsId, type }) =>
  [occurredAt && formatInstant(occurredAt), amendsId ? 'Amendment' : entryEntity.fields.type.choices[type]].filter(Boolean).join(' · ') || 'Entry';
