import { mdiAccountRemoveOutline } from '@mdi/js';
import { useState } from 'react';
import { formatDate } from '../../../../common/dates.js';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import { countDrafts, unassign } from '../../queries/cases';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import AssignmentDialog from './AssignmentDialog';
import { mayAssign } from './caseRights';
import { draftsLeftBehind } from './draftsNote';

const takeOff = async (caseId, { id: userId, name }) => {
  const message = `Their access ends at once. ${draftsLeftBehind(await countDrafts({ caseId, userId }))}`;
  if (await confirm({ title: `Take ${name} off this case?`, message, action: 'Take off', danger: true })) await unassign(caseId, userId);
};

const CaseStaff = ({ theCase }) => {
  const mayEdit = mayAssign(useRights());
  const [editing, setEditing] = useState(null);
  if (!theCase.members) return null;

  return (
    <Section title="Staff" action={mayEdit ? <Button small kind="text" label="Assign a colleague" onPress={() => setEditing({})} /> : null}>
      <Card rows>
        {theCase.members.map((member) => (
          <ListRow
            key={member.id}
            bold
            left={<Avatar name={member.name} />}
            title={member.name}
            subtitle={member.until ? `Until ${formatDate(member.until)}` : 'No end date'}
            right={member.active ? null : <Tag tone="grey" label="Deactivated" />}
            onPress={mayEdit && member.active ? () => setEditing({ member }) : undefined}
            action={
              mayEdit ? (
                <Button
                  saves
                  iconOnly
                  kind="dangerText"
                  icon={mdiAccountRemoveOutline}
                  label={`Take ${member.name} off the case`}
                  onPress={() => takeOff(theCase.id, member)}
                />
              ) : null
            }
          />
        ))}
        {theCase.members.length ? null : <ListRow title="Nobody is assigned." subtitle="Until someone is, nobody can read or write in this file." />}
      </Card>
      {editing ? <AssignmentDialog theCase={theCase} member={editing.member} onClose={() => setEditing(null)} /> : null}
    </Section>
  );
};

export default CaseStaff;
