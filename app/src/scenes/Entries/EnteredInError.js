import { useState } from 'react';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatInstant } from '../../utils/time';
import { joinParts } from './describeEntry';
import EntryContent from './EntryContent';

/** Shows the reason, which is the last amendment, and keeps the original folded. */
const EnteredInError = ({ entry }) => {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const reason = entry.amendments.at(-1) ?? entry;
  return (
    <>
      {reason.text ? <Text selectable color="muted" children={`Reason: ${reason.text}`} /> : null}
      <Row spread style={{ marginVertical: -10, marginRight: -8 }}>
        <Text variant="small">{joinParts(reason.authorName, reason.finalizedAt && formatInstant(reason.finalizedAt))}</Text>
        <Button
          small
          kind="text"
          label={isUnfolded ? 'Hide the original' : 'Show the original'}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      </Row>
      {isUnfolded ? <EntryContent entry={entry} amendments={entry.amendments.slice(0, -1)} /> : null}
    </>
  );
};

export default EnteredInError;
