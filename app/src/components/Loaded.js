import { mdiAlertCircleOutline, mdiLockOutline } from '@mdi/js';
import { ActivityIndicator } from 'react-native';
import { isRefusal } from '../queries/reading';
import colors from '../utils/colors';
import Button from './Button';
import Empty from './Empty';

/** Shows a query's loading and error states, and otherwise `children(data)`. */
const Loaded = ({ query: { data, error, refetch }, children }) => {
  if (data !== undefined) return children(data);
  if (!error) return <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ padding: 32 }} />;
  if (isRefusal(error)) return <Empty icon={mdiLockOutline} message={error.message} />;
  return (
    <Empty icon={mdiAlertCircleOutline} message={error.code === 'offline' ? 'This cannot be loaded without a connection.' : error.message}>
      <Button kind="outlined" label="Try again" onPress={refetch} />
    </Empty>
  );
};

export default Loaded;
