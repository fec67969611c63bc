import { mdiCarOutline } from '@mdi/js';
import Resource from './Resource';
import Resources from './Resources';
import ResourceSettings from './ResourceSettings';

export default {
  Resources: { component: Resources, path: 'resources' },
  Resource: { component: Resource, path: 'resources/:resourceId', tab: 'Resources' },
  ResourceSettings: {
    component: ResourceSettings,
    path: 'admin/resources',
    tab: 'Admin',
    admin: { label: 'Resources', hint: 'Rooms, vehicles and whatever else can be booked', icon: mdiCarOutline, right: 'admin.settings', order: 50 },
  },
};
