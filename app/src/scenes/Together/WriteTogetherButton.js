const WriteTogetherButton = () => null;

export default WriteTogetherButton;
