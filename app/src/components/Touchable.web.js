import { Pressable, StyleSheet } from 'react-native';

/** Paper's ripple works out colours on every render and lays the page out on every press. Here web/page.css shows the press. */
const Touchable = ({ role = 'button', onPress, style, ...props }) => (
  <Pressable role={role} onPress={() => onPress()} dataSet={marked} style={[styles.clipped, style]} {...props} />
);

const marked = { touchable: '' };

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });

export default Touchable;
