import { mdiCloudOffOutline } from '@mdi/js';
import { OFFLINE_MESSAGE, useIsOffline } from '../services/connection';
import Banner from './Banner';

const OfflineBanner = ({ style }) =>
  useIsOffline() ? <Banner role="alert" icon={mdiCloudOffOutline} message={OFFLINE_MESSAGE} style={style} /> : null;

export default OfflineBanner;
