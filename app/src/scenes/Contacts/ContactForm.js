import FormScreen from '../../components/forms/FormScreen';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { cases } from '../../queries/cases';
import { contacts } from '../../queries/contacts';
import { toast } from '../../services/dialogs';
import ContactFields from './ContactFields';

// Notes and the marks for guardian and emergency belong to one case, so they stay there.
const COPIED = ['name', 'role', 'organisation', 'phone', 'secondPhone', 'callingRestriction', 'email', 'address', 'confidential'];

/** Edits `contactId`, or adds a contact to `caseId`, filled in from the contact `copyOf` if given. */
const ContactForm = ({ route, navigation }) => {
  const { contactId, caseId, copyOf } = route.params;
  const source = contacts.useOne(copyOf);
  const clientName = cases.useOne(caseId).data?.clientName;
  const title = contactId ? 'Edit contact' : 'New contact';

  if (copyOf && !source.data) {
    return (
      <Screen closes title={title}>
        <Loaded query={source}>{() => null}</Loaded>
      </Screen>
    );
  }

  const copied = copyOf && Object.fromEntries(COPIED.map((key) => [key, source.data[key]]));
  const saved = (contact) => {
    if (copyOf) toast(`Copied to ${contact.clientName ?? 'the case'}.`);
    navigation.goBack();
  };
  return (
    <FormScreen
      title={title}
      subtitle={clientName && `For ${clientName}`}
      records={contacts}
      id={contactId}
      defaults={{ ...copied, caseId }}
      onSaved={saved}
    >
      {({ values }) => <ContactFields values={values} isNew={!contactId} />}
    </FormScreen>
  );
};

export default ContactForm;
