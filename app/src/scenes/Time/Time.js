import { mdiClockOutline, mdiFileSign } from '@mdi/js';
import { proofEntity } from '../../../../common/entities/calendar.js';
import { can } from '../../../../common/rights.js';
import { countOf } from '../../../../common/text.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { submitTime, timeRecords } from '../../queries/timeRecords';
import { useRights } from '../../services/signInState';
import { datesOfWeek, startsOn, weekAround } from '../../utils/spans';
import { today } from '../../utils/time';
import DaySections from '../Calendar/DaySections';
import WeekChooser from '../Calendar/WeekChooser';
import { describeTotal } from './describeTime';
import TimeRecordRow from './TimeRecordRow';
import UnrecordedAppointments from './UnrecordedAppointments';
import WeekTotals from './WeekTotals';

const renderDay = (records) => (
  <Card rows>
    {records.map((record) => (
      <TimeRecordRow key={record.id} record={record} />
    ))}
  </Card>
);

const totalOfDay = (records) => <Text variant="small" style={{ paddingRight: 16 }} children={describeTotal(records)} />;

const Time = ({ navigation, route }) => {
  const rights = useRights();
  const date = route.params?.date ?? today();
  const query = timeRecords.useAll(weekAround(date));
  const open = can(rights, 'timeRecord.state', 'write') ? query.data?.filter(({ state }) => state === 'open') : undefined;
  const mayAdd = can(rights, 'timeRecord.start', 'write');
  const empty = (
    <Empty
      icon={mdiClockOutline}
      message="No time recorded in this week."
      hint={mayAdd ? 'Add it here, or from an appointment that has ended.' : undefined}
    />
  );

  return (
    <Screen
      title="Time"
      actions={
        can(rights, proofEntity) ? <Button kind="header" icon={mdiFileSign} label="Proofs" onPress={() => navigation.navigate('Proofs')} /> : null
      }
      add={mayAdd && { label: 'Add time', onPress: () => navigation.navigate('TimeRecordForm', { date }) }}
    >
      <WeekChooser date={date} onChange={(chosen) => navigation.setParams({ date: chosen })} />
      {query.data?.length ? (
        <WeekTotals records={query.data}>
          {open?.length ? (
            <Button saves label={`Submit ${countOf(open.length, 'open record')}`} onPress={() => submitTime(open)} style={{ marginTop: 8 }} />
          ) : null}
        </WeekTotals>
      ) : null}
      <UnrecordedAppointments period={weekAround(date)} />
      <Loaded query={query}>
        {(records) => (
          <DaySections dates={datesOfWeek(date)} spans={records} belongsTo={startsOn} renderDay={renderDay} summaryOf={totalOfDay} empty={empty} />
        )}
      </Loaded>
    </Screen>
  );
};

export default Time;
