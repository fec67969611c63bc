import ChangePassword from './ChangePassword';
import More from './More';

export default {
  More: { component: More, path: 'more' },
  ChangePassword: { component: ChangePassword, path: 'more/password', tab: 'More', fullScreen: true },
};
