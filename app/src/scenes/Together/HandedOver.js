const HandedOver = () => null;

export default HandedOver;
