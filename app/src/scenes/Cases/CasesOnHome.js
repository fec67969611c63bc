const CasesOnHome = () => null;

export default CasesOnHome;
