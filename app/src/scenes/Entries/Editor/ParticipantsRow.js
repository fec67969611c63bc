import { mdiAccountMultipleOutline } from '@mdi/js';
import { useState } from 'react';
import { caseEntity } from '../../../../../common/entities/cases.js';
import { limits } from '../../../../../common/limits.js';
import { can } from '../../../../../common/rights.js';
import { isBlank, matchesWords } from '../../../../../common/text.js';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Dialog from '../../../components/Dialog';
import Checkbox from '../../../components/inputs/Checkbox';
import { toggled } from '../../../components/inputs/choosing';
import Labelled from '../../../components/inputs/Labelled';
import TextInput from '../../../components/inputs/TextInput';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { cases } from '../../../queries/cases';
import { contacts } from '../../../queries/contacts';
import { groups } from '../../../queries/groups';
import { users } from '../../../queries/users';
import { useRights } from '../../../services/signInState';

/** The file's contacts and staff, as a map from each name to what they are. */
const useKnownPeople = ({ caseId, groupId }) => {
  const rights = useRights();
  const caseContacts = contacts.useAll({ caseId }, { enabled: Boolean(caseId) && can(rights, 'contact.name') }).data ?? [];
  const caseStaff = cases.useOne(can(rights, caseEntity) && caseId).data?.members ?? [];
  const groupStaffIds = groups.useOne(groupId).data?.memberUserIds ?? [];
  const groupStaff = users.useAll(undefined, { enabled: Boolean(groupId) }).data?.filter(({ id }) => groupStaffIds.includes(id)) ?? [];
  return new Map([
    ...caseContacts.map(({ name, role }) => [name, role ?? 'Contact']),
    ...[...caseStaff, ...groupStaff].filter(({ active }) => active).map(({ name }) => [name, 'Staff']),
  ]);
};

const ParticipantsDialog = ({ file, value, onChange, onClose }) => {
  const known = useKnownPeople(file);
  const [typed, setTyped] = useState('');
  const offered = [...new Set([...known.keys(), ...value])].filter((name) => matchesWords(name, typed));
  const toggle = (name) => {
    onChange(toggled(value, name));
    setTyped('');
  };
  const addTyped = () => !isBlank(typed) && !value.includes(typed.trim()) && toggle(typed.trim());
  const close = () => {
    addTyped();
    onClose();
  };

  return (
    <Dialog title="Participants" onClose={close} actions={<Button label="Done" onPress={close} />}>
      <Labelled label="Find or add a name">
        <Row>
          <TextInput
            label="Find or add a name"
            value={typed}
            onChange={setTyped}
            onSubmitEditing={addTyped}
            maxLength={limits.name}
            autoCapitalize="words"
            style={{ flex: 1, minWidth: 0 }}
          />
          <Button kind="outlined" label="Add" disabled={isBlank(typed)} onPress={addTyped} />
        </Row>
      </Labelled>
      <Column gap={0}>
        {offered.map((name) => (
          <Checkbox key={name} label={name} detail={known.get(name)} value={value.includes(name)} onChange={() => toggle(name)} />
        ))}
      </Column>
    </Dialog>
  );
};

const ParticipantsRow = ({ disabled, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={mdiAccountMultipleOutline}
        title="Participants"
        value={props.value.join(', ') || (disabled ? 'None' : 'Add')}
        onPress={disabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen ? <ParticipantsDialog {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
};

export default ParticipantsRow;
