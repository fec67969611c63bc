const SignificantEntries = () => null;

export default SignificantEntries;
