import { mdiFilePdfBox } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';

const ExportButton = ({ theCase, ...props }) => {
  const navigation = useNavigation();
  return (
    <Button
      kind="outlined"
      icon={mdiFilePdfBox}
      label="Export"
      onPress={() => navigation.navigate('CaseExport', { caseId: theCase.id })}
      {...props}
    />
  );
};

export default ExportButton;
