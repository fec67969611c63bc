import { mdiClose, mdiMagnify } from '@mdi/js';
import { View } from 'react-native';
import { limits } from '../../../../common/limits.js';
import Button from '../Button';
import Icon from '../Icon';
import TextInput from './TextInput';

const SearchInput = ({ label, value, onChange, style, ...props }) => (
  <View style={[{ justifyContent: 'center' }, style]}>
    <TextInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      maxLength={limits.name}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      style={{ paddingLeft: 38, paddingRight: value ? 44 : 8 }}
      {...props}
    />
    <View style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>
      <Icon path={mdiMagnify} color="muted" />
    </View>
    {value ? (
      <Button iconOnly kind="text" icon={mdiClose} label="Clear the search" onPress={() => onChange('')} style={{ position: 'absolute', right: 0 }} />
    ) : null}
  </View>
);

export default SearchInput;
