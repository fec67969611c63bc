import { mdiClose } from '@mdi/js';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dropUpload, retryUpload } from '../../queries/uploads';
import colors from '../../utils/colors';

const UploadCard = ({ upload: { id, file, progress, problem, canRetry } }) => {
  const percent = Math.round(progress * 100);
  return (
    <Card outlined style={{ paddingVertical: 10, paddingRight: 6 }}>
      <Row gap={4}>
        <Column grow gap={6}>
          <Text bold>{file.name}</Text>
          {problem ? (
            <Text variant="small" color="danger" role="alert">
              {problem}
            </Text>
          ) : (
            <Track accessible role="progressbar" aria-label={`Uploading ${file.name}`} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
              <Done style={{ width: `${Math.max(percent, 2)}%` }} />
            </Track>
          )}
        </Column>
        {problem && canRetry ? <Button saves small kind="text" label="Try again" onPress={() => retryUpload(id)} /> : null}
        <Button iconOnly kind="text" icon={mdiClose} label={`${problem ? 'Dismiss' : 'Cancel'} ${file.name}`} onPress={() => dropUpload(id)} />
      </Row>
    </Card>
  );
};

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${colors.neutralTint};
`;

const Done = styled.View`
  height: 6px;
  background-color: ${colors.accent};
`;

export default UploadCard;
