const EntryResults = () => null;

export default EntryResults;
