import { mdiDotsHorizontal } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { describeLateness } from '../../../../common/entryRules.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useRights } from '../../services/signInState';
import { dateOf, formatInstant, formatTime } from '../../utils/time';
import { canWriteEntries, fileNameOf, joinParts, typeLabelOf } from './describeEntry';
import EnteredInError from './EnteredInError';
import EntryContent from './EntryContent';

const tagsOf = (entry) =>
  entry.enteredInError
    ? [{ label: 'Entered in error', tone: 'grey' }]
    : [
        entry.state === 'draft' && { label: 'Draft', tone: 'grey' },
        entry.type && { label: entry.amendsId ? 'Amendment' : typeLabelOf(entry) },
        entry.writtenTogether && { label: 'Written together', tone: 'client' },
        entry.followsId && { label: "Worker's own view", tone: 'grey' },
        entry.significant && { label: 'Significant', tone: 'red' },
        entry.notForClient && { label: "Not for the client's copy", tone: 'grey' },
      ].filter(Boolean);

const bylineOf = ({ authorName, clientParticipated, writtenTogether, participants = [], goals = [] }) =>
  joinParts(
    authorName,
    clientParticipated && !writtenTogether && 'Client took part',
    participants.length && `With ${participants.join(', ')}`,
    goals.length && `${goals.length > 1 ? 'Goals' : 'Goal'}: ${goals.map(({ title }) => title).join(', ')}`
  );

/**
 * An entry. By itself it names its file and its day.
 *   inFile, underDay  leave out what the screen already says
 *   search            shows the matches in place of the whole content
 *   whole             unfolded, as on the entry's own screen
 *   quoted            without buttons
 */
const EntryCard = ({ entry, inFile, underDay, isNew, search, whole, quoted }) => {
  const navigation = useNavigation();
  const mayWrite = canWriteEntries(useRights()) && !quoted;
  const { id: entryId, occurredAt } = entry;
  const time = occurredAt !== undefined && (underDay ? formatTime(occurredAt) : formatInstant(occurredAt));
  const [writeLabel, writeParams] = entry.state === 'draft' ? ['Edit', { entryId }] : ['Amend', { amendsId: entry.amendsId ?? entryId }];

  return (
    <Card role="article" outlined={entry.enteredInError}>
      <Row spread top>
        <Row wrap grow gap={6}>
          {inFile ? null : <Text bold>{fileNameOf(entry)}</Text>}
          {isNew ? <Tag label="New" tone="red" /> : null}
          {tagsOf(entry).map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
        <Text variant="small" style={{ maxWidth: '55%', textAlign: 'right', paddingTop: 2 }}>
          {joinParts(time, describeLateness(entry, dateOf))}
        </Text>
      </Row>
      {entry.enteredInError ? (
        <EnteredInError entry={entry} />
      ) : (
        <>
          <EntryContent entry={entry} search={search} whole={whole} />
          <Row gap={0}>
            <Text variant="small" style={{ flex: 1 }}>
              {bylineOf(entry)}
            </Text>
            <Row gap={0} style={{ marginVertical: -12, marginRight: -8 }}>
              {whole || quoted ? null : (
                <Button
                  iconOnly
                  kind="text"
                  icon={mdiDotsHorizontal}
                  label="Open the entry"
                  onPress={() => navigation.push('Entry', { entryId: entry.amendsId ?? entryId })}
                />
              )}
              {mayWrite ? <Button small kind="text" label={writeLabel} onPress={() => navigation.navigate('EntryEditor', writeParams)} /> : null}
            </Row>
          </Row>
        </>
      )}
    </Card>
  );
};

export default memo(EntryCard);
