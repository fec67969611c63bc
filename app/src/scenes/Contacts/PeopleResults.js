const PeopleResults = () => null;

export default PeopleResults;
