import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../utils/colors';
import { TOUCH_SIZE } from '../../utils/theme';
import { levelLabels } from './rightSubjects';

/** None, Read or Write: one line of the grid of rights. */
const LevelChoice = ({ label, value, onChange, disabled }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {Object.entries(levelLabels).map(([level, text]) => {
      const isChosen = level === value;
      return (
        <Touchable key={level} role="radio" aria-checked={isChosen} disabled={disabled} onPress={() => onChange(level)} style={styles.cell}>
          <View style={[styles.pill, isChosen && styles[level]]}>
            <Text variant="small" bold={isChosen} color={isChosen ? 'onAccent' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {text}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  cell: { width: 54, height: TOUCH_SIZE, paddingHorizontal: 2, paddingVertical: 6, borderRadius: 10 },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8, backgroundColor: colors.sheet },
  none: { backgroundColor: colors.muted },
  read: { backgroundColor: colors.accent },
  write: { backgroundColor: colors.accent },
});

export default LevelChoice;
