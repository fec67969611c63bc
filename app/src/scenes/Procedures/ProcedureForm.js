import { entryEntity } from '../../../../common/entities/entries.js';
import { isAnswered } from '../../../../common/procedures.js';
import { canWrite } from '../../../../common/rights.js';
import Column from '../../components/Column';
import Labelled from '../../components/inputs/Labelled';
import Picker from '../../components/inputs/Picker';
import { procedures } from '../../queries/procedures';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import AnswerInputs from './AnswerInputs';

// A save sends only the answers that it names, so one that no longer belongs is named with null.
const keptFor = (fields, answers) =>
  Object.fromEntries(Object.entries(answers ?? {}).map(([id, value]) => [id, fields.some((field) => field.id === id) ? value : null]));

/** Chooses and fills in an entry's form. `form` is the entry's own copy, once it has been saved; `problems` are a refusal's fields. */
const ProcedureForm = ({ procedureId, form, answers, problems, onChange }) => {
  const mayAnswer = canWrite(useRights(), entryEntity, 'answers');
  const offered = procedures.useAll({ active: true }, { enabled: mayAnswer }).data ?? [];
  const chosen = procedureId ? [form, ...offered].find((candidate) => candidate?.id === procedureId) : undefined;
  if (!mayAnswer || (!offered.length && !procedureId)) return null;

  const choose = async (id) => {
    if (id === procedureId) return;
    const question = { title: 'Discard the answers?', message: 'They belong to the form that is chosen now.', action: 'Discard', danger: true };
    if (Object.values(answers ?? {}).some(isAnswered) && !(await confirm(question))) return;
    onChange({ procedureId: id, answers: keptFor([], answers) });
  };

  return (
    <Column gap={16}>
      <Labelled label="Form" hint={chosen?.description} error={problems?.procedureId ?? problems?.answers}>
        <Picker
          clearable
          label="Form"
          placeholder="None"
          text={procedureId ? (chosen?.name ?? 'No longer offered') : ''}
          options={offered.map(({ id, name, description }) => ({ value: id, label: name, detail: description }))}
          value={procedureId}
          onChange={choose}
        />
      </Labelled>
      {chosen ? (
        <AnswerInputs
          entity={entryEntity}
          fields={chosen.fields}
          answers={answers}
          problemOf={(id) => problems?.[`answers.${id}`]}
          onChange={(id, value) => onChange({ procedureId, answers: { ...keptFor(chosen.fields, answers), [id]: value } })}
        />
      ) : null}
    </Column>
  );
};

export default ProcedureForm;
