import { mdiAccountMultipleOutline, mdiShieldAccountOutline } from '@mdi/js';
import Admin from './Admin';
import RoleForm from './RoleForm';
import RolesList from './RolesList';
import UserForm from './UserForm';
import UsersList from './UsersList';

export default {
  Admin: { component: Admin, path: 'admin' },
  Users: {
    component: UsersList,
    path: 'admin/users',
    tab: 'Admin',
    admin: { label: 'Users', hint: 'Accounts, passwords and their roles', icon: mdiAccountMultipleOutline, right: 'admin.users', order: 30 },
  },
  Roles: {
    component: RolesList,
    path: 'admin/roles',
    tab: 'Admin',
    admin: { label: 'Roles', hint: 'Who may read and write which field', icon: mdiShieldAccountOutline, right: 'admin.roles', order: 32 },
  },
  RoleForm: { component: RoleForm, path: 'admin/role/:roleId?', tab: 'Admin', fullScreen: true },
  UserForm: { component: UserForm, path: 'admin/user/:userId?', tab: 'Admin', fullScreen: true },
};
