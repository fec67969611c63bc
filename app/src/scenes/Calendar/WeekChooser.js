import { useState } from 'react';
import { addDays } from '../../../../common/dates.js';
import Button from '../../components/Button';
import DayDialog from '../../components/inputs/DayDialog';
import Stepper from '../../components/inputs/Stepper';
import { datesOfWeek, formatPeriod } from '../../utils/spans';

/** Names the week of `date`, steps to its neighbours, and opens a month to go further. */
const WeekChooser = ({ date, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const dates = datesOfWeek(date);
  const week = formatPeriod(dates[0], dates[6]);

  return (
    <Stepper unit="week" onStep={(step) => onChange(addDays(date, 7 * step))}>
      <Button kind="text" label={week} aria-label={`${week}. Go to a date`} onPress={() => setIsOpen(true)} style={{ flexShrink: 1 }} />
      {isOpen ? <DayDialog title="Go to a date" date={date} onChange={onChange} onClose={() => setIsOpen(false)} /> : null}
    </Stepper>
  );
};

export default WeekChooser;
