import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import colors from '../../utils/colors';

const CASES_AT_ONCE = 30;
const ONE_LINE_FROM = 380;
const ROOMY_FROM = 600;

const asClock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** The total, then each case with its categories below it. */
const HoursTable = ({ report: { measures, total, cases } }) => {
  const [shown, setShown] = useState(CASES_AT_ONCE);
  const windowWidth = useWindowDimensions().width;
  const width = windowWidth >= ROOMY_FROM ? 130 : 70;
  const nameStyle = windowWidth >= ONE_LINE_FROM ? styles.name : styles.nameAbove;

  const line = (key, name, sums, look) => (
    <View key={key} role="row" style={[styles.line, look]}>
      <Text role="rowheader" bold={Boolean(look)} variant={look ? 'body' : 'small'} color="text" style={nameStyle}>
        {name}
      </Text>
      {measures.map((measure) => (
        <Text key={measure.key} role="cell" variant="small" color="text" bold={Boolean(look)} style={[styles.figure, { width }]}>
          {asClock(sums[measure.key])}
        </Text>
      ))}
    </View>
  );

  return (
    <>
      <View role="table" aria-label="Hours and minutes by case and category">
        <View role="row" style={[styles.line, { alignItems: 'flex-end' }]}>
          <Text role="columnheader" variant="tiny" color="muted" style={nameStyle}>
            Case and category
          </Text>
          {measures.map(({ key, label }) => (
            <Text key={key} role="columnheader" variant="tiny" color="muted" style={[styles.figure, { width }]}>
              {label}
            </Text>
          ))}
        </View>
        {line('total', 'Total', total, styles.total)}
        {cases
          .slice(0, shown)
          .flatMap((theCase) => [
            line(`${theCase.id}`, theCase.name, theCase, styles.case),
            ...theCase.categories.map((category) => line(`${theCase.id} ${category.id}`, category.name, category)),
          ])}
      </View>
      {cases.length > shown ? (
        <Button kind="text" label={`Show more cases (${cases.length - shown})`} onPress={() => setShown(shown + CASES_AT_ONCE)} />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'baseline', paddingHorizontal: 8, paddingVertical: 4 },
  total: { paddingVertical: 8, borderRadius: 8, backgroundColor: colors.tint },
  case: { marginTop: 8, paddingTop: 10, borderTopWidth: 1, borderColor: colors.line },
  name: { flex: 1 },
  nameAbove: { width: '100%' },
  figure: { flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

export default HoursTable;
