import styled from 'styled-components/native';
import Icon from './Icon';
import Text from './Text';

/** Says that there is nothing, and with `hint` or a button as its child what to do next. */
const Empty = ({ icon, message, hint, children }) => (
  <Centre>
    {icon ? <Icon path={icon} size={40} color="accent" /> : null}
    <Text bold style={{ textAlign: 'center' }}>
      {message}
    </Text>
    {hint ? (
      <Text color="muted" style={{ textAlign: 'center', maxWidth: 420 }}>
        {hint}
      </Text>
    ) : null}
    {children}
  </Centre>
);

const Centre = styled.View`
  align-items: center;
  gap: 10px;
  padding: 36px 16px;
`;

export default Empty;
