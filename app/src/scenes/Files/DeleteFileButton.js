import { mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { fileEntity } from '../../../../common/entities/files.js';
import { mayDeleteUpload } from '../../../../common/files.js';
import { can, canRemove } from '../../../../common/rights.js';
import Button from '../../components/Button';
import { cases } from '../../queries/cases';
import { files } from '../../queries/files';
import { confirm, toast } from '../../services/dialogs';
import { useMe } from '../../services/signInState';
import { nameOf } from './describeFile';

const DeleteFileButton = ({ file }) => {
  const navigation = useNavigation();
  const me = useMe();
  const isAllowed = canRemove(me.rights, fileEntity) && mayDeleteUpload(me, file);
  const { data: theCase } = cases.useOne(isAllowed && can(me.rights, 'case.status') && file.caseId);
  if (!isAllowed || theCase?.status === 'closed') return null;

  const remove = async () => {
    const message = `It is deleted for the whole team, and cannot be brought back.${file.attached ? ' Its entry will say that you removed it.' : ''}`;
    if (!(await confirm({ title: `Delete “${nameOf(file)}”?`, message, action: 'Delete', danger: true }))) return;
    await files.remove(file.id);
    navigation.goBack();
    toast('The file was deleted.');
  };

  return <Button saves kind="dangerText" icon={mdiTrashCanOutline} label="Delete file" onPress={remove} style={{ alignSelf: 'flex-start' }} />;
};

export default DeleteFileButton;
