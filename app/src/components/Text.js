import { Text as NativeText, StyleSheet } from 'react-native';
import colors from '../utils/colors';
import { fontFamily } from '../utils/theme';

/** `variant` is a key of the styles below, and `color` one of utils/colors. */
const Text = ({ variant = 'body', color = variant === 'small' ? 'muted' : 'text', bold, style, ...props }) => (
  <NativeText style={[styles.base, styles[variant], tones[color], bold && styles.bold, style]} {...props} />
);

// A style sheet and not a styled component: a screen draws hundreds of these.
const styles = StyleSheet.create({
  base: { fontFamily, flexShrink: 1, maxWidth: '100%' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  large: { fontSize: 17, lineHeight: 25 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  bold: { fontWeight: '600' },
});

const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));

export default Text;
