import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as a tap on a push does. */
export const navigationRef = createNavigationContainerRef();
