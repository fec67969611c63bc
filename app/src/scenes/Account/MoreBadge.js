import { useRequestCount } from '../../queries/contactGrants';
import { useUnreadCount } from '../../queries/handover';
import CountTag from '../Handover/CountTag';

/** All that waits behind a phone's More tab. */
const MoreBadge = () => <CountTag count={useUnreadCount() + useRequestCount()} />;

export default MoreBadge;
