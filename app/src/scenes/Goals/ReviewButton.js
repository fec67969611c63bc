import { mdiFilePdfBox } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { reviewEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import { useRights } from '../../services/signInState';

const ReviewButton = ({ theCase, style }) => {
  const navigation = useNavigation();
  if (!can(useRights(), reviewEntity)) return null;
  return (
    <Button
      style={style}
      kind="outlined"
      icon={mdiFilePdfBox}
      label="Review report"
      onPress={() => navigation.navigate('Reviews', { caseId: theCase.id })}
    />
  );
};

export default ReviewButton;
