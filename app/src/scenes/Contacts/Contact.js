import { mdiArchiveOutline, mdiPencil } from '@mdi/js';
import { useDeferredValue } from 'react';
import { contactEntity } from '../../../../common/entities/contacts.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { contacts } from '../../queries/contacts';
import ApprovalCard from './ApprovalCard';
import CallingRestriction from './CallingRestriction';
import ContactActions from './ContactActions';
import ContactChanges from './ContactChanges';
import ContactFacts from './ContactFacts';
import { nameOf, relationOf } from './describePerson';
import { useContactRights } from './useContactRights';
import { useJustChanged } from './useJustChanged';

const { fields } = contactEntity;

const Contact = ({ route, navigation }) => {
  const { contactId } = route.params;
  const query = contacts.useOne(contactId);
  const contact = query.data;
  const { grant, mayAsk, mayEdit, mayArchive } = useContactRights(contact?.caseId, contact?.caseStatus);
  // The changes are drawn after the contact itself, which is what a colleague is waiting for.
  const settled = useDeferredValue(contact);
  const justChanged = useJustChanged(contact ?? {});

  if (!contact) {
    return (
      <Screen title="Contact">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const marks = ['guardian', 'emergency', 'confidential'].filter((name) => contact[name]);
  const edit = () => navigation.navigate('ContactForm', { contactId });

  return (
    <Screen
      title={nameOf(contact)}
      subtitle={relationOf(contact)}
      actions={mayEdit && !contact.archived ? <Button kind="headerMain" icon={mdiPencil} label="Edit" onPress={edit} /> : null}
      header={
        marks.length ? (
          <Row wrap>
            {marks.map((name) => (
              <Tag key={name} label={fields[name].label} tone={name === 'confidential' ? 'red' : 'green'} />
            ))}
          </Row>
        ) : null
      }
    >
      <Column gap={10}>
        {contact.archived ? (
          <Banner
            tone="grey"
            icon={mdiArchiveOutline}
            message="This contact is archived."
            action={mayArchive ? <Button small saves kind="outlined" label="Restore" onPress={() => contacts.act(contactId, 'restore')} /> : null}
          />
        ) : null}
        <CallingRestriction contact={contact} />
        <ContactFacts contact={contact} highlighted={justChanged} />
        {justChanged ? <Banner role="status" tone="green" message={justChanged} /> : null}
        {mayAsk ? <ApprovalCard caseId={contact.caseId} grant={grant} /> : null}
        <ContactActions id={contactId} caseId={contact.caseId} isMember={contact.isMember} mayArchive={mayArchive && !contact.archived} />
      </Column>
      <ContactChanges contact={settled ?? contact} />
    </Screen>
  );
};

export default Contact;
