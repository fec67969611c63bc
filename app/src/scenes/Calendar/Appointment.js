import { mdiCheck, mdiClockCheckOutline, mdiPencilOutline, mdiPencilPlusOutline } from '@mdi/js';
import { useState } from 'react';
import { appointmentEntity } from '../../../../common/entities/calendar.js';
import { can } from '../../../../common/rights.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { appointments } from '../../queries/appointments';
import { useMe } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import { dateOf } from '../../utils/time';
import { useNow } from '../../utils/useNow';
import AppointmentCase from './AppointmentCase';
import AppointmentFacts from './AppointmentFacts';
import CancelDialog from './CancelDialog';
import { useMyGroupOptions } from './options';
import RecordTimeButton, { awaitsMyTime } from './RecordTimeButton';

const cancellationOf = ({ cancelledEarly, cancelReason }) =>
  [cancelledEarly ? 'Early cancellation' : 'Cancelled after the start', cancelReason].filter(Boolean).join(': ');

const Appointment = ({ navigation, route }) => {
  const { appointmentId } = route.params;
  const query = appointments.useOne(appointmentId);
  const me = useMe();
  const now = useNow();
  const isWide = useIsWide();
  const myGroups = useMyGroupOptions();
  const [isCancelling, setIsCancelling] = useState(false);

  const appointment = query.data;
  const { title = 'Appointment', state, start, groupId, cases = [], myTimeRecordIds } = appointment ?? {};
  const isOpen = Boolean(appointment) && state !== 'cancelled' && state !== 'done';
  const mayWrite = (right) => can(me.rights, right, 'write');
  // An entry cannot be dated on a day that is still to come.
  const when = start !== undefined && dateOf(start) <= dateOf(now) ? { occurredAt: start } : {};
  const edit = () => navigation.navigate('AppointmentForm', { appointmentId });

  const renderDetails = () => (
    <>
      {state === 'cancelled' ? <Banner message={cancellationOf(appointment)} /> : null}
      <AppointmentFacts appointment={appointment} />
      {myTimeRecordIds?.length ? <Banner tone="green" icon={mdiClockCheckOutline} message="You have recorded your time." /> : null}
      <Row wrap>
        {state === 'planned' && mayWrite('appointment.state') ? (
          <Button saves icon={mdiCheck} label="Confirm" onPress={() => appointments.act(appointmentId, 'confirm')} />
        ) : null}
        {awaitsMyTime(appointment, me, now) ? <RecordTimeButton appointment={appointment} /> : null}
        {isOpen && mayWrite('appointment.state') && mayWrite('appointment.cancelReason') ? (
          <Button saves kind="dangerText" label="Cancel appointment" onPress={() => setIsCancelling(true)} />
        ) : null}
      </Row>
      {cases.length ? (
        <Section title={cases.length > 1 ? 'Cases' : 'Case'}>
          {cases.map((summary) => (
            <AppointmentCase key={summary.id} appointmentId={appointmentId} summary={summary} when={when} />
          ))}
        </Section>
      ) : null}
      {myGroups.some(({ value }) => value === groupId) && mayWrite('entry.text') ? (
        <Button
          kind="outlined"
          icon={mdiPencilPlusOutline}
          label="Write group entry"
          onPress={() => navigation.navigate('EntryEditor', { groupId, appointmentId, ...when })}
        />
      ) : null}
      {isCancelling ? <CancelDialog appointment={appointment} onClose={() => setIsCancelling(false)} /> : null}
    </>
  );

  return (
    <Screen
      title={title}
      actions={
        isOpen && mayWrite(appointmentEntity) ? <Button kind="header" iconOnly={!isWide} icon={mdiPencilOutline} label="Edit" onPress={edit} /> : null
      }
    >
      <Loaded query={query}>{renderDetails}</Loaded>
    </Screen>
  );
};

export default Appointment;
