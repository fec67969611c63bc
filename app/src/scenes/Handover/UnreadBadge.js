import Tag from '../../components/Tag';
import { useUnreadCount } from '../../queries/handover';

const UnreadBadge = () => {
  const count = useUnreadCount();
  return count ? <Tag tone="red" label={count > 99 ? '99+' : String(count)} /> : null;
};

export default UnreadBadge;
