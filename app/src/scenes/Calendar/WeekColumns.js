import styled from 'styled-components/native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../utils/colors';
import { formatWeekday, touches } from '../../utils/spans';
import { today } from '../../utils/time';
import AppointmentRow from './AppointmentRow';

/** A week with its days side by side, for a wide screen. */
const WeekColumns = ({ dates, appointments, withStaff }) => (
  <Row style={{ alignItems: 'stretch' }}>
    {dates.map((date) => (
      <Day key={date}>
        <Heading $isToday={date === today()}>
          <Text variant="small" bold color={date === today() ? 'accent' : 'muted'} role="heading" aria-level={2}>
            {date === today() ? 'Today' : formatWeekday(date)}
          </Text>
        </Heading>
        {appointments
          .filter((appointment) => touches(appointment, date))
          .map((appointment) => (
            <AppointmentRow stacked key={appointment.id} appointment={appointment} date={date} withStaff={withStaff} />
          ))}
      </Day>
    ))}
  </Row>
);

const Day = styled.View`
  flex: 1;
  gap: 8px;
`;

const Heading = styled.View`
  padding: 6px 2px;
  border-bottom-width: 2px;
  border-bottom-color: ${({ $isToday }) => ($isToday ? colors.accent : colors.line)};
`;

export default WeekColumns;
