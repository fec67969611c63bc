import { entitiesWithRights } from '../../../../common/entities/index.js';
import { can } from '../../../../common/rights.js';
import CaseCalendar from '../Calendar/CaseCalendar';
import CaseContacts from '../Contacts/CaseContacts';
import CaseDocumentation from '../Entries/CaseDocumentation';
import FilesSection from '../Files/FilesSection';
import CaseDevelopments from '../Goals/CaseDevelopments';
import CaseGoals from '../Goals/CaseGoals';
import { isClosed } from './caseRights';

const CaseFiles = ({ theCase }) => <FilesSection caseId={theCase.id} readOnly={isClosed(theCase)} />;

const sections = [
  { value: 'documentation', label: 'Documentation', needs: ['entry'], Content: CaseDocumentation },
  { value: 'goals', label: 'Goals', needs: ['goal'], Content: CaseGoals },
  { value: 'developments', label: 'Developments', needs: ['goal', 'rating'], Content: CaseDevelopments },
  { value: 'contacts', label: 'Contacts', needs: ['contact'], Content: CaseContacts },
  { value: 'files', label: 'Files', needs: ['file'], Content: CaseFiles },
  { value: 'calendar', label: 'Calendar', needs: ['appointment'], Content: CaseCalendar },
];

/** The parts of a case that these rights open. */
export const sectionsFor = (rights) => sections.filter(({ needs }) => needs.every((name) => can(rights, entitiesWithRights[name])));
