import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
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
          <Button
            key={file.id}
            small
            kind="outlined"
            icon={iconOf(file)}
            label={nameOf(file)}
            aria-label={`Attachment ${nameOf(file)}`}
            onPress={() => navigation.navigate('File', { fileId: file.id })}
          />
        )
      )}
    </Row>
  );
};

export default AttachmentList;
