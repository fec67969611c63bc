import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import styled from 'styled-components/native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useRights } from '../services/signInState';
import colors from '../utils/colors';
import { openTab } from './openTab';
import { screens } from './screens';
import TabBadge from './TabBadge';
import { tabRoute, tabs } from './tabs';

const BottomTabs = (props) => {
  const { state, insets } = props;
  const rights = useRights();
  const route = state.routes[state.index];
  if (screens[getFocusedRouteNameFromRoute(route)]?.fullScreen) return null;

  const shown = tabs.filter(({ onPhone, isOffered }) => onPhone && isOffered(rights));
  const current = shown.find(({ name }) => tabRoute(name) === route.name)?.name ?? 'More';
  return (
    <Bar role="navigation" aria-label="Main" style={{ paddingBottom: insets.bottom }}>
      {shown.map(({ name, icon }) => {
        const color = name === current ? 'accent' : 'muted';
        return (
          <Tab key={name} role="link" aria-current={name === current ? 'page' : undefined} onPress={() => openTab(props, name)}>
            <Icon path={icon} size={24} color={color} />
            <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ fontSize: 11 }}>
              {name}
            </Text>
            <Corner>
              <TabBadge name={name} />
            </Corner>
          </Tab>
        );
      })}
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  background-color: ${colors.sheet};
  border-top-width: 1px;
  border-top-color: ${colors.line};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 8px 0 9px;
`;

const Corner = styled.View`
  position: absolute;
  top: -1px;
  left: 50%;
  transform: scale(0.8);
`;

export default BottomTabs;
