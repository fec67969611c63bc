import { contactEntity } from '../../../../common/entities/contacts.js';
import { can } from '../../../../common/rights.js';
import Section from '../../components/Section';
import { contacts } from '../../queries/contacts';
import { useRights } from '../../services/signInState';
import PersonRow from './PersonRow';

const KeyContacts = ({ theCase }) => {
  const { data = [] } = contacts.useAll({ caseId: theCase.id }, { enabled: can(useRights(), contactEntity) });
  const keyContacts = data.filter(({ guardian, emergency }) => guardian || emergency);
  if (!keyContacts.length) return null;
  return (
    <Section title="Key contacts">
      {keyContacts.map((contact) => (
        <PersonRow key={contact.id} brief person={contact} />
      ))}
    </Section>
  );
};

export default KeyContacts;
