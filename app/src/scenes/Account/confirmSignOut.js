import { confirm } from '../../services/dialogs';
import { signOut } from '../../services/session';
import { signInState } from '../../services/signInState';
import { hasUnsaved, saveUnsaved } from '../../services/unsaved';

/** Signs out. What can be saved is saved first, and nothing else is discarded unasked. */
export const confirmSignOut = async () => {
  if (signInState.get().token) await saveUnsaved();
  const mayLeave =
    !hasUnsaved() ||
    (await confirm({
      title: 'Discard unsaved text?',
      message: `${signInState.get().user.name} has text that is not saved yet. Signing out discards it.`,
      action: 'Discard and sign out',
      danger: true,
      overLock: true,
    }));
  if (mayLeave) signOut();
};
