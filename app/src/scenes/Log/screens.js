import { mdiEyeOutline } from '@mdi/js';
import CaseLog from './CaseLog';
import WholeLog from './WholeLog';

export default {
  CaseLog: { component: CaseLog, path: 'cases/:caseId/log', tab: 'Cases' },
  Log: {
    component: WholeLog,
    path: 'admin/log',
    tab: 'Admin',
    admin: { label: 'Log', hint: 'Who signed in, and who opened, changed or exported what', icon: mdiEyeOutline, right: 'admin.log', order: 80 },
  },
};
