import { useState } from 'react';
import { isBlank } from '../../../../common/text.js';
import TextInput from './TextInput';

const MOST_SHOWN_LINES = 12;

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
  const shownLines = Math.min(MOST_SHOWN_LINES, Math.max(3, typed.split('\n').length + 1));
  return <TextInput multiline style={{ minHeight: 24 * (shownLines + 1) }} {...props} value={typed} onChange={type} />;
};

export default LinesInput;
