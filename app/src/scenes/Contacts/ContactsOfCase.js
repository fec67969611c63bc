import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { cases } from '../../queries/cases';
import CallClientButton from './CallClientButton';
import CaseContacts from './CaseContacts';

/** A case's contacts for the administration, which does not open the case itself. */
const ContactsOfCase = ({ route }) => {
  const query = cases.useOne(route.params.caseId);
  return (
    <Screen
      title={query.data?.clientName ?? 'Case'}
      subtitle="Contacts"
      scroll={false}
      actions={query.data && <CallClientButton theCase={query.data} />}
    >
      <Loaded query={query}>{(theCase) => <CaseContacts theCase={theCase} />}</Loaded>
    </Screen>
  );
};

export default ContactsOfCase;
