import { FormikProvider } from 'formik';
import { useState } from 'react';
import EditorScreen from './EditorScreen';
import FinalDialog from './FinalDialog';
import { useDraftForm } from './useDraftForm';
import { useFinalising } from './useFinalising';
import { useKeptDraft } from './useKeptDraft';

/** This is drawn on every key, and the screen under it is not. */
const DraftEditor = ({ start, fileName }) => {
  const [isAsking, setIsAsking] = useState(false);
  const { form, draft } = useDraftForm(start, () => setIsAsking(true));
  const isDone = useKeptDraft(draft);
  const close = () => setIsAsking(false);
  const { confirm, isBusy, isFinal } = useFinalising({ draft, isDone, isAsking, ask: form.submitForm, close });

  return (
    <FormikProvider value={form}>
      {isAsking && !isFinal ? <FinalDialog draft={draft} fileName={fileName} busy={isBusy} onConfirm={confirm} onClose={close} /> : null}
      <EditorScreen start={start} fileName={fileName} draft={draft} isDone={isDone} isAsking={isAsking} onFinalise={form.submitForm} />
    </FormikProvider>
  );
};

export default DraftEditor;
