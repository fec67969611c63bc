import { bookingEntity } from '../../../../common/entities/calendar.js';
import { canRemove } from '../../../../common/rights.js';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { bookings } from '../../queries/resources';
import { confirm } from '../../services/dialogs';
import { useMe } from '../../services/signInState';
import { formatSpan, formatTimes, startsOn } from '../../utils/spans';

const BookingRow = ({ booking, date }) => {
  const me = useMe();
  const { id, userId, userName, appointmentId } = booking;
  const times = startsOn(booking, date) ? formatTimes(booking) : formatSpan(booking);

  const release = async () => {
    const message = `${formatSpan(booking)}${appointmentId ? '. The appointment stays, without this resource.' : ''}`;
    if (await confirm({ title: 'Release this booking?', message, action: 'Release', cancel: 'Keep it' })) await bookings.remove(id);
  };
  const isMine = userId === me.id && canRemove(me.rights, bookingEntity);

  return (
    <ListRow
      bold
      title={times}
      subtitle={[userName, appointmentId && 'for an appointment'].filter(Boolean).join(' · ')}
      action={isMine ? <Button saves small kind="text" label="Release" aria-label={`Release ${times}`} onPress={release} /> : null}
    />
  );
};

export default BookingRow;
