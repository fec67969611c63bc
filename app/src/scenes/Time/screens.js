import { mdiTagOutline } from '@mdi/js';
import CategorySettings from './CategorySettings';
import Proof from './Proof';
import Proofs from './Proofs';
import Time from './Time';
import TimeRecordForm from './TimeRecordForm';

export default {
  Time: { component: Time, path: 'time' },
  TimeRecordForm: { component: TimeRecordForm, path: 'time/record/:recordId?', tab: 'Time', fullScreen: true },
  Proofs: { component: Proofs, path: 'proofs', tab: 'Time' },
  Proof: { component: Proof, path: 'proofs/:proofId', tab: 'Time' },
  CategorySettings: {
    component: CategorySettings,
    path: 'admin/time-categories',
    tab: 'Admin',
    admin: { label: 'Time categories', hint: 'The kinds of working time', icon: mdiTagOutline, right: 'admin.settings', order: 52 },
  },
};
