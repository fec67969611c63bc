import NextAppointments from '../Calendar/NextAppointments';
import KeyContacts from '../Contacts/KeyContacts';
import SignificantEntries from '../Entries/SignificantEntries';
import GoalsInCatchUp from '../Goals/GoalsInCatchUp';
import ClientFacts from './ClientFacts';
import TeamNote from './TeamNote';

/** What someone needs before acting on a case, the most urgent first. */
const CatchUpParts = ({ theCase }) => (
  <>
    <TeamNote theCase={theCase} name="warnings" />
    <TeamNote theCase={theCase} name="summary" />
    <GoalsInCatchUp theCase={theCase} />
    <KeyContacts theCase={theCase} />
    <NextAppointments theCase={theCase} />
    <SignificantEntries theCase={theCase} />
    <ClientFacts theCase={theCase} />
  </>
);

export default CatchUpParts;
