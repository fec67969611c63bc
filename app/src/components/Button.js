import { ActivityIndicator } from 'react-native-paper';
import styled from 'styled-components/native';
import { useAction } from '../queries/useAction';
import { useIsOffline } from '../services/connection';
import colors from '../utils/colors';
import { radius, TOUCH_SIZE } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const kinds = {
  filled: { fill: 'accent', ink: 'onAccent' },
  outlined: { fill: 'sheet', ink: 'accent', edge: 'softBorder' },
  text: { ink: 'accent' },
  danger: { fill: 'danger', ink: 'sheet' },
  dangerText: { ink: 'danger' },
  header: { fill: 'headerDark', ink: 'onHeader' },
  headerMain: { fill: 'onHeader', ink: 'headerDark' },
  headerText: { ink: 'onHeader' },
  client: { fill: 'clientDark', ink: 'sheet' },
  clientOutlined: { fill: 'sheet', ink: 'clientDark', edge: 'softBorder' },
  clientText: { ink: 'clientDark' },
};

/**
 * `onPress` may be async: the button then waits, ignores further taps and shows a failure.
 * `saves` disables it while offline. With `iconOnly` the label is only its accessible name.
 */
const Button = ({ label, icon, iconOnly, kind = 'filled', onPress, disabled, saves, busy, grow, small, ...props }) => {
  const [run, isRunning] = useAction(onPress);
  const isBusy = busy || isRunning;
  const isDisabled = (useIsOffline() && saves) || disabled;
  const { fill, ink, edge } = kinds[kind];
  return (
    <Shape
      $fill={fill}
      $edge={edge}
      $padding={iconOnly ? 0 : fill ? 16 : 8}
      $grow={grow}
      onPress={run}
      disabled={Boolean(isDisabled)}
      aria-label={iconOnly ? label : undefined}
      {...props}
    >
      {isBusy && icon ? <ActivityIndicator size={18} color={colors[ink]} aria-hidden /> : null}
      {icon && !isBusy ? <Icon path={icon} color={ink} size={iconOnly ? 22 : 18} /> : null}
      {iconOnly ? null : (
        <Text bold variant={small ? 'small' : 'body'} color={ink} style={{ textAlign: 'center' }}>
          {label}
        </Text>
      )}
      {isBusy && !icon ? <BusyBar $ink={ink} /> : null}
    </Shape>
  );
};

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: ${TOUCH_SIZE}px;
  min-width: ${TOUCH_SIZE}px;
  max-width: 100%;
  padding: 4px ${({ $padding }) => $padding}px;
  border-radius: ${radius.input}px;
  background-color: ${({ $fill }) => colors[$fill] ?? 'transparent'};
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
  ${({ $edge }) => $edge && `border: 1px solid ${colors[$edge]};`}
  ${({ $grow }) => $grow && 'flex: 1;'}
`;

// A spinner would move the label, and fading it would cost its contrast.
const BusyBar = styled.View`
  position: absolute;
  left: 35%;
  right: 35%;
  bottom: 4px;
  height: 2px;
  background-color: ${({ $ink }) => colors[$ink]};
`;

export default Button;
