import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../utils/colors';
import { radius, TOUCH_SIZE } from '../../utils/theme';
import { describeRemoval, iconOf, nameOf } from './describeFile';

const AttachmentList = ({ attachments }) => {
  const navigation = useNavigation();
  if (!attachments?.length) return null;
  return (
    <Row wrap>
      {attachments.map((file) =>
        file.removed ? (
          <Row key={file.id} gap={6} style={{ maxWidth: '100%' }}>
            <Icon path={iconOf(file)} size={18} color="muted" />
            <Text variant="small">{`${nameOf(file)} · ${describeRemoval(file)}`}</Text>
          </Row>
        ) : (
          <Chip key={file.id} aria-label={`Attachment ${nameOf(file)}`} onPress={() => navigation.navigate('File', { fileId: file.id })}>
            <Icon path={iconOf(file)} size={18} color="accent" />
            <Text variant="small" bold color="accent" numberOfLines={2}>
              {nameOf(file)}
            </Text>
          </Chip>
        )
      )}
    </Row>
  );
};

const Chip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px 12px;
  border-radius: ${radius.input}px;
  background-color: ${colors.sheet};
`;

export default AttachmentList;
