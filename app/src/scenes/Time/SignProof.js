const SignProof = () => null;

export default SignProof;
