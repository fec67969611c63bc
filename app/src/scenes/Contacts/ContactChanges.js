import { memo } from 'react';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { same } from '../../../../common/same.js';
import Button from '../../components/Button';
import { describeValue } from '../../components/forms/describeValue';
import { saveChanges } from '../../components/forms/saveChanges';
import History from '../../components/History';
import Section from '../../components/Section';
import { contacts, useContactHistory } from '../../queries/contacts';
import { useContactRights } from './useContactRights';

const { fields } = contactEntity;

const ContactChanges = ({ contact }) => {
  const history = useContactHistory(contact);
  const { mayChange } = useContactRights(contact.caseId, contact.caseStatus);
  const restoreButton = ({ field, before }) =>
    mayChange(field) && !contact.archived && !same(contact[field], before) ? (
      <Button
        small
        saves
        kind="text"
        label="Restore"
        aria-label={`Restore ${fields[field].label} to ${describeValue(fields[field], before)}`}
        onPress={() => saveChanges(contacts, contact, { [field]: before })}
        style={{ marginVertical: -13, marginRight: -8 }}
      />
    ) : null;

  return (
    <Section title="Changes">
      <History query={history} entity={contactEntity} actionOf={restoreButton} />
    </Section>
  );
};

export default memo(ContactChanges);
