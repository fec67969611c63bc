import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Messages from './components/Messages';
import SignedOut from './scenes/Account/SignedOut';
import HandedOver from './scenes/Together/HandedOver';
import { watchDeviceCopies } from './services/deviceCopies';
import { signInState } from './services/signInState';
import { watchConnection } from './services/watchConnection';
import { noteActivity, watchSession } from './services/watchSession';
import SignedIn from './SignedIn';
import colors from './utils/colors';
import { paperTheme } from './utils/theme';

const App = () => {
  const { status, stay, queryClient } = signInState.useValue();
  useEffect(watchConnection, []);
  useEffect(watchSession, []);
  useEffect(watchDeviceCopies, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar barStyle="light-content" />
        <View style={{ flex: 1, backgroundColor: colors.sheet }} onTouchStart={noteActivity}>
          {status === 'signedOut' ? (
            <SignedOut />
          ) : (
            // The key makes sure that nothing of one user's stay is left for the next.
            <QueryClientProvider key={stay} client={queryClient}>
              {status === 'handedOver' ? <HandedOver /> : <SignedIn />}
            </QueryClientProvider>
          )}
          <Messages />
        </View>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;
