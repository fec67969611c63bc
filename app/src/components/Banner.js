import { mdiAlert, mdiInformationOutline } from '@mdi/js';
import styled from 'styled-components/native';
import colors from '../utils/colors';
import { radius } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';

const tones = {
  red: { fill: 'dangerTint', ink: 'danger', symbol: mdiAlert },
  green: { fill: 'tint', ink: 'accentDark', symbol: mdiInformationOutline },
  grey: { fill: 'neutralTint', ink: 'text', symbol: mdiInformationOutline },
};

/** A warning or a note across the width. Give it `role="alert"` when it appears in answer to something. */
const Banner = ({ message, tone = 'red', icon, action, ...props }) => {
  const { fill, ink, symbol } = tones[tone];
  return (
    <Strip $fill={fill} {...props}>
      <Icon path={icon ?? symbol} size={16} color={ink} />
      <Text variant="small" bold color={ink} style={{ flexGrow: 1 }}>
        {message}
      </Text>
      {action}
    </Strip>
  );
};

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 7px 12px;
  border-radius: ${radius.input}px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

export default Banner;
