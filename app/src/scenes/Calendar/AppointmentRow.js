import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatSpan, startsOn } from '../../utils/spans';
import { dateOf, formatTime } from '../../utils/time';
import AppointmentTag from './AppointmentTag';

// On a narrower screen the tag would leave the words only a few letters to a line.
const TAG_BESIDE_FROM = 360;

const clientsOf = ({ cases = [] }) => (cases.length > 2 ? `${cases.length} clients` : cases.map(({ clientName }) => clientName).join(', '));

/** The times on one day's page: the bold one, and a small one after it. */
const timesOn = (date, appointment) => {
  const { start, end } = appointment;
  if (!startsOn(appointment, date)) return ['00:00', formatTime(end)];
  return [formatTime(start), end === undefined ? '' : `${formatTime(end)}${dateOf(end - 1) === date ? '' : ' +1'}`];
};

/** With `date` it is a line in that day, and otherwise says its day itself. `stacked` fits a narrow column. */
const AppointmentRow = ({ appointment, date, stacked, withStaff }) => {
  const navigation = useNavigation();
  const { id, title = 'Appointment', groupName, resourceName, participants, state } = appointment;
  const [from, until] = date ? timesOn(date, appointment) : [];
  const staff = withStaff && participants?.map(({ name }) => name).join(', ');
  const details = [clientsOf(appointment), groupName, resourceName, staff].filter(Boolean).join(' · ');
  const { width, fontScale } = useWindowDimensions();
  const isTagBelow = stacked || width < TAG_BESIDE_FROM * fontScale;
  const tag = <AppointmentTag appointment={appointment} />;
  const isCancelled = state === 'cancelled';

  const words = (
    <Column gap={0} grow={!stacked}>
      <Text bold={!date} color={isCancelled ? 'muted' : 'text'} style={isCancelled && { textDecorationLine: 'line-through' }}>
        {title}
      </Text>
      {!date && appointment.start !== undefined ? <Text variant="small" children={formatSpan(appointment)} /> : null}
      {details ? <Text variant="small" numberOfLines={stacked ? 5 : 3} children={details} /> : null}
      {isTagBelow ? <Row style={{ marginTop: 4 }} children={tag} /> : null}
    </Column>
  );

  return (
    <Card
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={stacked && { paddingHorizontal: 10, paddingVertical: 10, gap: 4 }}
    >
      {stacked ? (
        <>
          <Text variant="small" bold color="text" children={[from, until].filter(Boolean).join('–')} />
          {words}
        </>
      ) : (
        <Row gap={12}>
          {date ? (
            <Column gap={0} style={{ minWidth: 44 }}>
              <Text bold>{from}</Text>
              {until ? <Text variant="small" children={until} /> : null}
            </Column>
          ) : null}
          {words}
          {isTagBelow ? null : tag}
        </Row>
      )}
    </Card>
  );
};

export default AppointmentRow;
