import { useState } from 'react';
import TextInput from '../../components/inputs/TextInput';

// A comma is the decimal key on many keypads. "1,000" could mean either, so it stays text and is refused on saving.
const numberIn = (text) => {
  const typed = text.trim();
  if (!typed) return null;
  return /^-?(\d{1,15}[.,]?|\d{0,9}[.,]\d{1,6})$/.test(typed) && !/[1-9]\d*,\d{3}$/.test(typed) ? Number(typed.replace(',', '.')) : text;
};

const NumberInput = ({ value, onChange, ...props }) => {
  const [typed, setTyped] = useState('');
  const type = (text) => {
    setTyped(text);
    onChange(numberIn(text));
  };
  return <TextInput inputMode="decimal" {...props} value={numberIn(typed) === value ? typed : String(value ?? '')} onChange={type} />;
};

export default NumberInput;
