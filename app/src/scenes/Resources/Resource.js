import { mdiCalendarCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { bookings, resources } from '../../queries/resources';
import { useRights } from '../../services/signInState';
import { datesOfWeek, usualHourOn, weekAround } from '../../utils/spans';
import { dateOf, today } from '../../utils/time';
import DaySections from '../Calendar/DaySections';
import SpanFields from '../Calendar/SpanFields';
import WeekChooser from '../Calendar/WeekChooser';
import BookingRow from './BookingRow';

const renderDay = (ofDay, date) => (
  <Card rows>
    {ofDay.map((booking) => (
      <BookingRow key={booking.id} booking={booking} date={date} />
    ))}
  </Card>
);

const Resource = ({ route }) => {
  const { resourceId } = route.params;
  const [date, setDate] = useState(today);
  const [isBooking, setIsBooking] = useState(false);
  const resource = resources.useOne(resourceId);
  const week = bookings.useAll({ resourceId, ...weekAround(date) });
  const { name = 'Resource', kind, active } = resource.data ?? {};
  const mayBook = can(useRights(), 'booking.start', 'write') && active;

  const showBooked = ({ start }) => {
    setIsBooking(false);
    setDate(dateOf(start));
  };
  const empty = (
    <Empty icon={mdiCalendarCheckOutline} message="No bookings in this week." hint={mayBook ? 'Every slot is free to book.' : undefined} />
  );

  return (
    <Screen
      title={name}
      subtitle={active === false ? `${kind} · Retired` : kind}
      add={mayBook && { label: 'Book', onPress: () => setIsBooking(true) }}
    >
      <WeekChooser date={date} onChange={setDate} />
      <Loaded query={resource.data ? week : resource}>
        {(spans) => <DaySections dates={datesOfWeek(date)} spans={spans} renderDay={renderDay} empty={empty} />}
      </Loaded>
      {isBooking ? (
        <RecordForm records={bookings} defaults={{ resourceId, ...usualHourOn(date) }} onSaved={showBooked}>
          <FormDialog title={`Book ${name}`} saveLabel="Book" onClose={() => setIsBooking(false)}>
            <SpanFields />
          </FormDialog>
        </RecordForm>
      ) : null}
    </Screen>
  );
};

export default Resource;
