import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { dateOf, formatTime, instantOf } from '../../utils/time';
import Row from '../Row';
import CalendarInput from './CalendarInput';

const TIME_WIDTH = 100;

const isComplete = ({ date, time }) => /^(19|2[01])\d\d-/.test(date) && /^\d\d:/.test(time);

/** A date and a time, as an instant. While either is incomplete, `onChange` gets null. */
const InstantInput = ({ label, value, onChange, ...props }) => {
  const [typed, setTyped] = useState({});
  const { fontScale } = useWindowDimensions();
  const parts = Number.isFinite(value) ? { date: dateOf(value), time: formatTime(value) } : typed;
  const change = (key) => (part) => {
    const next = { ...parts, [key]: part };
    setTyped(next);
    onChange(isComplete(next) ? instantOf(next.date, next.time) : null);
  };
  return (
    <Row top>
      <View style={{ flex: 1 }}>
        <CalendarInput {...props} clearable={false} label={`${label}, date`} value={parts.date} onChange={change('date')} />
      </View>
      <View style={{ width: TIME_WIDTH * fontScale }}>
        <CalendarInput {...props} clearable={false} mode="time" label={`${label}, time`} value={parts.time} onChange={change('time')} />
      </View>
    </Row>
  );
};

export default InstantInput;
