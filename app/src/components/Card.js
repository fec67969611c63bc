import { StyleSheet, View } from 'react-native';
import colors from '../utils/colors';
import { radius } from '../utils/theme';
import Touchable from './Touchable';

/** A soft grey card. `rows` is for a card of ListRows; with `onPress` it must hold no other control. */
const Card = ({ onPress, outlined, rows, style, ...props }) => {
  const look = [styles.card, outlined && styles.outlined, rows && styles.rows, style];
  return onPress ? <Touchable onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, paddingHorizontal: 16, paddingVertical: 14, gap: 8 },
  outlined: { backgroundColor: colors.sheet, borderWidth: 1, borderColor: colors.softBorder },
  rows: { paddingHorizontal: 0, paddingVertical: 0, gap: 0, overflow: 'hidden' },
});

export default Card;
