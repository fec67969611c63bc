import { mdiPencilPlusOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { entryEntity } from '../../../../common/entities/entries.js';
import { can } from '../../../../common/rights.js';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { nameOfCase } from '../../queries/cases';
import { entries, finalEntries } from '../../queries/entries';
import { useMe } from '../../services/signInState';
import { formatShortDate } from '../../utils/time';
import { isClosed, mayWriteIn } from './caseRights';
import { activityOf, inLine } from './describeCase';
import { useMatchOf } from './useMatchOf';

const MOST_COUNTED = 99;

const CaseRow = ({ theCase, search }) => {
  const navigation = useNavigation();
  const me = useMe();
  const match = useMatchOf(theCase, search);
  const { id: caseId, newEntryCount, members } = theCase;
  const name = nameOfCase(theCase);
  const until = members?.find(({ id }) => id === me.id)?.until;
  const news = newEntryCount ? <Tag tone="red" label={`${newEntryCount > MOST_COUNTED ? `${MOST_COUNTED}+` : newEntryCount} new`} /> : null;

  const open = async () => {
    if (can(me.rights, entryEntity)) await entries.askAhead({ caseId, ...finalEntries });
    navigation.navigate('Case', { caseId });
  };

  return (
    <Card rows>
      <ListRow
        bold
        left={<Avatar name={name} />}
        title={name}
        subtitle={match ?? inLine(activityOf(theCase), until && `Yours until ${formatShortDate(until)}`)}
        right={isClosed(theCase) ? <Tag tone="grey" label="Closed" /> : news}
        onPress={open}
        action={
          mayWriteIn(me.rights, theCase) ? (
            <Button
              iconOnly
              kind="text"
              icon={mdiPencilPlusOutline}
              label={`New entry for ${name}`}
              onPress={() => navigation.navigate('EntryEditor', { caseId })}
            />
          ) : null
        }
      />
    </Card>
  );
};

export default CaseRow;
