const GoalsInCatchUp = () => null;

export default GoalsInCatchUp;
