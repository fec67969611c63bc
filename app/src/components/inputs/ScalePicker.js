import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import colors from '../../utils/colors';
import { radius, TOUCH_SIZE } from '../../utils/theme';
import Column from '../Column';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const values = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const GAP = 6;
const fills = { staff: 'accent', client: 'clientDark' };

const rowsOf = (columns) => values.filter((value) => value % columns === 0).map((first) => values.slice(first, first + columns));

/**
 * A number from 0 to 10, in as many rows as a thumb needs. `lowLabel` and `highLabel` say what the two ends mean.
 * `tone="client"` is for the client's own voice, `scale` enlarges the text, and with `clearable` a second tap gives null.
 */
const ScalePicker = ({ label, value, onChange, lowLabel, highLabel, tone = 'staff', scale = 1, clearable, invalid, disabled }) => {
  const [width, setWidth] = useState(0);
  const least = Math.max(TOUCH_SIZE, 34 * scale);
  const columns = width ? ([11, 6, 4].find((count) => count * (least + GAP) - GAP <= width) ?? 3) : 6;
  const endStyle = { fontSize: 13 * scale, lineHeight: 18 * scale };

  const renderChoice = (choice) => {
    const isChosen = choice === value;
    const edge = colors[isChosen ? fills[tone] : invalid ? 'danger' : 'border'];
    return (
      <Touchable
        key={choice}
        role="radio"
        aria-checked={isChosen}
        disabled={disabled}
        onPress={() => onChange(isChosen && clearable ? null : choice)}
        style={[styles.choice, { borderColor: edge, backgroundColor: isChosen ? edge : colors[disabled ? 'card' : 'sheet'] }]}
      >
        <Text bold color={isChosen ? 'sheet' : disabled ? 'muted' : 'text'} style={{ fontSize: 19 * scale, lineHeight: 26 * scale }}>
          {choice}
        </Text>
      </Touchable>
    );
  };

  return (
    <Column gap={GAP} onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}>
      <Column gap={GAP} role="radiogroup" aria-label={label}>
        {rowsOf(columns).map((row) => (
          <Row key={row[0]} gap={GAP}>
            {row.map(renderChoice)}
            {Array.from({ length: columns - row.length }, (_, index) => (
              <View key={`gap ${index}`} style={styles.gap} />
            ))}
          </Row>
        ))}
      </Column>
      {lowLabel || highLabel ? (
        <Row top spread gap={16}>
          <Text variant="small" style={endStyle} children={lowLabel ? `0 = ${lowLabel}` : null} />
          <Text variant="small" style={[endStyle, { textAlign: 'right' }]} children={highLabel ? `10 = ${highLabel}` : null} />
        </Row>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  gap: { flex: 1, borderWidth: 1, borderColor: 'transparent' },
  choice: { flex: 1, minHeight: 52, paddingVertical: 8, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.input },
});

export default ScalePicker;
