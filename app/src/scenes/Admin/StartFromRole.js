import { useFormikContext } from 'formik';
import { useState } from 'react';
import { optionsOf } from '../../components/inputs/choosing';
import Labelled from '../../components/inputs/Labelled';
import Picker from '../../components/inputs/Picker';
import { roles } from '../../queries/roles';

const LABEL = 'Start from';

/** Copies another role's rights into the surrounding form. */
const StartFromRole = () => {
  const { setFieldValue } = useFormikContext();
  const [chosenId, setChosenId] = useState(null);
  const all = roles.useAll().data ?? [];
  const choose = (id) => {
    setChosenId(id);
    setFieldValue('rights', all.find((role) => role.id === id).rights);
  };
  return (
    <Labelled label={LABEL}>
      <Picker label={LABEL} placeholder="No rights" options={optionsOf(all)} value={chosenId} onChange={choose} />
    </Labelled>
  );
};

export default StartFromRole;
