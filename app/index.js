import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { Appearance, AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { isDark } from './src/utils/colors';

// The colours are chosen once. If the system's own controls switched at dusk, a date picker would be white on white.
Appearance.setColorScheme(isDark ? 'dark' : 'light');

AppRegistry.registerComponent(name, () => App);
