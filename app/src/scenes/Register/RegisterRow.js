import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { nameOfCase } from '../../queries/cases';
import { isClosed } from '../Cases/caseRights';
import { groupsOf, inLine, staffOf } from '../Cases/describeCase';
import { useMatchOf } from '../Cases/useMatchOf';

const RegisterRow = ({ theCase, search }) => {
  const navigation = useNavigation();
  const match = useMatchOf(theCase, search);
  const staff = staffOf(theCase);
  const unassigned = staff === '' ? <Tag tone="red" label="Unassigned" /> : null;
  return (
    <Card rows>
      <ListRow
        bold
        left={<Avatar name={nameOfCase(theCase)} />}
        title={nameOfCase(theCase)}
        subtitle={match ?? inLine(groupsOf(theCase), staff)}
        right={isClosed(theCase) ? <Tag tone="grey" label="Closed" /> : unassigned}
        onPress={() => navigation.navigate('CaseDetails', { caseId: theCase.id })}
      />
    </Card>
  );
};

export default RegisterRow;
