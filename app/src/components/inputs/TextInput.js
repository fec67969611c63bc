import { useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { noteActivity } from '../../services/watchSession';
import colors from '../../utils/colors';
import { inputStyle } from './inputStyle';

/** `onChange` gets the text. Nothing is trimmed or rewritten while typing: that would end dictation on iOS. */
const TextInput = ({ label, value, onChange, invalid, disabled, multiline, style, onFocus, onBlur, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  const focusing = (focused, handler) => (event) => {
    setIsFocused(focused);
    handler?.(event);
  };
  const change = (text) => {
    // Dictation changes the text without a touch.
    noteActivity();
    onChange(text);
  };
  return (
    <NativeTextInput
      aria-label={label}
      aria-invalid={invalid}
      aria-disabled={disabled}
      readOnly={disabled}
      value={value ?? undefined}
      onChangeText={change}
      onFocus={focusing(true, onFocus)}
      onBlur={focusing(false, onBlur)}
      multiline={multiline}
      // A browser would otherwise keep clients' names among its suggestions.
      autoComplete="off"
      placeholderTextColor={colors.muted}
      style={[inputStyle({ isFocused, invalid, disabled }), multiline && { minHeight: 96, lineHeight: 23, textAlignVertical: 'top' }, style]}
      {...props}
    />
  );
};

export default TextInput;
