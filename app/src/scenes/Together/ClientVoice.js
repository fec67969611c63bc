const ClientVoice = () => null;

export default ClientVoice;
