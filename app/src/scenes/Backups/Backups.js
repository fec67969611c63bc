import { formatBytes } from '../../../../common/files.js';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { needsAttention, useBackupStatus } from '../../queries/backups';
import { formatInstant } from '../../utils/time';

const warningFor = ({ attempts: [last] }) =>
  `${last?.problem ? `The last backup failed. ${last.problem}` : 'No backup has been made for more than two days.'} Tell whoever runs the server.`;

const scheduleOf = (keep) => {
  if (!keep) return 'Nightly backups are switched off on this server.';
  return `A backup of all records and files is made every night. ${keep === 1 ? 'The last one is' : `The last ${keep} are`} kept.`;
};

const Backups = () => (
  <Screen title="Backups">
    <Loaded query={useBackupStatus()}>
      {(status) => (
        <>
          {needsAttention(status) ? <Banner message={warningFor(status)} /> : null}
          {status.running ? <Banner tone="green" message="A backup is being made now." /> : null}

          <Section title="Last successful backup">
            <Card>
              <Text variant="heading">{status.lastSuccess ? formatInstant(status.lastSuccess.startedAt) : 'None yet'}</Text>
              <Text>{scheduleOf(status.keep)}</Text>
            </Card>
          </Section>

          {status.attempts.length ? (
            <Section title="Recent attempts">
              <Card rows>
                {status.attempts.map(({ id, startedAt, nightly, bytes, problem }) => (
                  <ListRow
                    key={id}
                    title={formatInstant(startedAt)}
                    subtitle={`${nightly ? 'Nightly' : 'By hand'} · ${problem ?? formatBytes(bytes)}`}
                    right={problem ? <Tag tone="red" label="Failed" /> : <Tag label="Complete" />}
                  />
                ))}
              </Card>
            </Section>
          ) : null}

          <Section title="Folder on the server">
            <Card>
              <Text selectable>{status.folder}</Text>
              <Text variant="small">A backup that is only on the server is lost with it. Have this folder copied to a safe place elsewhere.</Text>
            </Card>
          </Section>
        </>
      )}
    </Loaded>
  </Screen>
);

export default Backups;
