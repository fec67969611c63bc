import styled from 'styled-components/native';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';

/** The amber that marks the client's own voice. */
const VoiceBox = styled.View`
  gap: 4px;
  padding: 10px 12px;
  border-radius: ${radius.tag}px;
  border-left-width: 4px;
  border-left-color: ${colors.client};
  background-color: ${colors.clientTint};
`;

export default VoiceBox;
