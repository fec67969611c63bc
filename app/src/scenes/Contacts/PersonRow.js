import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import colors from '../../utils/colors';
import CallButton from './CallButton';
import { nameOf, summaryOf } from './describePerson';
import { useJustChanged } from './useJustChanged';

const highlight = { backgroundColor: colors.tint };

/** A contact or a client, with a button that calls them. `brief` leaves out the organisation and the number. */
const PersonRow = ({ person, withCase, brief }) => {
  const navigation = useNavigation();
  const justChanged = useJustChanged(person);
  const open = () =>
    person.kind === 'client'
      ? navigation.navigate(person.isMember ? 'Case' : 'ContactsOfCase', { caseId: person.caseId })
      : navigation.navigate('Contact', { contactId: person.id });
  const lines = [summaryOf(person, withCase), !brief && person.organisation, !brief && (person.phone ?? person.secondPhone), justChanged];

  return (
    <Card rows style={justChanged && highlight}>
      <ListRow
        bold
        role="link"
        left={<Avatar name={person.name} />}
        title={nameOf(person)}
        subtitle={lines.filter(Boolean).join('\n')}
        onPress={open}
        action={<CallButton iconOnly kind="text" person={person} />}
      />
    </Card>
  );
};

export default memo(PersonRow);
