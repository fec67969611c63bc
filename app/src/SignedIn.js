import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import Navigator from './navigation/Navigator';
import { refreshOnLiveEvents } from './queries/refresh';
import FirstPassword from './scenes/Account/FirstPassword';
import Lock from './scenes/Account/Lock';
import CallDialog from './scenes/Contacts/CallDialog';
import PushListener from './scenes/Contacts/PushListener';
import HeadStart from './scenes/Home/HeadStart';
import { connectLive } from './services/live';
import { signInState } from './services/signInState';

// Android's Back key would otherwise go on closing the screens behind the lock.
const holdBackKey = () => {
  Keyboard.dismiss();
  const subscription = Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true) : null;
  return () => subscription?.remove();
};

const SignedIn = () => {
  const { status, user, opening } = signInState.useValue();
  const isLocked = status === 'locked';
  const isWorking = !isLocked && !user.mustChangePassword;
  useEffect(refreshOnLiveEvents, []);
  useEffect(() => (isWorking ? connectLive() : holdBackKey()), [isWorking]);

  // Once there, the navigator stays: someone whose password was reset while the app was locked must find their unsaved text afterwards.
  const [hasStarted, setHasStarted] = useState(false);
  const screens = hasStarted ? <Navigator opening={opening} /> : isWorking && <HeadStart onAsked={setHasStarted} />;

  return (
    <>
      <View style={{ flex: 1, display: isWorking ? 'flex' : 'none' }}>{screens}</View>
      {isWorking ? <PushListener /> : isLocked ? <Lock /> : <FirstPassword />}
      {isWorking ? <CallDialog /> : null}
    </>
  );
};

export default SignedIn;
