import { mdiFormTextboxPassword, mdiLockOutline, mdiLogout } from '@mdi/js';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { lock } from '../../services/session';
import { useMe } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import { confirmSignOut } from './confirmSignOut';
import OtherTabs from './OtherTabs';

const More = ({ navigation }) => {
  const me = useMe();
  const isWide = useIsWide();
  return (
    <Screen title={isWide ? 'Your account' : 'More'} subtitle={me.organisation.name}>
      {isWide ? null : <OtherTabs />}
      <Section title="Signed in as">
        <Card rows>
          <ListRow bold left={<Avatar name={me.name} />} title={me.name} subtitle={me.email} />
          <ListRow icon={mdiFormTextboxPassword} title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
          <ListRow icon={mdiLockOutline} title="Lock now" onPress={lock} />
          <ListRow icon={mdiLogout} title="Sign out" onPress={confirmSignOut} />
        </Card>
      </Section>
    </Screen>
  );
};

export default More;
