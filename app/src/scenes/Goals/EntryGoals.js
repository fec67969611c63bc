const EntryGoals = () => null;

export default EntryGoals;
