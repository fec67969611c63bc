import { useState } from 'react';
import { isBlank } from '../../../../common/text.js';
import TextInput from './TextInput';

const linesOf = (text) =>
  text
    .split('\n')
    .filter((line) => !isBlank(line))
    .map((line) => line.trim());

/** A list of short texts, typed one to a line. */
const LinesInput = ({ value, onChange, options, clearable, ...props }) => {
  const [typed, setTyped] = useState(() => (value ?? []).join('\n'));
  const type = (text) => {
    setTyped(text);
    onChange(linesOf(text));
  };
  return <TextInput multiline {...props} value={typed} onChange={type} />;
};

export default LinesInput;
