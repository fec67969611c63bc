import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import BigText from '../BigText';

/** A page that says one thing. */
const OneMessage = ({ icon, message, detail }) => (
  <Column gap={14} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
    <Icon path={icon} size={72} color="client" />
    <BigText variant="heading" size={24} style={{ textAlign: 'center' }}>
      {message}
    </BigText>
    <BigText color="muted" role="status" style={{ textAlign: 'center' }}>
      {detail}
    </BigText>
  </Column>
);

export default OneMessage;
