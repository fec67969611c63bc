const AttachmentList = () => null;

export default AttachmentList;
