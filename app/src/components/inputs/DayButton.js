import dayjs from 'dayjs';
import { createContext, useContext } from 'react';
import styled from 'styled-components/native';
import Text from '../Text';
import Touchable from '../Touchable';
import colors from '../../utils/colors';
import { radius, TOUCH_SIZE } from '../../utils/theme';
import { today } from '../../utils/time';

/** `{ chosen, onChoose, showsWeekday, isBusy(date), isInView(date) }`. The library memoises its days, so they are told through a context. */
export const DaysContext = createContext();

/** A day of react-native-calendars, in the app's look and with a name for screen readers. */
const DayButton = ({ date: { dateString: date, day } }) => {
  const { chosen, onChoose, showsWeekday, isBusy, isInView } = useContext(DaysContext);
  const isChosen = date === chosen;
  const isReachable = isInView?.(date) ?? true;
  const ink = isChosen ? 'onAccent' : date === today() ? 'accentDark' : 'text';

  return (
    <Cell
      $fill={isChosen ? 'accent' : date === today() && 'tint'}
      aria-label={`${dayjs(date).format('ddd D MMMM YYYY')}${isBusy?.(date) ? ', has appointments' : ''}`}
      aria-current={isChosen ? 'date' : undefined}
      aria-hidden={!isReachable}
      tabIndex={isReachable ? 0 : -1}
      onPress={() => onChoose(date)}
    >
      {showsWeekday ? <Text variant="tiny" color={ink} children={dayjs(date).format('ddd')} /> : null}
      <Text bold color={ink}>
        {day}
      </Text>
      {isBusy ? <Dot $fill={isBusy(date) && (isChosen ? 'onAccent' : 'accent')} /> : null}
    </Cell>
  );
};

const Cell = styled(Touchable)`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding: 6px 0;
  border-radius: ${radius.input}px;
  background-color: ${({ $fill }) => colors[$fill] ?? 'transparent'};
`;

const Dot = styled.View`
  width: 6px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ $fill }) => colors[$fill] ?? 'transparent'};
`;

export default DayButton;
