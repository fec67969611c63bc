import { StackActions } from '@react-navigation/native';
import { navigationRef } from './navigationRef';
import { tabRoute } from './tabs';

/** Goes to a tab. A tab keeps its place unless `toStart`, or unless it is already the current one. */
export const openTab = ({ state, navigation }, name, { toStart } = {}) => {
  const route = state.routes.find((candidate) => candidate.name === tabRoute(name));
  const isCurrent = state.routes[state.index] === route;
  if (!isCurrent) navigation.navigate(route.name);
  const stack = navigationRef.getRootState().routes.find(({ key }) => key === route.key).state;
  if ((isCurrent || toStart) && stack?.index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
};
