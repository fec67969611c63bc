import { mdiCheck } from '@mdi/js';
import styled from 'styled-components/native';
import colors from '../../utils/colors';
import { radius, TOUCH_SIZE } from '../../utils/theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import { isChosen, toggled } from './choosing';

/** A few `options` (`{ value, label }`), all in view. With `multiple` the value is a list; with `clearable` a second tap gives null. */
const Chips = ({ label, options, value, onChange, multiple, clearable, disabled }) => (
  <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
    {options.map((option) => {
      const chosen = isChosen(value, option.value, multiple);
      return (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={chosen}
          $chosen={chosen}
          disabled={disabled}
          onPress={() => onChange(multiple ? toggled(value, option.value) : chosen && clearable ? null : option.value)}
        >
          {chosen ? <Icon path={mdiCheck} size={16} color="accentDark" /> : null}
          <Text bold={chosen} color={chosen ? 'accentDark' : disabled ? 'muted' : 'text'}>
            {option.label}
          </Text>
        </Chip>
      );
    })}
  </Row>
);

const Chip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: ${TOUCH_SIZE}px;
  min-width: ${TOUCH_SIZE}px;
  max-width: 100%;
  padding: 4px 14px;
  border-radius: ${radius.input}px;
  border: 1px solid ${({ $chosen }) => ($chosen ? colors.accent : colors.softBorder)};
  background-color: ${({ $chosen }) => ($chosen ? colors.tint : colors.sheet)};
`;

export default Chips;
