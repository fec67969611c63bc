import { mdiFilePdfBox } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useIsWide } from '../../utils/theme';

const ExportButton = ({ theCase, ...props }) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <Button
      kind="outlined"
      iconOnly={!isWide}
      icon={mdiFilePdfBox}
      label="Export"
      onPress={() => navigation.navigate('CaseExport', { caseId: theCase.id })}
      {...props}
    />
  );
};

export default ExportButton;
