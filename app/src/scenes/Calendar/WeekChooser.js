import { useState } from 'react';
import { addDays } from '../../../../common/dates.js';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { loadable } from '../../utils/loadable';
import { datesOfWeek, formatPeriod } from '../../utils/spans';
import { today } from '../../utils/time';
import Stepper from './Stepper';

const MonthGrid = loadable('MonthGrid', () => import('./MonthGrid'));

/** Names the week of `date`, steps to its neighbours, and opens a month to go further. */
const WeekChooser = ({ date, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const dates = datesOfWeek(date);
  const week = formatPeriod(dates[0], dates[6]);
  const goTo = (day) => {
    setIsOpen(false);
    onChange(day);
  };
  const actions = (
    <>
      <Button kind="outlined" label="Cancel" onPress={() => setIsOpen(false)} />
      <Button label="Today" onPress={() => goTo(today())} />
    </>
  );

  return (
    <Stepper unit="week" onStep={(step) => onChange(addDays(date, 7 * step))}>
      <Button kind="text" label={week} aria-label={`${week}. Go to a date`} onPress={() => setIsOpen(true)} style={{ flexShrink: 1 }} />
      {isOpen ? (
        <Dialog title="Go to a date" onClose={() => setIsOpen(false)} actions={actions}>
          <MonthGrid date={date} onChange={goTo} />
        </Dialog>
      ) : null}
    </Stepper>
  );
};

export default WeekChooser;
