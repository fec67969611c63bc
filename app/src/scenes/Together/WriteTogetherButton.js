import { mdiAccountMultipleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import { useRights } from '../../services/signInState';

/** Starts from `theCase`, or from an `entry` that is an own draft. */
const WriteTogetherButton = ({ theCase, entry, occurredAt, ...props }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const mayStart = ['entry.text', 'entry.type', 'entry.clientParticipated'].every((right) => can(rights, right, 'write'));
  if (!mayStart || theCase?.status === 'closed' || theCase?.isMember === false) return null;
  const params = entry ? { entryId: entry.id } : { caseId: theCase.id, ...(occurredAt && { occurredAt }) };
  return <Button icon={mdiAccountMultipleOutline} label="Write together" onPress={() => navigation.navigate('TogetherPreview', params)} {...props} />;
};

export default WriteTogetherButton;
