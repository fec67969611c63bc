import { mdiClose } from '@mdi/js';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { files } from '../../queries/files';
import { describeUpload, iconOf, nameOf } from './describeFile';

const AttachedRow = ({ fileId, onRemove }) => {
  const { data: file = {}, error } = files.useOne(fileId);
  const isGone = file.removed || error?.status === 404;
  return (
    <ListRow
      icon={iconOf(file)}
      title={nameOf(file)}
      subtitle={isGone ? 'This file was deleted.' : describeUpload(file)}
      action={onRemove && <Button iconOnly kind="text" icon={mdiClose} label={`Remove ${nameOf(file)}`} onPress={onRemove} />}
    />
  );
};

export default AttachedRow;
