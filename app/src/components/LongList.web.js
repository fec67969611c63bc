import { FlatList } from 'react-native';

// In a browser FlashList mounts every row once another screen covers it.
const LongList = (props) => <FlatList initialNumToRender={4} updateCellsBatchingPeriod={16} windowSize={7} {...props} />;

export default LongList;
