import { View } from 'react-native';
import * as schemas from '../../../../common/schemas.js';
import CalendarInput from '../../components/inputs/CalendarInput';
import { optionsOf } from '../../components/inputs/choosing';
import Labelled from '../../components/inputs/Labelled';
import Picker from '../../components/inputs/Picker';
import Row from '../../components/Row';
import { users } from '../../queries/users';
import RegisterPicker from '../Register/RegisterPicker';

const caseActions = {
  opened: 'Opened a case',
  created: 'Created',
  changed: 'Changed',
  deleted: 'Deleted',
  exported: 'Exported',
  'exported for the client': "Exported a client's copy",
  downloaded: 'Downloaded a file',
  assigned: 'Assigned',
  unassigned: 'Ended an assignment',
  closed: 'Closed a case',
  reopened: 'Reopened a case',
};

/** The filters as the server takes them. A date that is still being typed is left out. */
export const paramsOf = ({ to, ...others }) => ({ ...others, to: schemas.date.safeParse(to).data });

const LogFilters = ({ filters, onChange, spansCases, choosesCase }) => {
  const people = optionsOf(users.useAll().data ?? []);
  const actions = optionsOf(
    spansCases ? { 'signed in': 'Signed in', ...caseActions, 'read the hours report': 'Read the hours report' } : caseActions
  );
  const filter = (key, label, Control, props) => (
    <View style={{ flexGrow: 1, flexBasis: 140 }}>
      <Labelled label={label}>
        <Control clearable label={label} value={filters[key]} onChange={(value) => onChange({ ...filters, [key]: value ?? undefined })} {...props} />
      </Labelled>
    </View>
  );

  return (
    <Row wrap top>
      {filter('userId', 'Who', Picker, { placeholder: 'Anyone', options: people })}
      {filter('action', 'What', Picker, { placeholder: 'Anything', options: actions })}
      {choosesCase ? filter('caseId', 'Case', RegisterPicker, { placeholder: 'Any case' }) : null}
      {filter('to', 'Up to', CalendarInput)}
    </Row>
  );
};

export default LogFilters;
