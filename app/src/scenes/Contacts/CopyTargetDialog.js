import { useNavigation } from '@react-navigation/native';
import PickerDialog from '../../components/inputs/PickerDialog';
import { useCaseChoice } from './useCaseChoice';

const CopyTargetDialog = ({ contact, onClose }) => {
  const navigation = useNavigation();
  const { options, onSearch } = useCaseChoice();
  return (
    <PickerDialog
      label="Copy to which case?"
      options={options.filter(({ value }) => value !== contact.caseId)}
      onSearch={onSearch}
      onChange={(caseId) => navigation.navigate('ContactForm', { caseId, copyOf: contact.id })}
      onClose={onClose}
    />
  );
};

export default CopyTargetDialog;
