import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { showInFeed } from '../../../queries/entries';
import { useAction } from '../../../queries/useAction';
import { offlineState } from '../../../services/connection';
import { toast } from '../../../services/dialogs';
import { useSignInStatus } from '../../../services/signInState';
import { dateOf, formatLongDate, today } from '../../../utils/time';
import { fileOf } from '../describeEntry';
import { revealSaved } from '../revealSaved';
import { useSaveShortcut } from './useSaveShortcut';

const showsEntries = ({ name, params } = {}) =>
  name === 'Entry' || (['Case', 'Group'].includes(name) && (params.section ?? 'documentation') === 'documentation');

/** Goes back if the screen below shows the saved entry, and otherwise to the entry itself. */
const showSaved = (navigation, entry) => {
  const { id, amendsId, occurredAt } = entry;
  const entryId = amendsId ?? id;
  if (!showsEntries(navigation.getState().routes.at(-2))) return navigation.replace('Entry', { entryId });
  if (amendsId) return navigation.goBack();
  showInFeed(fileOf(entry), entry);
  revealSaved(id);
  if (occurredAt && dateOf(occurredAt) !== today()) {
    toast(`Saved under ${formatLongDate(dateOf(occurredAt))}.`, { action: 'Open', onPress: () => navigation.navigate('Entry', { entryId }) });
  }
  return navigation.goBack();
};

/** The steps from "Save as final" to the saved entry. Failures show in the editor, which keeps the text. */
export const useFinalising = ({ draft, isDone, isAsking, ask, close }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isAsking) Keyboard.dismiss();
  }, [isAsking]);

  const [confirm, isBusy] = useAction(async () => {
    await draft.finalise().catch(() => {});
    close();
  });
  useSaveShortcut(() => !offlineState.get() && (isAsking ? confirm() : ask()), useSignInStatus() === 'active' && isFocused);

  // Also when it was made final on another device, or by a request whose answer was lost.
  const final = draft.state.useValue(({ stored }) => (stored?.state === 'final' ? stored : null));
  useEffect(() => {
    if (!final || !isFocused || isDone.current) return;
    isDone.current = true;
    showSaved(navigation, final);
  }, [final, isFocused, isDone, navigation]);

  return { confirm, isBusy, isFinal: Boolean(final) };
};
