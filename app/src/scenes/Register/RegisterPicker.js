import { useState } from 'react';
import { formatDate } from '../../../../common/dates.js';
import Picker from '../../components/inputs/Picker';
import { nameOfCase, useRegister } from '../../queries/cases';
import { useDebounced } from '../../utils/useDebounced';

const optionOf = (theCase) => ({
  value: theCase.id,
  label: nameOfCase(theCase),
  detail: theCase.birthDate && `born ${formatDate(theCase.birthDate)}`,
});

/** Chooses cases from the whole register, which is searched on the server. `known` are the cases that were chosen before. */
const RegisterPicker = ({ known = [], onChange, ...props }) => {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const found = useRegister({ q: search || undefined, limit: 60 }, { keepPrevious: true }).data ?? [];
  const [picked, setPicked] = useState([]);
  const byId = new Map([...known, ...picked, ...found].map((theCase) => [theCase.id, theCase]));
  const casesOf = (value) => [value].flat().flatMap((id) => byId.get(id) ?? []);

  const choose = (value) => {
    // A search may have brought them up, and the next one would take them out of view.
    setPicked(search || !props.multiple ? casesOf(value) : picked);
    onChange(value);
  };

  return (
    <Picker
      {...props}
      options={(search ? found : [...byId.values()]).map(optionOf)}
      text={casesOf(props.value).map(nameOfCase).join(', ')}
      onSearch={setTyped}
      onChange={choose}
    />
  );
};

export default RegisterPicker;
