import { mdiAccountMultipleOutline, mdiDomain, mdiShieldAccountOutline } from '@mdi/js';
import Admin from './Admin';
import OrganisationForm from './OrganisationForm';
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
  Organisation: {
    component: OrganisationForm,
    path: 'admin/organisation',
    tab: 'Admin',
    fullScreen: true,
    admin: { label: 'Organisation', hint: 'Name, time zone, country and when the app locks', icon: mdiDomain, right: 'admin.settings', order: 38 },
  },
  RoleForm: { component: RoleForm, path: 'admin/role/:roleId?', tab: 'Admin', fullScreen: true },
  UserForm: { component: UserForm, path: 'admin/user/:userId?', tab: 'Admin', fullScreen: true },
};
