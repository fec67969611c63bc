const CallClientButton = () => null;

export default CallClientButton;
