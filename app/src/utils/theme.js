import { Platform, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import colors, { isDark } from './colors';

export const radius = { card: 16, input: 12, tag: 8 };
export const TOUCH_SIZE = 44;
export const READABLE_WIDTH = 760;
export const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

/** From this width the tabs are a sidebar and a case has a second column. */
export const useIsWide = () => useWindowDimensions().width >= 900;

const base = isDark ? MD3DarkTheme : MD3LightTheme;
export const paperTheme = {
  ...base,
  colors: {
    ...base.colors,
    primary: colors.accent,
    onSurface: colors.text,
    surface: colors.sheet,
    surfaceVariant: colors.tint,
    error: colors.danger,
  },
};
