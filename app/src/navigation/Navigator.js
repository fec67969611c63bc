import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { catchUp } from '../queries/refresh';
import colors from '../utils/colors';
import { useIsWide } from '../utils/theme';
import BottomTabs from './BottomTabs';
import { linking, stateShowing } from './linking';
import { navigationRef } from './navigationRef';
import ScreenBoundary from './ScreenBoundary';
import { screens } from './screens';
import { ScreensContext } from './ScreensContext';
import Sidebar from './Sidebar';
import { tabRoute, tabs } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.sheet } };
const stackOptions = { headerShown: false, cardStyle: { flex: 1 } };
const stackScreens = Object.entries(screens).map(([name, { component }]) => <Stack.Screen key={name} name={name} component={component} />);
const screenLayout = (props) => (
  <ScreensContext value={screens}>
    <ScreenBoundary {...props} />
  </ScreensContext>
);

const tabScreens = tabs.map(({ name }) => {
  const TabStack = () => (
    <Stack.Navigator initialRouteName={name} screenOptions={stackOptions} screenLayout={screenLayout}>
      {stackScreens}
    </Stack.Navigator>
  );
  return <Tabs.Screen key={name} name={tabRoute(name)} component={TabStack} />;
});

const Navigator = ({ opening }) => {
  const isWide = useIsWide();
  const [initialState] = useState(() => opening && stateShowing(opening));
  return (
    // The title stays as it is: a browser keeps titles in its history.
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onStateChange={catchUp}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(props) => (isWide ? <Sidebar {...props} /> : <BottomTabs {...props} />)}
      >
        {tabScreens}
      </Tabs.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
