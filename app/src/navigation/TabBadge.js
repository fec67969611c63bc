import MoreBadge from '../scenes/Account/MoreBadge';
import ApprovalsBadge from '../scenes/Contacts/ApprovalsBadge';
import UnreadBadge from '../scenes/Handover/UnreadBadge';

const badges = { Handover: UnreadBadge, Admin: ApprovalsBadge, More: MoreBadge };

/** How many things are waiting in a tab. */
const TabBadge = ({ name }) => {
  const Badge = badges[name];
  return Badge ? <Badge /> : null;
};

export default TabBadge;
