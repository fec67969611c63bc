import { Platform } from 'react-native';
import Banner from '../../components/Banner';

const message = 'If this browser has saved your password, the client could reload the page and sign in with it. Remove it from the browser first.';

/** For the screen on which the worker hands the device over. */
const SavedPasswordWarning = () => (Platform.OS === 'web' ? <Banner tone="grey" message={message} /> : null);

export default SavedPasswordWarning;
