import { useState } from 'react';
import { View } from 'react-native';
import CalendarProvider from 'react-native-calendars/src/expandableCalendar/Context/Provider';
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import DayButton, { DaysContext } from '../../components/inputs/DayButton';
import colors from '../../utils/colors';
import { mondayOf } from '../../utils/spans';

const theme = { calendarBackground: colors.sheet };
const weekStyle = { paddingLeft: 0, paddingRight: 0, marginTop: 0, marginBottom: 0 };

/** The seven days around `date`, to tap or to swipe to another week. */
const WeekStrip = ({ date, onChange, isBusy }) => {
  const [width, setWidth] = useState(0);
  const monday = mondayOf(date);
  const isInView = (day) => mondayOf(day) === monday;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))} style={{ minHeight: 56 }}>
      <DaysContext value={{ chosen: date, onChoose: onChange, showsWeekday: true, isBusy, isInView }}>
        {width ? (
          // The library keeps its own place and width, so it starts afresh when either changes.
          <CalendarProvider key={`${monday} ${width}`} date={monday} onDateChanged={(day) => !isInView(day) && onChange(day)} style={{ flex: 0 }}>
            <WeekCalendar
              hideDayNames
              allowShadow={false}
              firstDay={1}
              calendarWidth={width}
              dayComponent={DayButton}
              theme={theme}
              style={weekStyle}
            />
          </CalendarProvider>
        ) : null}
      </DaysContext>
    </View>
  );
};

export default WeekStrip;
