import { useFormikContext } from 'formik';
import Button from '../Button';

const SubmitButton = ({ label = 'Save', ...props }) => {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button saves label={label} busy={isSubmitting} onPress={submitForm} {...props} />;
};

export default SubmitButton;
