import { mdiClockCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import { formatMinutes, minutesOf } from '../../../../common/workingTime.js';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Checkbox from '../../components/inputs/Checkbox';
import Column from '../../components/Column';
import { recordTimeFor } from '../../queries/appointments';
import { toast } from '../../services/dialogs';

const SPLIT = 'split';

/** Whether this user has time to record for an appointment. */
export const awaitsMyTime = ({ state, end, participantUserIds, myTimeRecordIds }, me, now) =>
  state !== 'cancelled' &&
  end <= now &&
  participantUserIds?.includes(me.id) &&
  myTimeRecordIds?.length === 0 &&
  can(me.rights, 'timeRecord.start', 'write') &&
  can(me.rights, 'appointment.state', 'write');

/** Records the appointment's time. With several cases it first asks whose it is. */
const RecordTimeButton = ({ appointment, ...props }) => {
  const [choice, setChoice] = useState(null);
  const { cases = [] } = appointment;
  const duration = formatMinutes(minutesOf(appointment));
  const options = [{ id: SPLIT, clientName: 'Split evenly among all' }, ...cases];

  const record = async (chosen) => {
    setChoice(null);
    await recordTimeFor(appointment, chosen);
    toast(`${duration} recorded.`);
  };
  const actions = (
    <>
      <Button kind="outlined" label="Cancel" onPress={() => setChoice(null)} />
      <Button saves label="Record time" onPress={() => record(choice === SPLIT ? { split: true } : { caseId: choice })} />
    </>
  );

  return (
    <>
      <Button saves icon={mdiClockCheckOutline} label="Record time" onPress={() => (cases.length > 1 ? setChoice(SPLIT) : record())} {...props} />
      {choice ? (
        <Dialog title={`Whose ${duration} is this?`} onClose={() => setChoice(null)} actions={actions}>
          <Column gap={0} role="radiogroup" aria-label="Case">
            {options.map(({ id, clientName = 'Client' }) => (
              <Checkbox key={id} role="radio" label={clientName} value={id === choice} onChange={() => setChoice(id)} />
            ))}
          </Column>
        </Dialog>
      ) : null}
    </>
  );
};

export default RecordTimeButton;
