import { mdiChartBar } from '@mdi/js';
import Reports from './Reports';

export default {
  Reports: {
    component: Reports,
    path: 'admin/reports',
    tab: 'Admin',
    admin: { label: 'Reports', hint: 'Hours by case and category, and goals', icon: mdiChartBar, right: 'admin.reports', order: 70 },
  },
};
