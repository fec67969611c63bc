import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState } from 'react';
import Column from '../../components/Column';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import { appointments } from '../../queries/appointments';
import { loadable } from '../../utils/loadable';
import { datesOfWeek, touches, weekAround } from '../../utils/spans';
import { READABLE_WIDTH } from '../../utils/theme';
import AppointmentRow from './AppointmentRow';
import DaySections from './DaySections';
import WeekChooser from './WeekChooser';
import WeekColumns from './WeekColumns';

const WeekStrip = loadable('WeekStrip', () => import('./WeekStrip'));

const views = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

/** The day or the week of `date`, for a `filter` of `{ userId }`, `{ caseId }` or `{ groupId }`. `inColumns` lays a week out across the width. */
const Agenda = ({ filter, date, onDateChange, inColumns, canPlan }) => {
  const [view, setView] = useState('week');
  const query = appointments.useAll({ ...filter, ...weekAround(date) });
  const isDay = view === 'day';
  const withStaff = !filter.userId;
  const isBusy = (day) => query.data?.some((appointment) => appointment.state !== 'cancelled' && touches(appointment, day));
  const empty = (
    <Empty
      icon={mdiCalendarBlankOutline}
      message={isDay ? 'No appointments on this day.' : 'No appointments in this week.'}
      hint={canPlan ? 'Add one, or go to another date.' : 'Go to another date to see more.'}
    />
  );

  const renderDay = (ofDay, day) =>
    ofDay.map((appointment) => <AppointmentRow key={appointment.id} appointment={appointment} date={day} withStaff={withStaff} />);
  const renderAll = (all) =>
    inColumns && !isDay ? (
      <>
        <WeekColumns dates={datesOfWeek(date)} appointments={all} withStaff={withStaff} />
        {all.length ? null : empty}
      </>
    ) : (
      <DaySections dates={isDay ? [date] : datesOfWeek(date)} spans={all} renderDay={renderDay} empty={empty} />
    );

  return (
    <Column gap={12}>
      <Row spread gap={0}>
        <WeekChooser date={date} onChange={onDateChange} />
        <Row children={<PillTabs onSheet label="View" options={views} value={view} onChange={setView} />} />
      </Row>
      <Column gap={16} style={isDay && { maxWidth: READABLE_WIDTH }}>
        {isDay ? <WeekStrip date={date} onChange={onDateChange} isBusy={isBusy} /> : null}
        <Loaded query={query}>{renderAll}</Loaded>
      </Column>
    </Column>
  );
};

export default Agenda;
