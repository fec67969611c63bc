import { useState } from 'react';
import { inputStyle } from './inputStyle';

// A browser reports a half-typed date as empty. Passed on as such, saving would silently clear the field.
const UNFINISHED = 'unfinished';

const CalendarInput = ({ mode = 'date', label, value, onChange, invalid, disabled, fontSize = 16 }) => {
  const [isFocused, setIsFocused] = useState(false);
  const { paddingHorizontal, paddingVertical, ...box } = inputStyle({ isFocused, invalid, disabled });
  const report = ({ target }) => onChange(target.validity.badInput ? UNFINISHED : target.value || null);
  const leave = (event) => {
    setIsFocused(false);
    if (!event.target.value) report(event);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      disabled={disabled}
      max={mode === 'date' ? '2199-12-31' : undefined}
      autoComplete="off"
      value={value === UNFINISHED ? '' : (value ?? '')}
      onChange={report}
      onFocus={() => setIsFocused(true)}
      onBlur={leave}
      style={{ ...box, fontSize, boxSizing: 'border-box', borderStyle: 'solid', width: '100%', minWidth: 0, padding: `0 ${paddingHorizontal}px` }}
    />
  );
};

export default CalendarInput;
