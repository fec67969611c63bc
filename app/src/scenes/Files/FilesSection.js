import { mdiFolderOpenOutline, mdiTrayArrowDown } from '@mdi/js';
import { mayUpload } from '../../../../common/files.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import PagedList from '../../components/PagedList';
import { contentPath, files } from '../../queries/files';
import { addUploads, useUploads } from '../../queries/uploads';
import { downloadDocument } from '../../services/files';
import { useRights } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import AddFiles from './AddFiles';
import { nameOf } from './describeFile';
import FileRow from './FileRow';
import UploadCard from './UploadCard';

const renderFile = (file) => (
  <Card rows>
    <FileRow
      file={file}
      action={
        file.storagePath && (
          <Button
            iconOnly
            kind="text"
            icon={mdiTrayArrowDown}
            label={`Download ${nameOf(file)}`}
            onPress={() => downloadDocument(contentPath(file))}
          />
        )
      }
    />
  </Card>
);

const FilesSection = ({ caseId, groupId, readOnly }) => {
  const place = { caseId, groupId };
  const owner = caseId ?? groupId;
  // An entry that is marked as made in error takes its attachments off the list.
  const query = files.usePages(place, { events: ['file.changed', 'entry.changed'] });
  const uploads = useUploads(owner);
  const isWide = useIsWide();
  const mayAdd = mayUpload(useRights()) && !readOnly;

  const header = (
    <>
      <AddFiles grow={!isWide} onPicked={(picked) => addUploads(owner, picked, place)} />
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </>
  );
  const hint = mayAdd ? 'Add letters, reports and photos of up to 25 MB each. The whole team sees them.' : undefined;

  return (
    <PagedList
      query={query}
      header={mayAdd && header}
      empty={<Empty icon={mdiFolderOpenOutline} message="No files yet." hint={hint} />}
      renderRow={renderFile}
    />
  );
};

export default FilesSection;
