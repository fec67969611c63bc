const CaseDocumentation = () => null;

export default CaseDocumentation;
