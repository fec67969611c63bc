const EntryCard = () => null;

export default EntryCard;
