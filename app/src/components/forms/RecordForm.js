import { useState } from 'react';
import { canWrite } from '../../../../common/rights.js';
import { patchFor } from '../../queries/writing';
import { useRights } from '../../services/signInState';
import { newId } from '../../utils/newId';
import Form from './Form';
import { saveChanges } from './saveChanges';

const isFilled = (value) => value !== undefined && value !== null && value !== '' && value.length !== 0;

/**
 * A form that creates one of `records` from `defaults`, or edits `record`. It sends only what the user may write and has changed,
 * and keeps to the record as it was on opening, so that a live change cannot disturb typing.
 */
const RecordForm = ({ records, record, defaults, onSaved, ...props }) => {
  const { entity } = records;
  const rights = useRights();
  const [base] = useState(record);
  const [initialValues] = useState(() => record ?? { ...defaults, id: newId() });

  const toInput = ({ id, ...values }) => {
    const isInput = ([key]) => entity.fields[key] && !entity.fields[key].server && canWrite(rights, entity, key);
    const inputs = Object.entries(values).filter(isInput);
    if (!base) return { id, ...Object.fromEntries(inputs.filter(([, value]) => isFilled(value))) };
    // A secret is never shown, so leaving its field empty changes nothing.
    const edited = inputs.filter(([key, value]) => !entity.fields[key].secret || value);
    return { version: base.version, ...patchFor(entity, base, Object.fromEntries(edited)) };
  };

  const save = async ({ version, ...input }, values) => onSaved(await (base ? saveChanges(records, base, input) : records.create(input)), values);

  return (
    <Form
      entity={entity}
      fields={entity.fields}
      schema={base ? entity.patchSchema : entity.createSchema}
      initialValues={initialValues}
      toInput={toInput}
      onSubmit={save}
      {...props}
    />
  );
};

export default RecordForm;
