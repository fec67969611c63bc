import { mdiPhoneAlert } from '@mdi/js';
import Banner from '../../components/Banner';

const CallingRestriction = ({ contact }) =>
  contact.callingRestriction ? <Banner icon={mdiPhoneAlert} message={contact.callingRestriction} /> : null;

export default CallingRestriction;
