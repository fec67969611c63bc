import { mdiAccountLockOutline, mdiAlertOutline, mdiEyeOffOutline, mdiTextBoxOutline } from '@mdi/js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { describeEntry } from './describeEntry';

const LeftOutList = ({ leftOut: { summary, warnings, contacts, entries } }) => (
  <Section title="Left out of this copy">
    <Card rows role="group" aria-label="Left out of this copy">
      {summary ? <ListRow icon={mdiTextBoxOutline} title="The team's summary" /> : null}
      {warnings.length ? <ListRow icon={mdiAlertOutline} title="Warnings" subtitle={warnings.join('\n')} /> : null}
      <ListRow
        icon={mdiAccountLockOutline}
        title="Confidential contacts, and notes on any contact"
        subtitle={contacts.map(({ name, role }) => [name, role].filter(Boolean).join(' · ')).join('\n')}
      />
      {entries.map((entry) => (
        <ListRow key={entry.id} icon={mdiEyeOffOutline} title={describeEntry(entry)} subtitle={entry.text} />
      ))}
    </Card>
    <Text variant="small">Entries marked “Not for the client's copy” are left out with their attachments, ratings and agreements.</Text>
  </Section>
);

export default LeftOutList;
