import { useFormikContext } from 'formik';
import { useUnsaved } from '../../services/unsaved';
import Button from '../Button';
import Dialog from '../Dialog';
import OfflineBanner from '../OfflineBanner';
import FormProblem from './FormProblem';
import SubmitButton from './SubmitButton';
import { confirmDiscard } from './useLeaveGuard';

/** The dialog around the Fields of a short Form or RecordForm. */
const FormDialog = ({ title, saveLabel, saveKind, closeLabel = 'Cancel', onClose, children }) => {
  const { dirty } = useFormikContext();
  useUnsaved(dirty);
  const dismiss = async () => (!dirty || (await confirmDiscard())) && onClose();
  const actions = (
    <>
      <Button kind="outlined" label={closeLabel} onPress={dismiss} />
      <SubmitButton label={saveLabel} kind={saveKind} />
    </>
  );
  return (
    <Dialog title={title} onClose={dismiss} actions={actions}>
      {children}
      <OfflineBanner />
      <FormProblem />
    </Dialog>
  );
};

export default FormDialog;
