import { mdiClockOutline } from '@mdi/js';
import { useState } from 'react';
import { HOUR } from '../../../../../common/dates.js';
import { entryEntity } from '../../../../../common/entities/entries.js';
import { timeProblem } from '../../../../../common/entryRules.js';
import * as schemas from '../../../../../common/schemas.js';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import InstantInput from '../../../components/inputs/InstantInput';
import Labelled from '../../../components/inputs/Labelled';
import ListRow from '../../../components/ListRow';
import { formatInstant } from '../../../utils/time';

const { label } = entryEntity.fields.occurredAt;

const problemWith = (instant) =>
  schemas.instant.safeParse(instant).success ? timeProblem(instant, Date.now() + HOUR) : 'Please give a date and a time.';

const WhenDialog = ({ value, onChange, onClose }) => {
  const [chosen, setChosen] = useState(value);
  const [problem, setProblem] = useState();
  const apply = () => {
    setProblem(problemWith(chosen));
    if (problemWith(chosen)) return;
    onChange(chosen);
    onClose();
  };
  const actions = (
    <>
      <Button kind="outlined" label="Cancel" onPress={onClose} />
      <Button label="Done" onPress={apply} />
    </>
  );
  return (
    <Dialog title="When did it happen?" onClose={onClose} actions={actions}>
      <Labelled error={problem} hint="The file is ordered by this time. An entry written on a later day says so.">
        <InstantInput label={label} value={chosen} onChange={setChosen} invalid={Boolean(problem)} />
      </Labelled>
    </Dialog>
  );
};

const WhenRow = ({ value, onChange, disabled }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={mdiClockOutline} title={label} value={formatInstant(value)} onPress={disabled ? undefined : () => setIsOpen(true)} />
      {isOpen ? <WhenDialog value={value} onChange={onChange} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
};

export default WhenRow;
