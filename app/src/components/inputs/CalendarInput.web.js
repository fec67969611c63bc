import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../../common/dates.js';
import { readTypedDate, readTypedTime } from '../../../../common/writtenDates.js';
import { today } from '../../utils/time';
import Button from '../Button';
import Column from '../Column';
import Text from '../Text';
import DayDialog from './DayDialog';
import TextInput from './TextInput';

// Passed on as empty, a half-typed date would silently clear the field on saving. No schema accepts this.
const UNFINISHED = 'unfinished';

// In ems: a whole date and the button beside it.
const ROOM_FOR_BUTTON = 8.6;

const modes = {
  date: { show: formatDate, read: (typed) => readTypedDate(typed, today()), placeholder: 'Date' },
  time: { show: (time) => time, read: readTypedTime, placeholder: 'Time', inputMode: 'numeric' },
};

/** A date or a time to type, or a date to pick. The browser's own inputs would show them in its language's order and clock. */
const CalendarInput = ({ mode = 'date', label, value, onChange, invalid, disabled, fontSize = 16 }) => {
  const { show, read, placeholder, inputMode } = modes[mode];
  const [typing, setTyping] = useState();
  const [isFocused, setIsFocused] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [width, setWidth] = useState(Infinity);

  const chosen = value === UNFINISHED ? null : value;
  const showsTyped = typing && (typing.problem ? !chosen && (isFocused || value === UNFINISHED) : typing.value === (chosen ?? null));
  const problem = showsTyped && !isFocused && typing.problem;
  const hasButton = mode === 'date' && !disabled && width >= ROOM_FOR_BUTTON * fontSize;

  const type = (text) => {
    const reading = text.trim() ? read(text) : { value: null };
    setTyping({ text, ...reading });
    onChange(reading.problem ? UNFINISHED : reading.value);
  };
  const enter = ({ target }) => {
    setIsFocused(true);
    target.select();
  };
  const leave = () => {
    setIsFocused(false);
    if (!showsTyped || !typing.problem) setTyping(undefined);
  };

  return (
    <Column gap={6} onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
      <View style={{ justifyContent: 'center' }}>
        <TextInput
          label={label}
          placeholder={placeholder}
          inputMode={inputMode}
          value={showsTyped ? typing.text : chosen ? show(chosen) : ''}
          onChange={type}
          onFocus={enter}
          onBlur={leave}
          invalid={invalid || Boolean(problem)}
          disabled={disabled}
          autoCorrect={false}
          style={{ fontSize, width: '100%', paddingRight: hasButton ? 28 : 4 }}
        />
        {hasButton ? (
          <Button
            iconOnly
            kind="text"
            icon={mdiCalendarBlankOutline}
            label={`Choose a day for ${label}`}
            onPress={() => setIsPicking(true)}
            style={{ position: 'absolute', right: 0, paddingLeft: 10 }}
          />
        ) : null}
      </View>
      {problem ? <Text variant="small" color="danger" role="alert" children={problem} /> : null}
      {isPicking ? <DayDialog title={label} date={chosen} onChange={onChange} onClose={() => setIsPicking(false)} /> : null}
    </Column>
  );
};

export default CalendarInput;
