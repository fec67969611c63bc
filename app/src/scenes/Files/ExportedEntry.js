import Card from '../../components/Card';
import Checkbox from '../../components/inputs/Checkbox';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import ProcedureAnswers from '../Procedures/ProcedureAnswers';
import ClientVoice from '../Together/ClientVoice';
import AttachmentList from './AttachmentList';
import { describeEntry } from './describeEntry';

/** An entry with all that it would bring into the client's copy, for the worker to judge. */
const ExportedEntry = ({ entry, isIncluded, onChange }) => {
  const amendments = entry.amendments?.filter(({ notForClient }) => !notForClient) ?? [];
  return (
    <Card outlined={!isIncluded} style={{ paddingTop: 6, paddingBottom: isIncluded ? 14 : 6 }}>
      <Checkbox
        label={describeEntry(entry)}
        detail={entry.authorName}
        value={isIncluded}
        onChange={onChange}
        right={isIncluded ? null : <Tag tone="grey" label="Left out" />}
      />
      {isIncluded ? (
        <>
          {entry.text ? <Text>{entry.text}</Text> : null}
          <ProcedureAnswers entry={entry} />
          <ClientVoice entry={entry} />
          {entry.participants?.length ? <Text variant="small">{`Present: ${entry.participants.join(', ')}`}</Text> : null}
          {amendments.map(({ id, text = '' }) => (
            <Text key={id}>{`Amendment: ${text}`}</Text>
          ))}
          <AttachmentList attachments={[entry, ...amendments].flatMap(({ attachments = [] }) => attachments)} />
        </>
      ) : null}
    </Card>
  );
};

export default ExportedEntry;
