import { mdiFileDocumentEditOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { DAY } from '../../../../common/dates.js';
import { countOf, shortened } from '../../../../common/text.js';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { fileNameOf } from './describeEntry';

const PREVIEW_LENGTH = 70;

/** One of my drafts. It stands out once it is a day old. */
const DraftRow = ({ draft, inFile }) => {
  const navigation = useNavigation();
  const days = Math.floor((Date.now() - draft.createdAt) / DAY);
  const kind = draft.amendsId ? 'Draft amendment' : draft.writtenTogether ? 'Draft written together' : 'Draft';
  return (
    <ListRow
      icon={mdiFileDocumentEditOutline}
      title={inFile ? `Your ${kind.toLowerCase()}` : `${kind} for ${fileNameOf(draft)}`}
      subtitle={
        <>
          {days >= 1 ? <Text variant="small" bold color="danger" children={`Unfinished for ${countOf(days, 'day')}${inFile ? ' · ' : ''}`} /> : null}
          {inFile || days < 1 ? shortened(draft.text || draft.clientWords || '', PREVIEW_LENGTH) : null}
        </>
      }
      value={inFile ? 'Edit' : 'Continue'}
      onPress={() => navigation.navigate('EntryEditor', { entryId: draft.id })}
    />
  );
};

export default DraftRow;
