const CaseResults = () => null;

export default CaseResults;
