import { entitiesWithRights } from '../../../../common/entities/index.js';
import { adminRights, levelOf } from '../../../../common/rights.js';
import { procedures, useCaseFields } from '../../queries/procedures';

export const levelLabels = { none: 'None', read: 'Read', write: 'Write' };

/** What a role gives rights to. Each has `parts`: its fields and the organisation's own, as `{ key, label }`. */
export const useRightSubjects = () => {
  const ownFields = {
    case: useCaseFields().map(({ id, label }) => [id, label]),
    entry: (procedures.useAll().data ?? []).flatMap(({ name, fields }) => fields.map(({ id, label }) => [id, `${name}: ${label}`])),
  };
  const entities = Object.values(entitiesWithRights).map(({ name, label, fields, rightFields }) => ({
    name,
    label,
    parts: [...rightFields.map((key) => [key, fields[key].label]), ...(ownFields[name] ?? [])].map(([key, text]) => ({
      key: `${name}.${key}`,
      label: text,
    })),
  }));
  const administration = { name: 'admin', label: 'Administration', parts: Object.entries(adminRights).map(([key, label]) => ({ key, label })) };
  return [...entities.filter(({ parts }) => parts.length), administration];
};

/** The levels that a subject's parts have, each `{ level, parts }`, the most common first. */
export const levelsIn = (rights, { parts }) =>
  Object.keys(levelLabels)
    .map((level) => ({ level, parts: parts.filter(({ key }) => levelOf(rights, key) === level) }))
    .filter((group) => group.parts.length)
    .sort((a, b) => b.parts.length - a.parts.length);
