import { mdiOpenInNew, mdiShareVariantOutline, mdiTrayArrowDown } from '@mdi/js';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { contentPath } from '../../queries/files';
import { canOpen, canShare, downloadDocument, shareDocument, viewDocument } from '../../services/files';

const FileActions = ({ file }) => {
  const path = contentPath(file);
  const opens = canOpen(file.mime);
  return (
    <Row wrap gap={10}>
      {opens ? <Button icon={mdiOpenInNew} label="Open" onPress={() => viewDocument(path)} /> : null}
      <Button kind={opens ? 'outlined' : 'filled'} icon={mdiTrayArrowDown} label="Download" onPress={() => downloadDocument(path)} />
      {canShare ? <Button kind="outlined" icon={mdiShareVariantOutline} label="Share" onPress={() => shareDocument(path)} /> : null}
    </Row>
  );
};

export default FileActions;
