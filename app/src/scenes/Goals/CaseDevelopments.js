const CaseDevelopments = () => null;

export default CaseDevelopments;
