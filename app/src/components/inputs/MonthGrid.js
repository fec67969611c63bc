import dayjs from 'dayjs';
import { useState } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import Column from '../Column';
import Row from '../Row';
import Text from '../Text';
import colors from '../../utils/colors';
import { datesOfWeek } from '../../utils/spans';
import { today } from '../../utils/time';
import DayButton, { DaysContext } from './DayButton';
import Stepper from './Stepper';

const theme = { calendarBackground: colors.sheet, weekVerticalMargin: 0 };

// The library's own header has arrows without names, and is a slider to screen readers.
const NoHeader = () => null;

const MonthGrid = ({ date, onChange }) => {
  const [month, setMonth] = useState(() => dayjs(date ?? today()).startOf('month'));
  return (
    <Column gap={4}>
      <Stepper unit="month" onStep={(step) => setMonth(month.add(step, 'month'))}>
        <Text bold aria-live="polite" style={{ flex: 1, textAlign: 'center' }}>
          {month.format('MMMM YYYY')}
        </Text>
      </Stepper>
      <Row gap={0} aria-hidden>
        {datesOfWeek(today()).map((day) => (
          <Text key={day} variant="small" style={{ flex: 1, textAlign: 'center' }} children={dayjs(day).format('ddd')} />
        ))}
      </Row>
      <DaysContext value={{ chosen: date, onChoose: onChange }}>
        <Calendar
          hideExtraDays
          initialDate={month.format('YYYY-MM-DD')}
          firstDay={1}
          customHeader={NoHeader}
          dayComponent={DayButton}
          theme={theme}
          style={{ paddingLeft: 0, paddingRight: 0, minHeight: 264 }}
        />
      </DaysContext>
    </Column>
  );
};

export default MonthGrid;
