import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { levelOf } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import { toggled } from '../../components/inputs/choosing';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { TOUCH_SIZE } from '../../utils/theme';
import LevelChoice from './LevelChoice';
import { levelsIn, useRightSubjects } from './rightSubjects';

const withAllAt = (rights, name, level) => ({
  ...Object.fromEntries(Object.entries(rights).filter(([key]) => !key.startsWith(`${name}.`))),
  [`${name}.*`]: level,
});

/** A level for each entity, and unfolded for each of its fields. Choosing an entity's level sets all of its fields. */
const RightsGrid = ({ value: rights, onChange, disabled }) => {
  const [unfolded, setUnfolded] = useState([]);
  return (
    <Column gap={6}>
      <Text variant="small">None hides a field, and Read shows it without allowing changes. Open a line to set its fields one by one.</Text>
      {useRightSubjects().map((subject) => {
        const { name, label, parts } = subject;
        const [{ level }, isMixed] = levelsIn(rights, subject);
        const isUnfolded = unfolded.includes(name);
        return (
          <Card rows key={name} style={styles.card}>
            <Row gap={0}>
              <Touchable aria-expanded={isUnfolded} onPress={() => setUnfolded(toggled(unfolded, name))} style={styles.opener}>
                <Icon path={isUnfolded ? mdiChevronDown : mdiChevronRight} color="muted" />
                <Column grow gap={0} style={{ alignItems: 'flex-start' }}>
                  <Text bold style={{ fontSize: 14 }}>
                    {label}
                  </Text>
                  {isMixed ? <Text variant="small">Differs by field</Text> : null}
                </Column>
              </Touchable>
              <LevelChoice
                label={label}
                value={isMixed ? null : level}
                onChange={(chosen) => onChange(withAllAt(rights, name, chosen))}
                disabled={disabled}
              />
            </Row>
            {(isUnfolded ? parts : []).map((part) => (
              <Row key={part.key} spread gap={0}>
                <Text variant="small" color="text" style={styles.part}>
                  {part.label}
                </Text>
                <LevelChoice
                  label={`${label}: ${part.label}`}
                  value={levelOf(rights, part.key)}
                  onChange={(chosen) => onChange({ ...rights, [part.key]: chosen })}
                  disabled={disabled}
                />
              </Row>
            ))}
          </Card>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { paddingRight: 6, paddingVertical: 2 },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_SIZE, paddingLeft: 4, borderRadius: 10 },
  part: { flex: 1, paddingLeft: 26, paddingVertical: 4 },
});

export default RightsGrid;
