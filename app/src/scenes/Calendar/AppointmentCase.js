import { mdiPencilPlusOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../common/rights.js';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { cases } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import WriteTogetherButton from '../Together/WriteTogetherButton';

const sharing = { flexGrow: 1 };

/** One of an appointment's cases, with the ways to document it. `when` holds the entry's `occurredAt`, if it is known. */
const AppointmentCase = ({ appointmentId, summary: { id, clientName = 'Client' }, when }) => {
  const navigation = useNavigation();
  const theCase = cases.useOne(id).data;
  const mayWrite = can(useRights(), 'entry.text', 'write') && theCase && theCase.status !== 'closed';

  return (
    <Card rows>
      <ListRow
        bold
        left={<Avatar name={clientName} />}
        title={clientName}
        value="Open case"
        onPress={() => navigation.navigate('Case', { caseId: id })}
      />
      {mayWrite ? (
        <Row wrap style={{ paddingHorizontal: 12, paddingBottom: 12 }}>
          <Button
            style={sharing}
            kind="outlined"
            icon={mdiPencilPlusOutline}
            label="Write entry"
            onPress={() => navigation.navigate('EntryEditor', { caseId: id, appointmentId, ...when })}
          />
          <WriteTogetherButton style={sharing} kind="outlined" theCase={theCase} {...when} />
        </Row>
      ) : null}
    </Card>
  );
};

export default AppointmentCase;
