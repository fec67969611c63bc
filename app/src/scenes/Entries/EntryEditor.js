import { useState } from 'react';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useRights } from '../../services/signInState';
import { canWriteEntries } from './describeEntry';
import DraftEditor from './Editor/DraftEditor';
import { useOpening } from './Editor/useOpening';
import EntryCard from './EntryCard';

/** Opens the draft `entryId`, or a new entry for `caseId`, `groupId`, `amendsId` or `followsId`, preset from a `contactId` or an `appointmentId`. */
const EntryEditor = ({ route }) => {
  const rights = useRights();
  // Once open, the editor stays open: neither a lost right nor its own new address may take typed text off the screen.
  const [params] = useState(route.params ?? {});
  const [opening, setOpening] = useState();
  const query = useOpening(params, !opening);
  const isFinal = query.data?.start.state === 'final';
  if (!opening && query.data && !isFinal && canWriteEntries(rights)) setOpening(query.data);

  if (opening) return <DraftEditor {...opening} />;
  return (
    <Screen closes title={params.entryId ? 'Entry' : 'New entry'}>
      <Loaded query={query}>
        {({ start }) => (isFinal ? <EntryCard entry={start} whole /> : <Empty message="Your role does not let you write entries." />)}
      </Loaded>
    </Screen>
  );
};

export default EntryEditor;
