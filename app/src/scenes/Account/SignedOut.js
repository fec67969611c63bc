import { useNeedsSetup } from '../../queries/account';
import Setup from './Setup';
import SignIn from './SignIn';

const SignedOut = () => (useNeedsSetup() ? <Setup /> : <SignIn />);

export default SignedOut;
