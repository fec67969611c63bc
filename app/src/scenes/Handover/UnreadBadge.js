import { useUnreadCount } from '../../queries/handover';
import CountTag from './CountTag';

const UnreadBadge = () => <CountTag count={useUnreadCount()} />;

export default UnreadBadge;
