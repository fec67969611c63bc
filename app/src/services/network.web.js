import { listenTo } from '../utils/listenTo';

export const onNetworkChange = (healthUrl, listener) => listenTo(window, ['online', 'offline'], () => listener(navigator.onLine));
