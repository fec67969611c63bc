import { Linking } from 'react-native';

export const dial = (number) => Linking.openURL(`tel:${number}`).then(() => true);

/** A browser does not say whether it can call. One that is worked by touch usually can. */
export const mayHavePhone = () => window.matchMedia('(pointer: coarse)').matches;

/** Missing where the page is not served securely. */
export const copyText = navigator.clipboard && ((text) => navigator.clipboard.writeText(text));
