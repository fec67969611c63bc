import CountTag from '../../components/CountTag';
import { useUnreadCount } from '../../queries/handover';

const UnreadBadge = () => <CountTag count={useUnreadCount()} />;

export default UnreadBadge;
