import { appointmentEntity } from '../../../../common/entities/calendar.js';
import Tag from '../../components/Tag';

const tones = { planned: 'grey', confirmed: 'green', cancelled: 'red', done: 'grey' };

const AppointmentTag = ({ appointment: { state } }) =>
  state ? <Tag tone={tones[state]} label={appointmentEntity.fields.state.choices[state]} /> : null;

export default AppointmentTag;
