import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { screens } from './screens';
import { tabRoute } from './tabs';

// Every stack can hold every screen, so an address names the screen alone.
const config = { screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])) };

/** The navigation state that shows a screen in its own tab, with Back leading to that tab's start. */
export const stateShowing = ({ name, params }) => {
  const { tab = name } = screens[name];
  const routes = tab === name ? [{ name, params }] : [{ name: tab }, { name, params }];
  return { routes: [{ name: tabRoute(tab), state: { index: routes.length - 1, routes } }] };
};

export const linking = {
  prefixes: [],
  getStateFromPath: (path) => stateShowing(getStateFromPath(path, config)?.routes[0] ?? { name: 'Home' }),
  getPathFromState: (state) => {
    const { name, params } = findFocusedRoute(state);
    return getPathFromState({ routes: [screens[name] ? { name, params } : { name: name.replace(/Tab$/, '') }] }, config);
  },
  getActionFromState: () => undefined,
};
