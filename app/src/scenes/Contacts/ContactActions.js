import { mdiArchiveArrowDownOutline, mdiContentCopy, mdiFolderAccountOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { contacts } from '../../queries/contacts';
import { toast } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import CopyTargetDialog from './CopyTargetDialog';

const ContactActions = ({ id, caseId, isMember, mayArchive }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const [isCopying, setIsCopying] = useState(false);

  const archive = async () => {
    await contacts.remove(id);
    toast('Contact archived.', { action: 'Undo', onPress: () => contacts.act(id, 'restore') });
  };
  const openCase = () =>
    isMember ? navigation.navigate('Case', { caseId, section: 'contacts' }) : navigation.navigate('ContactsOfCase', { caseId });

  return (
    <Row wrap gap={0} style={{ columnGap: 8, marginLeft: -6 }}>
      {isMember || can(rights, 'admin.cases') ? (
        <Button small kind="text" icon={mdiFolderAccountOutline} label="Open the case" onPress={openCase} />
      ) : null}
      {can(rights, contactEntity, 'write') ? (
        <Button small kind="text" icon={mdiContentCopy} label="Copy to another case" onPress={() => setIsCopying(true)} />
      ) : null}
      {mayArchive ? <Button small saves kind="text" icon={mdiArchiveArrowDownOutline} label="Archive" onPress={archive} /> : null}
      {isCopying ? <CopyTargetDialog contact={{ id, caseId }} onClose={() => setIsCopying(false)} /> : null}
    </Row>
  );
};

export default memo(ContactActions);
