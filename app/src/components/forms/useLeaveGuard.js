import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../../services/dialogs';
import { useUnsaved } from '../../services/unsaved';

export const confirmDiscard = () =>
  confirm({ title: 'Discard your changes?', message: 'They have not been saved.', action: 'Discard', cancel: 'Keep editing', danger: true });

/** Asks before unsaved changes are left behind: on Back, on signing out and on closing a browser tab. `isSaved` is a ref that lifts the guard. */
export const useLeaveGuard = (isDirty, isSaved) => {
  const navigation = useNavigation();
  useUnsaved(() => isDirty && !isSaved?.current);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved?.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
};
