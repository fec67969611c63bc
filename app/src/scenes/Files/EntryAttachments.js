const EntryAttachments = () => null;

export default EntryAttachments;
