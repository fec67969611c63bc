const PushListener = () => null;

export default PushListener;
