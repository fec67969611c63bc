const ExportButton = () => null;

export default ExportButton;
