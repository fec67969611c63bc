const UnreadBadge = () => null;

export default UnreadBadge;
