import { mdiAccountMultiple, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { hasClientVoice } from '../../../../../common/clientVoice.js';
import { entryEntity } from '../../../../../common/entities/entries.js';
import { canRemove } from '../../../../../common/rights.js';
import Button from '../../../components/Button';
import { confirm } from '../../../services/dialogs';
import { useRights } from '../../../services/signInState';
import { useIsWide } from '../../../utils/theme';
import { canWriteTogether } from '../describeEntry';

/** The buttons in the editor's header. */
const EditorActions = ({ draft, isDone }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const look = { saves: true, kind: 'header', iconOnly: !useIsWide() };
  const isStored = draft.state.useValue(({ stored }) => Boolean(stored));
  const { caseId, amendsId, followsId } = draft.place;

  const writeTogether = async () => {
    const { id } = await draft.save({ evenIfEmpty: true });
    navigation.navigate('TogetherPreview', { entryId: id });
  };
  const remove = async () => {
    const message = hasClientVoice(draft.state.get().stored)
      ? "The client's words and answer are lost with it, for good. Deleting an answered draft is logged."
      : 'What it says is lost for good.';
    if (!(await confirm({ title: 'Delete this draft?', message, action: 'Delete', danger: true })) || !(await draft.discard())) return;
    isDone.current = true;
    navigation.goBack();
  };

  return (
    <>
      {isStored && canRemove(rights, entryEntity) ? <Button {...look} icon={mdiTrashCanOutline} label="Delete draft" onPress={remove} /> : null}
      {caseId && !amendsId && !followsId && canWriteTogether(rights) ? (
        <Button {...look} icon={mdiAccountMultiple} label="Write together" onPress={writeTogether} />
      ) : null}
    </>
  );
};

export default EditorActions;
