import { mdiEyeOutline, mdiHistory, mdiTextBoxCheckOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../../common/dates.js';
import { can } from '../../../../common/rights.js';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { nameOfCase } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import { dateOf } from '../../utils/time';
import CaseGroups from './CaseGroups';
import { mayChange } from './caseRights';
import CaseStaff from './CaseStaff';
import ClientFacts from './ClientFacts';
import ClosingButton from './ClosingButton';
import { inLine } from './describeCase';
import WithCase from './WithCase';

const NOT_SHOWN = 'You are not on this case, so its documentation is not shown.';
const HOW_TO_JOIN = 'To read it or to delete a file, assign yourself. That is logged.';

const since = (what, instant) => instant && `${what} ${formatDate(dateOf(instant))}`;

/** A case's place in the register: the client's details, who is on it, and whether it is open. */
const CaseDetails = () => {
  const navigation = useNavigation();
  const rights = useRights();

  const show = (theCase) => {
    const open = (screen) => () => navigation.navigate(screen, { caseId: theCase.id });
    return (
      <Screen
        overline="Case details"
        title={nameOfCase(theCase)}
        subtitle={inLine(since('Opened', theCase.createdAt), since('closed', theCase.closedAt))}
      >
        {theCase.isMember ? null : <Banner tone="grey" message={can(rights, 'admin.cases', 'write') ? `${NOT_SHOWN} ${HOW_TO_JOIN}` : NOT_SHOWN} />}
        <ClientFacts theCase={theCase} />
        <CaseStaff theCase={theCase} />
        <CaseGroups theCase={theCase} />
        <Card rows>
          {theCase.isMember ? (
            <ListRow
              bold
              role="link"
              icon={mdiTextBoxCheckOutline}
              title="Catch up"
              subtitle="Summary, warnings and what is under way"
              onPress={open('CatchUp')}
            />
          ) : null}
          <ListRow bold role="link" icon={mdiHistory} title="History" subtitle="Earlier versions of these details" onPress={open('CaseHistory')} />
          {theCase.isMember || can(rights, 'admin.log') ? (
            <ListRow
              bold
              role="link"
              icon={mdiEyeOutline}
              title="Log"
              subtitle="Who opened, changed and exported this case"
              onPress={open('CaseLog')}
            />
          ) : null}
        </Card>
        <Row>{mayChange(rights, theCase, 'status') ? <ClosingButton theCase={theCase} /> : null}</Row>
      </Screen>
    );
  };

  return <WithCase title="Case details">{show}</WithCase>;
};

export default CaseDetails;
