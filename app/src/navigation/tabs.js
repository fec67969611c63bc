import {
  mdiBookOpenOutline,
  mdiCalendarBlankOutline,
  mdiCarOutline,
  mdiClockOutline,
  mdiCogOutline,
  mdiContactsOutline,
  mdiDotsHorizontal,
  mdiFolderAccountOutline,
  mdiHomeOutline,
} from '@mdi/js';
import { entitiesWithRights } from '../../../common/entities/index.js';
import { adminRights, can } from '../../../common/rights.js';

const reads = (name) => (rights) => can(rights, entitiesWithRights[name]);

/** Each tab is a stack that starts at the screen of its name. A phone shows the `onPhone` ones, and the others under More. */
export const tabs = [
  { name: 'Home', icon: mdiHomeOutline, onPhone: true, isOffered: () => true },
  { name: 'Cases', icon: mdiFolderAccountOutline, onPhone: true, isOffered: reads('case') },
  { name: 'Calendar', icon: mdiCalendarBlankOutline, onPhone: true, isOffered: reads('appointment') },
  { name: 'Contacts', icon: mdiContactsOutline, onPhone: true, isOffered: reads('contact') },
  { name: 'Handover', icon: mdiBookOpenOutline, isOffered: () => true },
  { name: 'Time', icon: mdiClockOutline, isOffered: reads('timeRecord') },
  { name: 'Resources', icon: mdiCarOutline, isOffered: reads('booking') },
  { name: 'Admin', icon: mdiCogOutline, isOffered: (rights) => can(rights, Object.keys(adminRights)) },
  { name: 'More', icon: mdiDotsHorizontal, onPhone: true, isOffered: () => true },
];

export const tabRoute = (name) => `${name}Tab`;
