import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { inputStyle } from './inputStyle';

/** Looks like an input, and opens a picker. */
const InputButton = ({ label, text, placeholder = 'Choose', icon, invalid, disabled, onPress, fontSize = 16, style }) => {
  const { color, fontFamily, fontSize: usualSize, ...box } = inputStyle({ invalid, disabled });
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[box, { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 }, style]}
    >
      <Text color={text && !disabled ? 'text' : 'muted'} numberOfLines={3} style={{ fontSize, lineHeight: fontSize * 1.4 }}>
        {text || placeholder}
      </Text>
      <Icon path={icon} color="muted" />
    </Touchable>
  );
};

export default InputButton;
