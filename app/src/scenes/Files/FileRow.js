import { useNavigation } from '@react-navigation/native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { describeUpload, iconOf, nameOf } from './describeFile';

const FileRow = ({ file, ...props }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      bold
      left={<Icon path={iconOf(file)} size={26} color="accent" />}
      title={nameOf(file)}
      subtitle={describeUpload(file)}
      onPress={() => navigation.navigate('File', { fileId: file.id })}
      {...props}
    />
  );
};

export default FileRow;
