import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import ErrorBoundary from '../components/ErrorBoundary';

// In a browser a covered screen would still be reached by the Tab key.
const covered = Platform.select({ web: { visibility: 'hidden' } });

const ScreenBoundary = ({ navigation, children }) => {
  const isFocused = useIsFocused();
  return (
    // The role never changes: in a browser it picks the element, and a new element would start the screen afresh.
    <View role="main" style={[{ flex: 1 }, !isFocused && covered]}>
      <ErrorBoundary onLeave={() => navigation.goBack()}>{children}</ErrorBoundary>
    </View>
  );
};

export default ScreenBoundary;
