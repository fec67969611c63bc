import { mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import colors from '../utils/colors';
import Icon from './Icon';
import Touchable from './Touchable';

/** The red round button. Screens get it through their `add` property. */
const AddButton = ({ label, onPress }) => (
  <Circle aria-label={label} onPress={onPress}>
    <Icon path={mdiPlus} size={28} color="sheet" />
  </Circle>
);

const Circle = styled(Touchable)`
  position: absolute;
  right: 18px;
  bottom: 18px;
  width: 58px;
  height: 58px;
  border-radius: 29px;
  align-items: center;
  justify-content: center;
  background-color: ${colors.danger};
`;

export default AddButton;
