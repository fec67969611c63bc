const DraftsOnHome = () => null;

export default DraftsOnHome;
