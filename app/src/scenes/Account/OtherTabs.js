import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import TabBadge from '../../navigation/TabBadge';
import { tabs } from '../../navigation/tabs';
import { useRights } from '../../services/signInState';

/** The parts of the app that a phone's bottom tabs have no room for. */
const OtherTabs = () => {
  const navigation = useNavigation();
  const rights = useRights();
  return (
    <Card rows>
      {tabs
        .filter(({ onPhone, isOffered }) => !onPhone && isOffered(rights))
        .map(({ name, icon }) => (
          <ListRow key={name} role="link" icon={icon} title={name} right={<TabBadge name={name} />} onPress={() => navigation.navigate(name)} />
        ))}
    </Card>
  );
};

export default OtherTabs;
