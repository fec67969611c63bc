import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import Avatar from '../components/Avatar';
import Column from '../components/Column';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useMe } from '../services/signInState';
import colors from '../utils/colors';
import { radius, TOUCH_SIZE } from '../utils/theme';
import { openTab } from './openTab';
import TabBadge from './TabBadge';
import { tabRoute, tabs } from './tabs';

const Sidebar = (props) => {
  const { state, insets } = props;
  const me = useMe();
  const linkTo = (name) => {
    const isCurrent = state.routes[state.index].name === tabRoute(name);
    return {
      role: 'link',
      $current: isCurrent,
      'aria-current': isCurrent ? 'page' : undefined,
      onPress: () => openTab(props, name, { toStart: true }),
    };
  };

  return (
    <Bar role="navigation" aria-label="Main" style={{ paddingTop: insets.top + 22, paddingBottom: insets.bottom + 20, marginLeft: insets.left }}>
      <Text
        variant="large"
        color="accentDark"
        numberOfLines={3}
        style={{ fontWeight: '800', paddingHorizontal: 12, marginBottom: 18, flexShrink: 0 }}
      >
        {me.organisation.name}
      </Text>
      <ScrollView contentContainerStyle={{ gap: 2 }}>
        {tabs
          .filter(({ name, isOffered }) => name !== 'More' && isOffered(me.rights))
          .map(({ name, icon }) => {
            const link = linkTo(name);
            const color = link.$current ? 'accentDark' : 'text';
            return (
              <Link key={name} {...link}>
                <Icon path={icon} color={color} />
                <Text bold color={color} style={{ flexGrow: 1 }}>
                  {name}
                </Text>
                <TabBadge name={name} />
              </Link>
            );
          })}
      </ScrollView>
      <Link {...linkTo('More')}>
        <Avatar name={me.name} />
        <Column grow gap={0}>
          <Text bold numberOfLines={2}>
            {me.name}
          </Text>
          <Text variant="small">Your account</Text>
        </Column>
      </Link>
    </Bar>
  );
};

const Bar = styled.View`
  width: 220px;
  padding: 0 12px;
  background-color: ${colors.sheet};
  border-right-width: 1px;
  border-right-color: ${colors.line};
`;

const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${TOUCH_SIZE}px;
  padding: 6px 12px;
  border-radius: ${radius.input}px;
  background-color: ${({ $current }) => ($current ? colors.tint : 'transparent')};
`;

export default Sidebar;
