import { useNavigation } from '@react-navigation/native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { describeUpload, iconOf, nameOf, placeOf } from './describeFile';

const FileRow = ({ file, withPlace, ...props }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      bold
      left={<Icon path={iconOf(file)} size={26} color="accent" />}
      title={nameOf(file)}
      subtitle={[withPlace && placeOf(file), describeUpload(file)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('File', { fileId: file.id })}
      {...props}
    />
  );
};

export default FileRow;
