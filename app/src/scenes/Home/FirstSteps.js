import { mdiAccountPlusOutline, mdiCheckCircle, mdiFolderPlusOutline, mdiHomeGroup } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useRegister } from '../../queries/cases';
import { groups } from '../../queries/groups';
import { users } from '../../queries/users';
import { useRights } from '../../services/signInState';
import { mayOpenCases } from '../Cases/caseRights';

/** What an administrator does first. It shows until the organisation has a case. */
const FirstSteps = () => {
  const navigation = useNavigation();
  const rights = useRights();
  const mayOpen = mayOpenCases(rights);
  const isNew = useRegister({ limit: 1 }, { enabled: mayOpen }).data?.length === 0 && mayOpen;
  const hasColleagues = users.useAll(undefined, { enabled: isNew }).data?.length > 1;
  const hasGroups = groups.useAll(undefined, { enabled: isNew }).data?.length > 0;
  if (!isNew) return null;

  const step = (screen, icon, title, hint, isDone) => (
    <ListRow
      bold
      role="link"
      left={<Icon path={isDone ? mdiCheckCircle : icon} color={isDone ? 'accent' : 'text'} />}
      title={title}
      subtitle={hint}
      value={isDone ? 'Done' : undefined}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Section title="First steps">
      <Card rows>
        {can(rights, 'admin.users', 'write')
          ? step('Users', mdiAccountPlusOutline, 'Add your colleagues', 'Each gets a role and a first password.', hasColleagues)
          : null}
        {step('Groups', mdiHomeGroup, 'Add a group, if you have any', 'A team or a house with its own entries and calendar.', hasGroups)}
        {step('CaseRegister', mdiFolderPlusOutline, 'Open the first case', 'Only the staff whom you assign can read its file.')}
      </Card>
    </Section>
  );
};

export default FirstSteps;
