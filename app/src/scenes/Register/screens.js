import { mdiAccountSwitchOutline, mdiFolderAccountOutline, mdiHomeGroup } from '@mdi/js';
import CaseRegister from './CaseRegister';
import GroupForm from './GroupForm';
import GroupsList from './GroupsList';
import Substitute from './Substitute';

const right = 'admin.cases';

export default {
  CaseRegister: {
    component: CaseRegister,
    path: 'admin/cases',
    tab: 'Admin',
    admin: { label: 'Case register', hint: 'Open cases and assign staff to them', icon: mdiFolderAccountOutline, right, order: 20 },
  },
  Groups: {
    component: GroupsList,
    path: 'admin/groups',
    tab: 'Admin',
    admin: { label: 'Groups', hint: 'Teams and residential groups', icon: mdiHomeGroup, right, order: 22 },
  },
  GroupForm: { component: GroupForm, path: 'admin/group/:groupId?', tab: 'Admin', fullScreen: true },
  Substitute: {
    component: Substitute,
    path: 'admin/substitute',
    tab: 'Admin',
    fullScreen: true,
    admin: { label: 'Substitute', hint: "Hand all of an absent worker's cases to a colleague", icon: mdiAccountSwitchOutline, right, order: 24 },
  },
};
