import { mdiPaperclip } from '@mdi/js';
import { useEffect, useState } from 'react';
import { mayUpload } from '../../../../common/files.js';
import { can } from '../../../../common/rights.js';
import { countOf } from '../../../../common/text.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { addUploads, dropUploadsOf, useUploads } from '../../queries/uploads';
import { useRights } from '../../services/signInState';
import { newId } from '../../utils/newId';
import { useLatest } from '../../utils/useLatest';
import AddFiles from './AddFiles';
import AttachedRow from './AttachedRow';
import UploadCard from './UploadCard';

const EntryAttachments = ({ caseId, groupId, attachmentIds = [], onChange }) => {
  const [owner] = useState(newId);
  const [isOpen, setIsOpen] = useState(false);
  const uploads = useUploads(owner);
  const latest = useLatest({ attachmentIds, onChange });
  const rights = useRights();
  useEffect(() => () => dropUploadsOf(owner), [owner]);

  const mayChange = can(rights, 'entry.attachmentIds', 'write');
  const mayAdd = mayChange && mayUpload(rights);
  if (!mayAdd && !attachmentIds.length) return null;

  const attach = ({ id }) => {
    latest.current.attachmentIds = [...latest.current.attachmentIds, id];
    latest.current.onChange(latest.current.attachmentIds);
  };

  // The dialog stays until the uploads end, so that no entry is made final without a file that is on its way.
  const isUploading = uploads.some(({ problem }) => !problem);
  const close = () => {
    if (isUploading) return;
    dropUploadsOf(owner);
    setIsOpen(false);
  };

  return (
    <>
      <ListRow
        icon={mdiPaperclip}
        title="Attachments"
        value={attachmentIds.length ? countOf(attachmentIds.length, 'file') : 'Add'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Dialog title="Attachments" onClose={close} actions={<Button label="Done" disabled={isUploading} onPress={close} />}>
          <Text color="muted">The team sees them once the entry is final. Each can have up to 25 MB.</Text>
          {mayAdd ? <AddFiles grow onPicked={(picked) => addUploads(owner, picked, { caseId, groupId, forDraft: true }, attach)} /> : null}
          {attachmentIds.length ? (
            <Card rows>
              {attachmentIds.map((id) => (
                <AttachedRow key={id} fileId={id} onRemove={mayChange && (() => onChange(attachmentIds.filter((other) => other !== id)))} />
              ))}
            </Card>
          ) : null}
          {uploads.map((upload) => (
            <UploadCard key={upload.id} upload={upload} />
          ))}
        </Dialog>
      ) : null}
    </>
  );
};

export default EntryAttachments;
