const ApprovalsBadge = () => null;

export default ApprovalsBadge;
