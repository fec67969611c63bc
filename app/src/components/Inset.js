import styled from 'styled-components/native';
import colors from '../utils/colors';
import { radius } from '../utils/theme';

/** A white box inside a Card. */
const Inset = styled.View`
  gap: 8px;
  padding: 10px 12px;
  border-radius: ${radius.input}px;
  background-color: ${colors.sheet};
`;

export default Inset;
