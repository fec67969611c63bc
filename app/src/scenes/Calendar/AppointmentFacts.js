import { mdiAccountGroupOutline, mdiAccountMultipleOutline, mdiCarOutline, mdiClockOutline, mdiTagOutline } from '@mdi/js';
import { formatMinutes, minutesOf } from '../../../../common/workingTime.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { formatSpan } from '../../utils/spans';
import { describeWork } from '../Time/describeTime';
import AppointmentTag from './AppointmentTag';

const AppointmentFacts = ({ appointment }) => {
  const { groupName, participants, resourceName } = appointment;
  const minutes = minutesOf(appointment);
  const facts = [
    { icon: mdiTagOutline, subtitle: 'Category', title: describeWork(appointment) },
    { icon: mdiAccountMultipleOutline, subtitle: 'Participants', title: participants?.map(({ name }) => name).join(', ') },
    { icon: mdiAccountGroupOutline, subtitle: 'Group', title: groupName },
    { icon: mdiCarOutline, subtitle: 'Resource', title: resourceName },
  ];

  return (
    <Card rows>
      <ListRow
        bold
        icon={mdiClockOutline}
        title={formatSpan(appointment)}
        subtitle={Number.isNaN(minutes) ? null : formatMinutes(minutes)}
        right={<AppointmentTag appointment={appointment} />}
      />
      {facts.map((fact) => (fact.title ? <ListRow key={fact.subtitle} {...fact} /> : null))}
    </Card>
  );
};

export default AppointmentFacts;
