import { can } from '../../../../common/rights.js';
import Section from '../../components/Section';
import { appointments } from '../../queries/appointments';
import { useRights } from '../../services/signInState';
import { dateOf, instantOf } from '../../utils/time';
import { useNow } from '../../utils/useNow';
import AppointmentRow from './AppointmentRow';

const SHOWN = 3;

const NextAppointments = ({ theCase }) => {
  const rights = useRights();
  const now = useNow();
  const enabled = can(rights, 'appointment.start') && can(rights, 'appointment.caseIds');
  const query = appointments.usePages({ caseId: theCase.id, from: instantOf(dateOf(now)) }, { enabled });
  const next = query.data?.filter(({ state, start, end = start }) => state !== 'cancelled' && end > now).slice(0, SHOWN);
  if (!enabled || !next?.length) return null;

  return (
    <Section title={next.length > 1 ? 'Next appointments' : 'Next appointment'}>
      {next.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={{ ...appointment, cases: undefined }} withStaff />
      ))}
    </Section>
  );
};

export default NextAppointments;
