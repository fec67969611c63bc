const ProcedureAnswers = () => null;

export default ProcedureAnswers;
