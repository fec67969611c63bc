import { mdiFormTextboxPassword, mdiLockOutline, mdiLogout } from '@mdi/js';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TabBadge from '../../navigation/TabBadge';
import { tabs } from '../../navigation/tabs';
import { lock } from '../../services/session';
import { useMe } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import { confirmSignOut } from './confirmSignOut';

const More = ({ navigation }) => {
  const me = useMe();
  const isWide = useIsWide();
  return (
    <Screen title={isWide ? 'Your account' : 'More'} subtitle={me.organisation.name}>
      {isWide ? null : (
        <Card rows>
          {tabs
            .filter(({ onPhone, isOffered }) => !onPhone && isOffered(me.rights))
            .map(({ name, icon }) => (
              <ListRow key={name} role="link" icon={icon} title={name} right={<TabBadge name={name} />} onPress={() => navigation.navigate(name)} />
            ))}
        </Card>
      )}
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
