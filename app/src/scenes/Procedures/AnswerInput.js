import { limits } from '../../../../common/limits.js';
import CalendarInput from '../../components/inputs/CalendarInput';
import Chips from '../../components/inputs/Chips';
import Labelled from '../../components/inputs/Labelled';
import Picker from '../../components/inputs/Picker';
import ScalePicker from '../../components/inputs/ScalePicker';
import TextInput from '../../components/inputs/TextInput';
import NumberInput from './NumberInput';

const MOST_CHIPS = 8;

const yesAndNo = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

// An answer stays in view after its option has been taken off the list.
const Choices = ({ choices = [], ...props }) => {
  const options = [...new Set([...choices, ...[props.value ?? []].flat()])].map((choice) => ({ value: choice, label: choice }));
  return options.length > MOST_CHIPS ? <Picker clearable options={options} {...props} /> : <Chips clearable options={options} {...props} />;
};

const controls = {
  text: (props) => <TextInput maxLength={limits.name} {...props} value={props.value ?? ''} />,
  longText: (props) => <TextInput multiline {...props} value={props.value ?? ''} />,
  number: (props) => <NumberInput {...props} />,
  date: (props) => <CalendarInput clearable {...props} />,
  yesNo: (props) => <Chips clearable options={yesAndNo} {...props} />,
  oneChoice: (props, { choices }) => <Choices choices={choices} {...props} />,
  severalChoices: (props, { choices }) => <Choices multiple choices={choices} {...props} />,
  scale: (props) => <ScalePicker clearable {...props} />,
};

/** The labelled control for one field that the organisation defined. */
const AnswerInput = ({ field, value = null, problem, disabled, onChange }) => (
  <Labelled label={field.required ? `${field.label} (required)` : field.label} hint={field.hint} error={problem}>
    {controls[field.kind]({ label: field.label, value, onChange, disabled, invalid: Boolean(problem) }, field)}
  </Labelled>
);

export default AnswerInput;
