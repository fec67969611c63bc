import { mdiFolderAccountOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import { useRights } from '../../services/signInState';

const NoCases = () => {
  const navigation = useNavigation();
  const seesRegister = can(useRights(), 'admin.cases');
  const hint = seesRegister ? 'Cases are opened and assigned in the register.' : 'A case appears here as soon as an administrator assigns you to it.';
  return (
    <Empty icon={mdiFolderAccountOutline} message="No cases assigned yet." hint={hint}>
      {seesRegister ? <Button kind="outlined" label="Open the case register" onPress={() => navigation.navigate('CaseRegister')} /> : null}
    </Empty>
  );
};

export default NoCases;
