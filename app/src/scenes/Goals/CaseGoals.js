const CaseGoals = () => null;

export default CaseGoals;
