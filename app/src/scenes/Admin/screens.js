import { mdiAccountMultipleOutline } from '@mdi/js';
import Admin from './Admin';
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
  UserForm: { component: UserForm, path: 'admin/user/:userId?', tab: 'Admin', fullScreen: true },
};
