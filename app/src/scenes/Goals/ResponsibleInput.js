import { actionEntity } from '../../../../common/entities/goals.js';
import Column from '../../components/Column';
import Picker from '../../components/inputs/Picker';
import TextInput from '../../components/inputs/TextInput';
import { useMe } from '../../services/signInState';

const { fields } = actionEntity;

/** Chooses a colleague on the case, the client or a named person. `value` holds the action's three fields for that. */
const ResponsibleInput = ({ theCase, value, onChange, invalid, disabled }) => {
  const me = useMe();
  const colleagues = (theCase?.members ?? []).filter(({ id, active }) => active && id !== me.id);
  const options = [
    { value: me.id, label: 'Me' },
    { value: 'client', label: theCase?.clientName ?? fields.responsible.choices.client },
    ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'other', label: fields.responsible.choices.other },
  ];
  const chosen = value.responsibleUserId ?? value.responsible;
  const choose = (choice) => {
    const isColleague = choice && !fields.responsible.choices[choice];
    onChange({ responsible: isColleague ? 'staff' : choice, responsibleUserId: isColleague ? choice : null, responsibleName: null });
  };

  return (
    <Column>
      <Picker
        clearable
        label={fields.responsible.label}
        placeholder="Unassigned"
        text={options.some((option) => option.value === chosen) ? undefined : chosen && value.responsibleUserName}
        options={options}
        value={chosen}
        onChange={choose}
        invalid={invalid}
        disabled={disabled}
      />
      {value.responsible === 'other' ? (
        <TextInput
          label={fields.responsibleName.label}
          placeholder={fields.responsibleName.label}
          value={value.responsibleName ?? ''}
          onChange={(responsibleName) => onChange({ responsible: 'other', responsibleUserId: null, responsibleName })}
          disabled={disabled}
        />
      ) : null}
    </Column>
  );
};

export default ResponsibleInput;
