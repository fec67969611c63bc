import { mdiAccountGroupOutline, mdiFolderAccountOutline } from '@mdi/js';
import { useWindowDimensions, View } from 'react-native';
import { appointmentEntity } from '../../../../common/entities/calendar.js';
import { can, canRead } from '../../../../common/rights.js';
import Empty from '../../components/Empty';
import Picker from '../../components/inputs/Picker';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useMe, useRights } from '../../services/signInState';
import { READABLE_WIDTH, useIsWide } from '../../utils/theme';
import { today } from '../../utils/time';
import Agenda from './Agenda';
import { useClientOptions, useMyGroupOptions } from './options';

const COLUMNS_FROM = 1200;
const COLUMNS_WIDTH = 1600;

const calendars = {
  userId: { label: 'Me' },
  caseId: { label: 'Client', right: 'caseIds', icon: mdiFolderAccountOutline, none: 'No cases assigned yet.' },
  groupId: { label: 'Group', right: 'groupId', icon: mdiAccountGroupOutline, none: 'You are not in any group yet.' },
};

const Calendar = ({ navigation, route }) => {
  const me = useMe();
  const rights = useRights();
  const isWide = useIsWide();
  const inColumns = useWindowDimensions().width >= COLUMNS_FROM;
  const { date = today(), by, chosenId } = route.params ?? {};
  const whose = Object.keys(calendars).find((key) => key === by) ?? 'userId';
  const setter = (key) => (value) => navigation.setParams({ [key]: value });

  const options = { userId: [{ value: me.id }], caseId: useClientOptions(), groupId: useMyGroupOptions() }[whose];
  const chosen = options.find(({ value }) => value === chosenId) ?? options[0];
  const filter = { [whose]: chosen?.value };
  const { label, icon, none } = calendars[whose];
  const canPlan = can(rights, 'appointment.start', 'write');
  const tabs = Object.entries(calendars)
    .filter(([, { right }]) => !right || canRead(rights, appointmentEntity, right))
    .map(([value, calendar]) => ({ value, label: calendar.label }));

  const header = (
    <Row wrap gap={10}>
      <View style={{ flexBasis: isWide ? 'auto' : 280, flexGrow: isWide ? 0 : 1 }}>
        <PillTabs fill label="Whose calendar" options={tabs} value={whose} onChange={setter('by')} />
      </View>
      {whose !== 'userId' && chosen ? (
        <View style={{ flexBasis: 280, flexGrow: isWide ? 0 : 1 }}>
          <Picker label={label} options={options} value={chosen.value} onChange={setter('chosenId')} />
        </View>
      ) : null}
    </Row>
  );
  const plan = () => navigation.navigate('AppointmentForm', { date, ...(whose !== 'userId' && chosen && filter) });

  return (
    <Screen
      title="Calendar"
      header={header}
      add={canPlan && { label: 'New appointment', onPress: plan }}
      maxWidth={inColumns ? COLUMNS_WIDTH : READABLE_WIDTH}
    >
      {chosen ? (
        <Agenda filter={filter} date={date} onDateChange={setter('date')} inColumns={inColumns} canPlan={canPlan} />
      ) : (
        <Empty icon={icon} message={none} hint="An administrator can add you." />
      )}
    </Screen>
  );
};

export default Calendar;
