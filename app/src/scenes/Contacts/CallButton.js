import { mdiPhone } from '@mdi/js';
import Button from '../../components/Button';
import { startCall } from './calling';

/** Calls the person's `number` ('phone' or 'secondPhone'), by default the first that they have. */
const CallButton = ({ person, number = person.phone ? 'phone' : 'secondPhone', ...props }) =>
  person[number] ? (
    <Button icon={mdiPhone} label="Call" aria-label={`Call ${person.name ?? ''}`} onPress={() => startCall(person, number)} {...props} />
  ) : null;

export default CallButton;
