import CountTag from '../../components/CountTag';
import { useRequestCount } from '../../queries/contactGrants';
import { useUnreadCount } from '../../queries/handover';

/** All that waits behind a phone's More tab. */
const MoreBadge = () => <CountTag count={useUnreadCount() + useRequestCount()} />;

export default MoreBadge;
