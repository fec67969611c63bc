import { loadable } from '../../utils/loadable';
import { today } from '../../utils/time';
import Button from '../Button';
import Dialog from '../Dialog';

const MonthGrid = loadable('MonthGrid', () => import('./MonthGrid'));

/** Chooses a day from a month's grid. */
const DayDialog = ({ title, date, onChange, onClose }) => {
  const choose = (day) => {
    onClose();
    onChange(day);
  };
  const actions = (
    <>
      <Button kind="outlined" label="Cancel" onPress={onClose} />
      <Button label="Today" onPress={() => choose(today())} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <MonthGrid date={date} onChange={choose} />
    </Dialog>
  );
};

export default DayDialog;
