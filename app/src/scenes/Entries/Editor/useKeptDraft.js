import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { entries } from '../../../queries/entries';
import { useAutosave } from '../../../queries/useAutosave';
import { offlineState } from '../../../services/connection';
import { confirm, toast } from '../../../services/dialogs';
import { notices } from './notices';

const confirmLoss = (error) =>
  confirm({
    title: 'This text is not saved',
    message: `${error?.message ?? 'There is no connection.'} If you stay, the text is kept and saving is tried again.`,
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

/** Gives whether the editor may close. An empty draft is not left behind. */
const settle = async (draft) => {
  if (offlineState.get()) return !draft.isUnsaved() || draft.isEmpty() || confirmLoss();
  try {
    draft.dismissNotice();
    await draft.save();
    const { notice } = draft.state.get();
    if (notice) toast(notices[notice]);
    if (draft.isEmpty()) await draft.discard();
    return true;
  } catch (error) {
    return draft.isEmpty() || confirmLoss(error.code === 'offline' ? undefined : error);
  }
};

/** Saves the draft by itself and on leaving, and follows what other devices do with it. Gives `isDone`, a ref that lifts the guard. */
export const useKeptDraft = (draft) => {
  const navigation = useNavigation();
  const isDone = useRef(false);
  const isLeaving = useRef(false);
  useAutosave(draft);
  useEffect(() => navigation.addListener('blur', () => !isDone.current && draft.save().catch(() => {})), [navigation, draft]);

  const needsSettling = draft.state.useValue(({ stored }) => draft.isUnsaved() || (stored?.state === 'draft' && draft.isEmpty()));
  usePreventRemove(needsSettling, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    isDone.current ||= await settle(draft);
    isLeaving.current = false;
    if (isDone.current) navigation.dispatch(data.action);
  });

  // With the draft's id in the address, a reload comes back to it.
  const storedId = draft.state.useValue(({ stored }) => (stored?.state === 'draft' ? stored.id : undefined));
  useEffect(() => {
    if (storedId && !isDone.current && !isLeaving.current) navigation.setParams({ entryId: storedId });
  }, [navigation, storedId]);

  const { data: current, error } = entries.useOne(storedId, { caseId: draft.place.caseId });
  useEffect(() => {
    if (current) draft.receive(current);
  }, [draft, current]);
  useEffect(() => {
    if (error?.status !== 404 || draft.isUnsaved() || isDone.current || isLeaving.current) return;
    isDone.current = true;
    toast('This draft was deleted, or its file is no longer yours to see.');
    navigation.goBack();
  }, [draft, error, navigation]);

  return isDone;
};
