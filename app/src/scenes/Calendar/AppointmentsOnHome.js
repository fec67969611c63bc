import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { appointments } from '../../queries/appointments';
import { useMe, useRights } from '../../services/signInState';
import { periodFrom } from '../../utils/spans';
import { dateOf } from '../../utils/time';
import { useNow } from '../../utils/useNow';
import AppointmentRow from './AppointmentRow';

const AppointmentsOnHome = () => {
  const me = useMe();
  const enabled = can(useRights(), 'appointment.start');
  const date = dateOf(useNow());
  const query = appointments.useAll({ userId: me.id, ...periodFrom(date, 1) }, { enabled });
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
