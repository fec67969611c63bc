import { mdiBellOutline } from '@mdi/js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { formatInstant } from '../../utils/time';
import { openNotice } from './openNotice';

const NoticeCard = ({ notice }) => (
  <Card rows>
    <ListRow role="link" icon={mdiBellOutline} title={notice.text} subtitle={formatInstant(notice.createdAt)} onPress={() => openNotice(notice)} />
  </Card>
);

export default NoticeCard;
