import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import styled from 'styled-components/native';
import { TOUCH_SIZE } from '../../utils/theme';
import Column from '../Column';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const symbols = { checkbox: [mdiCheckboxBlankOutline, mdiCheckboxMarked], radio: [mdiRadioboxBlank, mdiRadioboxMarked] };

/** A tick box with its label, or with `role="radio"` one of several choices. */
const Checkbox = ({ label, detail, value, onChange, role = 'checkbox', disabled, right, style }) => (
  <Line role={role} aria-label={label} aria-checked={Boolean(value)} disabled={disabled} onPress={() => onChange(!value)} style={style}>
    <Icon path={symbols[role][value ? 1 : 0]} size={22} color={value && !disabled ? 'accent' : 'muted'} />
    <Column grow gap={0} style={{ alignItems: 'flex-start' }}>
      <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
    </Column>
    {right}
  </Line>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px 2px;
  border-radius: 8px;
`;

export default Checkbox;
