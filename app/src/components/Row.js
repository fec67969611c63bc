import { StyleSheet, View } from 'react-native';

/** Children side by side. `spread` pushes them apart, and `grow` takes the free width. */
const Row = ({ gap = 8, wrap, spread, grow, top, style, ...props }) => (
  <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, grow && styles.grow, top && styles.top, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  top: { alignItems: 'flex-start' },
});

export default Row;
