import { formatBytes } from '../../../../common/files.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { files } from '../../queries/files';
import { formatInstant } from '../../utils/time';
import DeleteFileButton from './DeleteFileButton';
import { describeRemoval, iconOf, isPicture, nameOf, placeOf } from './describeFile';
import FileActions from './FileActions';
import Picture from './Picture';

const FileDetail = ({ navigation, route }) => {
  const query = files.useOne(route.params.fileId);

  const showFile = (file) => (
    <>
      {file.storagePath && isPicture(file) ? <Picture file={file} /> : null}
      {file.storagePath ? <FileActions file={file} /> : null}
      <Card rows>
        {file.uploadedByName ? <ListRow title="Uploaded by" value={file.uploadedByName} /> : null}
        {file.at ? <ListRow title="When" value={formatInstant(file.at)} /> : null}
        {file.size === undefined ? null : <ListRow title="Size" value={formatBytes(file.size)} />}
        {file.entryId ? (
          <ListRow title="Attached to an entry" value="Show" onPress={() => navigation.navigate('Entry', { entryId: file.entryId })} />
        ) : null}
      </Card>
      <DeleteFileButton file={file} />
    </>
  );

  return (
    <Screen title={nameOf(query.data ?? {})} subtitle={placeOf(query.data ?? {})}>
      <Loaded query={query}>{(file) => (file.removed ? <Empty icon={iconOf(file)} message={describeRemoval(file)} /> : showFile(file))}</Loaded>
    </Screen>
  );
};

export default FileDetail;
