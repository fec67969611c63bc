import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import Text from '../../components/Text';
import AppointmentRow from './AppointmentRow';
import { useTodaysAppointments } from './useTodaysAppointments';

const AppointmentsOnHome = () => {
  const { enabled, date, query } = useTodaysAppointments();
  if (!enabled) return null;

  return (
    <Section title="Today">
      <Loaded query={query}>
        {(all) =>
          all.length ? (
            all.map((appointment) => <AppointmentRow key={appointment.id} appointment={appointment} date={date} />)
          ) : (
            <Card children={<Text color="muted">No appointments today.</Text>} />
          )
        }
      </Loaded>
    </Section>
  );
};

export default AppointmentsOnHome;
