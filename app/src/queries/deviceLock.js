import { api } from '../services/api';
import { confirm } from '../services/dialogs';
import { beginStay, handOver, signOut } from '../services/session';
import { signInState } from '../services/signInState';
import { hasUnsaved, saveUnsaved } from '../services/unsaved';

const mayForgetUnsaved = async () => {
  await saveUnsaved();
  const message = 'Another screen has changes that are not saved. Handing the device over discards them.';
  return !hasUnsaved() || confirm({ title: 'Discard unsaved changes?', message, action: 'Discard', danger: true });
};

/** Swaps the worker's sign-in for a limited one, which opens `purpose.choice` (see POST /together) or nothing. Gives false if the worker backs out. */
export const lockDevice = async (purpose) => {
  if (!(await mayForgetUnsaved())) return false;
  handOver(await api.post('/together', purpose.choice ?? {}), purpose);
  return true;
};

const endLock = (body) =>
  api.post('/together/end', body).catch((error) => {
    if (['signed_out', 'not_signed_in'].includes(error.code)) signOut(error.message);
    throw error;
  });

// Only a limited token can save the client's words. If it ran out while they were unsaved, the password buys a new one first.
const saveWith = (password, save) =>
  save().catch(async (error) => {
    if (error.code !== 'token_expired') throw error;
    const { token } = await endLock({ password, stayLocked: true });
    signInState.set({ ...signInState.get(), token });
    await save();
  });

/**
 * Gives the app back to the worker, at `opening`. `save` stores what is unsaved; if it fails the device stays locked, unless the worker
 * has been warned and `mayDiscard`. `tidy(token)` runs before their first screen.
 */
export const unlockDevice = async (password, { opening, save, mayDiscard, tidy }) => {
  const mayGoOn = ({ code }) => mayDiscard && !['offline', 'wrong_password'].includes(code);
  if (save) await saveWith(password, save).catch((error) => mayGoOn(error) || Promise.reject(error));
  const answer = await endLock({ password });
  await tidy?.(answer.token);
  beginStay(answer, opening);
};
