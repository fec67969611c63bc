import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { caseEntity } from '../../../../common/entities/cases.js';
import { canRead, canWrite } from '../../../../common/rights.js';
import { useFormDefinition } from '../../components/forms/FormContext';
import { useCaseFields } from '../../queries/procedures';
import { useRights } from '../../services/signInState';
import AnswerInputs from '../Procedures/AnswerInputs';

const keyOf = (id) => `customFields.${id}`;

/** The organisation's own fields in the case's form. The server checks them, and each shows its own problem. */
const OwnFields = () => {
  const rights = useRights();
  const fields = useCaseFields();
  const { shown } = useFormDefinition();
  const { values, errors, setFieldValue, setErrors } = useFormikContext();
  useEffect(() => fields.forEach(({ id }) => shown.add(keyOf(id))), [fields, shown]);
  if (!canRead(rights, caseEntity, 'customFields')) return null;

  const change = (id, value) => {
    setFieldValue('customFields', { ...values.customFields, [id]: value });
    setErrors({ ...errors, [keyOf(id)]: undefined });
  };

  return (
    <AnswerInputs
      entity={caseEntity}
      fields={fields}
      answers={values.customFields}
      problemOf={(id) => errors[keyOf(id)]}
      disabled={!canWrite(rights, caseEntity, 'customFields')}
      onChange={change}
    />
  );
};

export default OwnFields;
