const FilesSection = () => null;

export default FilesSection;
