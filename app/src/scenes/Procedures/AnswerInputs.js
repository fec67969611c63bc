import { allows } from '../../../../common/rights.js';
import { useRights } from '../../services/signInState';
import AnswerInput from './AnswerInput';

/** The controls for `fields` of a case or an entry, each hidden or disabled by its own right. `problemOf(id)` may give a sentence. */
const AnswerInputs = ({ entity, fields, answers, problemOf, disabled, onChange }) => {
  const rights = useRights();
  const may = ({ id }, level) => allows(rights, `${entity.name}.${id}`, level);
  return fields
    .filter((field) => may(field, 'read') && !field.retired)
    .map((field) => (
      <AnswerInput
        key={field.id}
        field={field}
        value={answers?.[field.id]}
        problem={problemOf(field.id)}
        disabled={disabled || !may(field, 'write')}
        onChange={(value) => onChange(field.id, value)}
      />
    ));
};

export default AnswerInputs;
