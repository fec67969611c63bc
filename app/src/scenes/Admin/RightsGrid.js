import { useState } from 'react';
import { entitiesWithRights } from '../../../../common/entities/index.js';
import { adminRights, levelOf } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { procedures, useCaseFields } from '../../queries/procedures';

const levelOptions = optionsOf({ none: 'None', read: 'Read', write: 'Write' });

const useSubjects = () => {
  const ownFields = {
    case: useCaseFields().map(({ id, label }) => [id, label]),
    entry: (procedures.useAll().data ?? []).flatMap(({ name, fields }) => fields.map(({ id, label }) => [id, `${name}: ${label}`])),
  };
  const entities = Object.values(entitiesWithRights).map(({ name, label, fields, rightFields }) => ({
    name,
    label,
    parts: [...rightFields.map((key) => [key, fields[key].label]), ...(ownFields[name] ?? [])].map(([key, text]) => [`${name}.${key}`, text]),
  }));
  return [...entities, { name: 'admin', label: 'Administration', parts: Object.entries(adminRights) }];
};

/** A level for each entity, and unfolded for each of its fields. Choosing an entity's level sets all of its fields. */
const RightsGrid = ({ value: rights, onChange, disabled }) => {
  const [unfolded, setUnfolded] = useState(null);
  const setAll = (name, level) =>
    onChange({ ...Object.fromEntries(Object.entries(rights).filter(([key]) => !key.startsWith(`${name}.`))), [`${name}.*`]: level });
  const line = (key, label, level, choose, bold) => (
    <Row key={key} wrap spread>
      <Text bold={bold}>{label}</Text>
      <Chips label={label} options={levelOptions} value={level} onChange={choose} disabled={disabled} />
    </Row>
  );

  return (
    <Column>
      {useSubjects().map(({ name, label, parts }) => {
        const levels = [...new Set(parts.map(([key]) => levelOf(rights, key)))];
        const isUnfolded = unfolded === name;
        return (
          <Card key={name}>
            {line(name, levels.length > 1 ? `${label} (mixed)` : label, levels.length > 1 ? null : levels[0], (level) => setAll(name, level), true)}
            {isUnfolded ? parts.map(([key, text]) => line(key, text, levelOf(rights, key), (level) => onChange({ ...rights, [key]: level }))) : null}
            <Button
              small
              kind="text"
              label={`${isUnfolded ? 'Hide' : 'Show'} details: ${label}`}
              onPress={() => setUnfolded(isUnfolded ? null : name)}
            />
          </Card>
        );
      })}
    </Column>
  );
};

export default RightsGrid;
