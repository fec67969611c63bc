import { useIsWide } from '../../utils/theme';
import CallButton from './CallButton';

const CallClientButton = ({ theCase: { id, clientName, phone, phoneToDial, isMember, status } }) => (
  <CallButton
    kind="header"
    iconOnly={!useIsWide()}
    person={{ kind: 'client', id, caseId: id, name: clientName, phone, phoneToDial, isMember, caseStatus: status }}
  />
);

export default CallClientButton;
