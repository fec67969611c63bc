import { mdiCalendarBlankOutline, mdiClockOutline, mdiClose } from '@mdi/js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate } from '../../../../common/dates.js';
import { dateOf, formatTime, instantOf, today } from '../../utils/time';
import Button from '../Button';
import Dialog from '../Dialog';
import Row from '../Row';
import InputButton from './InputButton';

// A date is taken at noon, which no clock change moves to another day.
const modes = {
  date: { icon: mdiCalendarBlankOutline, show: formatDate, toInstant: (date) => instantOf(date, '12:00'), fromInstant: dateOf },
  time: { icon: mdiClockOutline, show: (time) => time, toInstant: (time) => instantOf(today(), time), fromInstant: formatTime },
};

/** The platform's picker for a date ('YYYY-MM-DD') or, with `mode="time"`, a time ('HH:mm'). */
const CalendarInput = ({ mode = 'date', label, value, onChange, clearable, invalid, disabled, fontSize }) => {
  const { icon, show, toInstant, fromInstant } = modes[mode];
  const [picking, setPicking] = useState(null);
  const choose = (moment) => {
    setPicking(null);
    onChange(fromInstant(moment.getTime()));
  };
  const open = () => {
    const start = new Date(value ? toInstant(value) : Date.now());
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange: (event, moment) => choose(moment) });
    else setPicking(start);
  };

  return (
    <Row gap={0}>
      <InputButton
        label={label}
        text={value && show(value)}
        icon={icon}
        invalid={invalid}
        disabled={disabled}
        fontSize={fontSize}
        onPress={open}
        style={{ flex: 1 }}
      />
      {clearable && value && !disabled ? (
        <Button iconOnly kind="text" icon={mdiClose} label={`Clear ${label}`} onPress={() => onChange(null)} />
      ) : null}
      {picking ? (
        <Dialog title={label} onClose={() => setPicking(null)} actions={<Button label="Done" onPress={() => choose(picking)} />}>
          <DateTimePicker mode={mode} display="spinner" locale="en-GB" value={picking} onValueChange={(event, moment) => setPicking(moment)} />
        </Dialog>
      ) : null}
    </Row>
  );
};

export default CalendarInput;
