import { mdiCheckDecagramOutline, mdiImport } from '@mdi/js';
import Approvals from './Approvals';
import ApprovalsBadge from './ApprovalsBadge';
import Contact from './Contact';
import ContactForm from './ContactForm';
import ContactImport from './ContactImport';
import ContactsOfCase from './ContactsOfCase';
import People from './People';

export default {
  Contacts: { component: People, path: 'contacts' },
  Contact: { component: Contact, path: 'contacts/:contactId', tab: 'Contacts' },
  ContactForm: { component: ContactForm, path: 'contact-form', tab: 'Contacts', fullScreen: true },
  ContactsOfCase: { component: ContactsOfCase, path: 'contacts/of/:caseId', tab: 'Contacts' },
  ContactImport: {
    component: ContactImport,
    path: 'contacts/import',
    tab: 'Contacts',
    fullScreen: true,
    admin: { label: 'Import contacts', hint: 'An existing list, from CSV or XLSX', icon: mdiImport, right: 'admin.approvals', order: 55 },
  },
  Approvals: {
    component: Approvals,
    path: 'admin/approvals',
    tab: 'Admin',
    admin: {
      label: 'Approvals',
      hint: "Who may edit a case's contacts",
      icon: mdiCheckDecagramOutline,
      right: 'admin.approvals',
      order: 10,
      Badge: ApprovalsBadge,
    },
  },
};
