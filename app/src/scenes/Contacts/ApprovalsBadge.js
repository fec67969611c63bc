import CountTag from '../../components/CountTag';
import { useRequestCount } from '../../queries/contactGrants';

const ApprovalsBadge = () => <CountTag count={useRequestCount()} />;

export default ApprovalsBadge;
