import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';
import BigText from './BigText';
import { useTextScale } from './textScale';

const kinds = {
  filled: { fill: 'clientDark', ink: 'sheet' },
  outlined: { fill: 'sheet', ink: 'clientDark', edge: 'softBorder' },
  text: { ink: 'clientDark' },
};

/** A button whose words grow with the client's text size. */
const BigButton = ({ label, icon, kind = 'filled', size = kind === 'text' ? 17 : 18, mostScale, grow, ...props }) => {
  const { fill, ink, edge } = kinds[kind];
  const scale = useTextScale(mostScale);
  return (
    <Shape $fill={fill} $edge={edge} $grow={grow} $isPlain={kind === 'text'} {...props}>
      {icon ? <Icon path={icon} color={ink} size={22 * scale} /> : null}
      <BigText bold size={size} color={ink} mostScale={mostScale} style={grow && { textAlign: 'center' }}>
        {label}
      </BigText>
    </Shape>
  );
};

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  max-width: 100%;
  padding: 6px ${({ $isPlain }) => ($isPlain ? 4 : 16)}px;
  border-radius: ${radius.input}px;
  background-color: ${({ $fill }) => colors[$fill] ?? 'transparent'};
  ${({ $edge }) => $edge && `border: 1px solid ${colors[$edge]};`}
  ${({ $grow }) => $grow && 'flex: 1;'}
  ${({ $isPlain }) => $isPlain && 'align-self: flex-start;'}
`;

export default BigButton;
