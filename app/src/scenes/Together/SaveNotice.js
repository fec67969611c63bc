import { mdiCloudOffOutline, mdiInformationOutline } from '@mdi/js';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { OFFLINE_MESSAGE, useIsOffline } from '../../services/connection';
import BigText from './BigText';

const messageFor = ({ isOffline, failure, isUnread, worker }) => {
  if (isOffline) return `${OFFLINE_MESSAGE} Nothing is lost: you can go on, and it is saved when the internet is back.`;
  if (failure && failure.code !== 'offline') return `This is not saved yet. It stays here, so please tell ${worker}.`;
  return isUnread && 'Something was also written on another device. Please read it again before you answer.';
};

/** Says calmly, and only when there is something to say, how saving is going. */
const SaveNotice = (props) => {
  const isOffline = useIsOffline();
  const message = messageFor({ ...props, isOffline });
  return message ? (
    <Row role="status" aria-live="polite" gap={10} style={{ paddingTop: 10 }}>
      <Icon path={isOffline ? mdiCloudOffOutline : mdiInformationOutline} size={24} color="muted" />
      <BigText size={15} mostScale={1.25}>
        {message}
      </BigText>
    </Row>
  ) : null;
};

export default SaveNotice;
