import FormScreen from '../../components/forms/FormScreen';
import { appointments } from '../../queries/appointments';
import { useMe } from '../../services/signInState';
import { usualHourOn } from '../../utils/spans';
import AppointmentFields from './AppointmentFields';

const AppointmentForm = ({ navigation, route }) => {
  const { appointmentId, caseId, groupId, date } = route.params ?? {};
  const me = useMe();
  return (
    <FormScreen
      title={appointmentId ? 'Edit appointment' : 'New appointment'}
      records={appointments}
      id={appointmentId}
      defaults={{ ...usualHourOn(date), caseIds: caseId ? [caseId] : [], groupId, participantUserIds: [me.id] }}
      // It may lie outside the week or the calendar that is behind this form, so it is shown itself.
      onSaved={appointmentId ? undefined : ({ id }) => navigation.replace('Appointment', { appointmentId: id })}
    >
      <AppointmentFields />
    </FormScreen>
  );
};

export default AppointmentForm;
