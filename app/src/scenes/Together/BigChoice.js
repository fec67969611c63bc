import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';
import BigText from './BigText';
import { useTextScale } from './textScale';

const symbols = { checkbox: [mdiCheckboxBlankOutline, mdiCheckboxMarked], radio: [mdiRadioboxBlank, mdiRadioboxMarked] };

/** A radio button, or with `role="checkbox"` a tick box, that is pressed anywhere on its card. */
const BigChoice = ({ label, detail, chosen, role = 'radio', onPress }) => (
  <Shape role={role} aria-checked={chosen} $chosen={chosen} onPress={onPress}>
    <Icon path={symbols[role][chosen ? 1 : 0]} size={24 * useTextScale(1.5)} />
    <Column gap={0} style={{ flexShrink: 1 }}>
      <BigText size={18} bold={chosen}>
        {label}
      </BigText>
      {detail ? <BigText size={15} color="muted" children={detail} /> : null}
    </Column>
  </Shape>
);

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 50px;
  max-width: 100%;
  padding: ${({ $chosen }) => ($chosen ? '7px 13px 7px 11px' : '8px 14px 8px 12px')};
  border-radius: ${radius.input}px;
  border: ${({ $chosen }) => ($chosen ? `2px solid ${colors.clientDark}` : `1px solid ${colors.softBorder}`)};
  background-color: ${({ $chosen }) => ($chosen ? colors.clientTint : colors.sheet)};
`;

export default BigChoice;
