const GoalsOnHome = () => null;

export default GoalsOnHome;
