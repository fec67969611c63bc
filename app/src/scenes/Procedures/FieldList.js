import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { definitionProblems, MOST_FIELDS } from '../../../../common/procedures.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { newId } from '../../utils/newId';
import FieldCard from './FieldCard';

/** The control for a list of field definitions. After a refused save, the first field at fault is unfolded. */
const FieldList = ({ value: fields = [], onChange, invalid, disabled }) => {
  const [openId, setOpenId] = useState(null);
  const faulty = invalid && fields.find((field) => Object.keys(definitionProblems(field)).length);
  if (faulty && faulty.id !== openId) setOpenId(faulty.id);

  const add = () => {
    const id = newId();
    setOpenId(id);
    onChange([...fields, { id, kind: 'text', label: '', required: false }]);
  };
  const swapping = (a, b) => fields[b] && (() => onChange(Object.assign([...fields], { [a]: fields[b], [b]: fields[a] })));

  return (
    <Column>
      {fields.map((field, index) => (
        <FieldCard
          key={field.id}
          field={field}
          problems={field === faulty ? definitionProblems(field) : {}}
          isOpen={field.id === openId}
          disabled={disabled}
          onToggle={() => setOpenId(field.id === openId ? null : field.id)}
          onChange={(changed) => onChange(fields.map((other) => (other === field ? changed : other)))}
          onMoveUp={swapping(index, index - 1)}
          onMoveDown={swapping(index, index + 1)}
          onRemove={() => onChange(fields.filter((other) => other !== field))}
        />
      ))}
      {disabled ? null : <Button kind="outlined" icon={mdiPlus} label="Add a field" disabled={fields.length >= MOST_FIELDS} onPress={add} />}
    </Column>
  );
};

export default FieldList;
