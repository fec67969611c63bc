import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { confirmDiscard } from '../../components/forms/useLeaveGuard';
import { openReviewDraft } from '../../queries/openReviewDraft';
import { useAutosave } from '../../queries/useAutosave';
import { useFormAccess } from '../../queries/useFormAccess';

/** Keeps the surrounding form saved as a draft, also on leaving. `attempt(work)` shows a failure in the form and gives whether it went well. */
export const useReviewDraft = (start) => {
  const navigation = useNavigation();
  const form = useFormikContext();
  const { setErrors, setStatus } = form;
  const access = useFormAccess(form);
  const [, redraw] = useState();
  const [draft] = useState(() => openReviewDraft(start, access));

  const attempt = async (work) => {
    try {
      await work();
      setErrors({});
      setStatus(undefined);
      return true;
    } catch (error) {
      setErrors(error.fields ?? {});
      setStatus(error.fields || error.code === 'offline' ? undefined : error.message);
      return false;
    } finally {
      redraw({});
    }
  };

  useAutosave({ isUnsaved: draft.isUnsaved, save: () => attempt(draft.save) });
  usePreventRemove(draft.isUnsaved(), async ({ data }) => {
    if (!draft.isUnsaved() || (await attempt(draft.save)) || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { draft, attempt };
};
