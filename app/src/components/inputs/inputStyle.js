import colors from '../../utils/colors';
import { fontFamily, radius, TOUCH_SIZE } from '../../utils/theme';

/** The box of every input. 16 px keeps a phone's browser from zooming in on focus. */
export const inputStyle = ({ isFocused, invalid, disabled }) => ({
  minHeight: TOUCH_SIZE,
  borderRadius: radius.input,
  borderWidth: isFocused ? 2 : 1,
  borderColor: colors[invalid ? 'danger' : isFocused ? 'accent' : 'border'],
  paddingHorizontal: isFocused ? 11 : 12,
  paddingVertical: isFocused ? 9 : 10,
  backgroundColor: disabled ? colors.card : colors.sheet,
  color: disabled ? colors.muted : colors.text,
  fontFamily,
  fontSize: 16,
});
