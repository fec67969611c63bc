import { Linking } from 'react-native';

/** Gives false on a device that cannot make calls. */
export const dial = (number) =>
  Linking.openURL(`tel:${number}`).then(
    () => true,
    () => false
  );

/** A phone says by itself whether it can call, so it is always worth trying. */
export const mayHavePhone = () => true;

/** On a phone, text is copied by holding it. */
export const copyText = null;
