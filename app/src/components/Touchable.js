import { TouchableRipple } from 'react-native-paper';

/** Anything that can be pressed. It shows the press, and works by keyboard. */
const Touchable = ({ role = 'button', onPress, disabled, children, ...props }) => (
  <TouchableRipple borderless role={role} disabled={disabled} onPress={() => onPress()} {...props}>
    <>{children}</>
  </TouchableRipple>
);

export default Touchable;
