import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { limits } from '../../../../common/limits.js';
import { fieldKinds } from '../../../../common/procedures.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Checkbox from '../../components/inputs/Checkbox';
import Labelled from '../../components/inputs/Labelled';
import LinesInput from '../../components/inputs/LinesInput';
import Picker from '../../components/inputs/Picker';
import TextInput from '../../components/inputs/TextInput';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';

const kindOptions = Object.entries(fieldKinds).map(([value, { label }]) => ({ value, label }));

/** One field in the form builder: a line that unfolds into its settings. A move that is not possible has no handler. */
const FieldCard = ({ field, problems, isOpen, disabled, onToggle, onChange, onMoveUp, onMoveDown, onRemove }) => {
  const name = field.label.trim() || 'New field';
  const setting = (key) => ({ value: field[key], invalid: Boolean(problems[key]), onChange: (value) => onChange({ ...field, [key]: value }) });
  const moves = (
    <>
      <Button iconOnly kind="text" icon={mdiArrowUp} label={`Move ${name} up`} disabled={!onMoveUp} onPress={onMoveUp} />
      <Button iconOnly kind="text" icon={mdiArrowDown} label={`Move ${name} down`} disabled={!onMoveDown} onPress={onMoveDown} />
    </>
  );

  return (
    <Card rows>
      <ListRow
        bold
        title={name}
        subtitle={[fieldKinds[field.kind].label, field.required && 'required', field.retired && 'no longer asked for'].filter(Boolean).join(' · ')}
        aria-expanded={disabled ? undefined : isOpen}
        onPress={disabled ? undefined : onToggle}
        action={disabled ? null : moves}
      />
      {isOpen ? (
        <Column gap={12} style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
          <Labelled label="Label" error={problems.label}>
            <TextInput label="Label" autoFocus={!field.label} maxLength={limits.name} {...setting('label')} />
          </Labelled>
          <Labelled label="Kind of answer">
            <Picker label="Kind of answer" options={kindOptions} {...setting('kind')} />
          </Labelled>
          {fieldKinds[field.kind].hasChoices ? (
            <Labelled label="Options" hint="One on each line." error={problems.choices}>
              <LinesInput label="Options" {...setting('choices')} />
            </Labelled>
          ) : null}
          <Labelled label="Hint">
            <TextInput label="Hint" maxLength={limits.name} {...setting('hint')} value={field.hint ?? ''} />
          </Labelled>
          <Row spread>
            <Checkbox label="Required" style={{ flex: 1 }} {...setting('required')} />
            {field.retired ? (
              <Button kind="text" label="Ask for it again" onPress={() => onChange({ ...field, retired: false })} />
            ) : (
              <Button kind="dangerText" icon={mdiTrashCanOutline} label="Remove" onPress={onRemove} />
            )}
          </Row>
        </Column>
      ) : null}
    </Card>
  );
};

export default FieldCard;
