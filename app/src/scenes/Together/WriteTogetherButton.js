import { mdiAccountMultipleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useRights } from '../../services/signInState';
import { canWriteTogether } from '../Entries/describeEntry';

/** Starts a new entry in `theCase`, to be written together. */
const WriteTogetherButton = ({ theCase, occurredAt, ...props }) => {
  const navigation = useNavigation();
  if (!canWriteTogether(useRights()) || theCase.status === 'closed' || theCase.isMember === false) return null;
  const params = { caseId: theCase.id, ...(occurredAt && { occurredAt }) };
  return <Button icon={mdiAccountMultipleOutline} label="Write together" onPress={() => navigation.navigate('TogetherPreview', params)} {...props} />;
};

export default WriteTogetherButton;
