import { mdiChevronDown } from '@mdi/js';
import { useState } from 'react';
import { isChosen } from './choosing';
import InputButton from './InputButton';
import PickerDialog from './PickerDialog';

/** Shows what is chosen and opens a PickerDialog, whose properties it takes. `text` replaces the chosen labels. */
const Picker = ({ text, placeholder, invalid, disabled, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = props.options.filter((option) => isChosen(props.value, option.value, props.multiple));
  const close = () => {
    setIsOpen(false);
    props.onSearch?.('');
  };
  return (
    <>
      <InputButton
        label={props.label}
        text={text ?? chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        icon={mdiChevronDown}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <PickerDialog {...props} onClose={close} /> : null}
    </>
  );
};

export default Picker;
