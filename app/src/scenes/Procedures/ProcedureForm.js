const ProcedureForm = () => null;

export default ProcedureForm;
