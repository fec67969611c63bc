import styled from 'styled-components/native';
import colors from '../utils/colors';
import { radius } from '../utils/theme';

/** The white page with rounded top corners that lies over a header. */
const Sheet = styled.View`
  flex-grow: 1;
  background-color: ${colors.sheet};
  border-top-left-radius: ${radius.card}px;
  border-top-right-radius: ${radius.card}px;
`;

export default Sheet;
