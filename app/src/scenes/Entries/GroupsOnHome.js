const GroupsOnHome = () => null;

export default GroupsOnHome;
