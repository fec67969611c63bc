const KeyContacts = () => null;

export default KeyContacts;
