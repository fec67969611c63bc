import { useFormikContext } from 'formik';
import { useIsOffline } from '../../../services/connection';
import { formatTime } from '../../../utils/time';

/** Whether the text is on the server, in a few words. */
const SaveStatus = ({ draft }) => {
  // Drawn again with every change to the form.
  useFormikContext();
  const isOffline = useIsOffline();
  return draft.state.useValue(({ isSaving, stored, savedAt, error }) => {
    if (isSaving) return 'Saving…';
    if (draft.isUnsaved()) return isOffline || error ? 'Not saved' : 'Not saved yet';
    if (!stored) return 'Nothing to save yet';
    return savedAt ? `Draft saved ${formatTime(savedAt)}` : 'Draft saved';
  });
};

export default SaveStatus;
