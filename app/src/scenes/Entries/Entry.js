import { mdiAlertOctagonOutline, mdiCommentPlusOutline, mdiFolderOpenOutline, mdiLinkVariant } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { caseEntity } from '../../../../common/entities/cases.js';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { cases } from '../../queries/cases';
import { entries, finalEntries } from '../../queries/entries';
import { useMe } from '../../services/signInState';
import { dateOf, formatDayHeading, formatInstant } from '../../utils/time';
import { canWriteEntries, fileNameOf, fileOf, fileRouteOf } from './describeEntry';
import EntryCard from './EntryCard';
import EntryMarks from './EntryMarks';
import InErrorDialog from './InErrorDialog';

const EntryDetail = ({ entry }) => {
  const navigation = useNavigation();
  const me = useMe();
  const [isMarkingError, setIsMarkingError] = useState(false);
  const isClosed = cases.useOne(can(me.rights, caseEntity) && entry.caseId).data?.status === 'closed';
  const views = entries.usePages({ ...finalEntries, ...fileOf(entry), followsId: entry.id }).data ?? [];
  const stands = entry.state === 'final' && !entry.enteredInError && !entry.amendsId;
  const mayWrite = stands && canWriteEntries(me.rights);
  const linkedId = entry.followsId ?? entry.amendsId;

  return (
    <>
      <Section title={entry.occurredAt === undefined ? 'Entry' : formatDayHeading(dateOf(entry.occurredAt))}>
        <EntryCard entry={entry} inFile underDay whole />
        {views.map((view) => (
          <EntryCard key={view.id} entry={view} inFile />
        ))}
      </Section>
      {stands ? <EntryMarks entry={entry} readOnly={isClosed} /> : null}
      <Card rows>
        <ListRow
          icon={mdiFolderOpenOutline}
          title="Open the file"
          value={fileNameOf(entry)}
          onPress={() => navigation.navigate(...fileRouteOf(entry))}
        />
        {linkedId ? (
          <ListRow icon={mdiLinkVariant} title="Open the entry that this adds to" onPress={() => navigation.push('Entry', { entryId: linkedId })} />
        ) : null}
        {mayWrite && entry.writtenTogether && !isClosed ? (
          <ListRow
            icon={mdiCommentPlusOutline}
            title="Add my own view"
            onPress={() => navigation.navigate('EntryEditor', { ...fileOf(entry), followsId: entry.id })}
          />
        ) : null}
        {mayWrite && entry.authorId === me.id ? (
          <ListRow
            icon={mdiAlertOctagonOutline}
            title="Entered in error"
            subtitle="For the wrong client, say"
            onPress={() => setIsMarkingError(true)}
          />
        ) : null}
      </Card>
      {isMarkingError ? <InErrorDialog entry={entry} onClose={() => setIsMarkingError(false)} /> : null}
    </>
  );
};

const Entry = ({ route }) => {
  const query = entries.useOne(route.params.entryId);
  const finalizedAt = query.data?.finalizedAt;
  return (
    <Screen title={query.data ? fileNameOf(query.data) : 'Entry'} subtitle={finalizedAt && `Made final · ${formatInstant(finalizedAt)}`}>
      <Loaded query={query}>{(entry) => <EntryDetail key={entry.id} entry={entry} />}</Loaded>
    </Screen>
  );
};

export default Entry;
