import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { appointments } from '../../queries/appointments';
import { useMe } from '../../services/signInState';
import { formatSpan } from '../../utils/spans';
import { useNow } from '../../utils/useNow';
import RecordTimeButton, { awaitsMyTime } from '../Calendar/RecordTimeButton';

/** My appointments in a period that have ended, and whose time I have not recorded. */
const UnrecordedAppointments = ({ period }) => {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const query = appointments.useAll({ userId: me.id, ...period }, { enabled: can(me.rights, 'appointment.start') });
  const waiting = query.data?.filter((appointment) => awaitsMyTime(appointment, me, now));
  if (!waiting?.length) return null;

  return (
    <Section title="Appointments to record">
      <Card rows outlined>
        {waiting.map((appointment) => (
          <ListRow
            key={appointment.id}
            title={appointment.title ?? 'Appointment'}
            subtitle={formatSpan(appointment)}
            action={<RecordTimeButton small kind="text" icon={null} appointment={appointment} />}
            onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
          />
        ))}
      </Card>
    </Section>
  );
};

export default UnrecordedAppointments;
