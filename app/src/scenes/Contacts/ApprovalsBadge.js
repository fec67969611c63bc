import Tag from '../../components/Tag';
import { useRequestCount } from '../../queries/contactGrants';

const ApprovalsBadge = () => {
  const count = useRequestCount();
  return count ? <Tag tone="red" label={String(count)} /> : null;
};

export default ApprovalsBadge;
