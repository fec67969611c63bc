import styled from 'styled-components/native';
import colors from '../utils/colors';

/** The strip under a sheet, for buttons that stay in view. */
const Footer = styled.View`
  background-color: ${colors.sheet};
  border-top-width: 1px;
  border-top-color: ${colors.line};
`;

export default Footer;
