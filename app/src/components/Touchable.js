import { TouchableRipple } from 'react-native-paper';

// In a browser only buttons answer to the space bar by themselves.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

/** Anything that can be pressed. It shows the press, and works by keyboard. */
const Touchable = ({ role = 'button', onPress, disabled, children, ...props }) => (
  <TouchableRipple
    borderless
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    onKeyDown={role === 'button' || disabled ? undefined : pressOnSpace(onPress)}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
);

export default Touchable;
