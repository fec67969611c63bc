import { useState } from 'react';
import { View } from 'react-native';
import { matchesWords } from '../../../../common/text.js';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';
import Checkbox from './Checkbox';
import { isChosen, toggled } from './choosing';
import SearchInput from './SearchInput';

const SEARCH_FROM = 8;
const MOST_SHOWN = 50;

/** Chooses among `options` (`{ value, label, detail }`). With `onSearch` the caller filters them, as for a list too long to load. */
const PickerDialog = ({ label, options, value, onChange, multiple, clearable, onSearch, onClose }) => {
  const [search, setSearch] = useState('');
  const matches = search && !onSearch ? options.filter((option) => matchesWords(`${option.label} ${option.detail ?? ''}`, search)) : options;
  const type = (text) => {
    setSearch(text);
    onSearch?.(text);
  };
  const choose = (chosen) => {
    onChange(multiple ? toggled(value, chosen) : chosen);
    if (!multiple) onClose();
  };

  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={
        <>
          {clearable && !multiple && value ? <Button kind="text" label="Clear" onPress={() => choose(null)} /> : null}
          <Button kind={multiple ? 'filled' : 'outlined'} label={multiple ? 'Done' : 'Cancel'} onPress={onClose} />
        </>
      }
    >
      {onSearch || options.length >= SEARCH_FROM ? <SearchInput label="Search" value={search} onChange={type} /> : null}
      <View role={multiple ? 'group' : 'radiogroup'} aria-label="Choices">
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Checkbox
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            detail={option.detail}
            value={isChosen(value, option.value, multiple)}
            onChange={() => choose(option.value)}
          />
        ))}
      </View>
      {matches.length > MOST_SHOWN ? <Text variant="small">There are more. Search to find them.</Text> : null}
      {matches.length ? null : <Text color="muted">{search ? 'Nothing matches.' : 'There is nothing to choose yet.'}</Text>}
    </Dialog>
  );
};

export default PickerDialog;
