import { mdiLockOutline } from '@mdi/js';
import { useNavigation, useRoute } from '@react-navigation/native';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useCase } from '../../queries/cases';
import { isRefusal } from '../../queries/reading';

/** Shows `children(theCase)` for the screen's `caseId`, and nothing of the case from the moment that access ends. */
const WithCase = ({ title = 'Case', children }) => {
  const navigation = useNavigation();
  const query = useCase(useRoute().params.caseId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {isRefusal(query.error) ? (
        <Empty icon={mdiLockOutline} message="You are not on this case." hint="If you need it, ask an administrator to assign you.">
          <Button kind="outlined" label="Leave" onPress={() => navigation.popToTop()} />
        </Empty>
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
};

export default WithCase;
