const CaseContacts = () => null;

export default CaseContacts;
