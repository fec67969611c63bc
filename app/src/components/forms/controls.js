import CalendarInput from '../inputs/CalendarInput';
import Checkbox from '../inputs/Checkbox';
import Chips from '../inputs/Chips';
import InstantInput from '../inputs/InstantInput';
import Picker from '../inputs/Picker';
import TextInput from '../inputs/TextInput';

const MOST_CHIPS = 5;
const verbatim = { autoCapitalize: 'none', autoCorrect: false };

const textControl =
  (defaults) =>
  ({ value, options, clearable, ...props }) => <TextInput {...defaults} {...props} value={String(value ?? '')} />;

const Digits = textControl({ inputMode: 'numeric' });

/** The control for each kind of field. */
export const controls = {
  name: textControl({}),
  text: textControl({ multiline: true }),
  email: textControl({ ...verbatim, inputMode: 'email' }),
  phone: textControl({ inputMode: 'tel' }),
  password: textControl({ ...verbatim, secureTextEntry: true, autoComplete: 'new-password' }),
  integer: ({ onChange, ...props }) => <Digits {...props} onChange={(text) => onChange(/^\d{1,9}$/.test(text) ? Number(text) : text)} />,
  date: CalendarInput,
  instant: InstantInput,
  boolean: Checkbox,
  choice: (props) => (props.options.length > MOST_CHIPS ? <Picker {...props} /> : <Chips {...props} />),
  id: Picker,
  ids: (props) => <Picker multiple {...props} />,
};
