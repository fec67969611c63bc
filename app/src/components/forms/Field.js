import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { canRead, canWrite } from '../../../../common/rights.js';
import { useRights } from '../../services/signInState';
import { optionsOf } from '../inputs/choosing';
import Labelled from '../inputs/Labelled';
import { controls } from './controls';
import { useFormDefinition } from './FormContext';

/**
 * One field of the surrounding form, with the control for its kind unless `control` names another. It is hidden without the right to
 * read it and disabled without the right to write it. `submits` sends the form on Enter. Other properties go to the control.
 */
const Field = ({ name, label, hint, control, grow, submits, disabled, onChange, ...props }) => {
  const { fields, entity, readOnly, shown } = useFormDefinition();
  const { values, errors, setFieldValue, setFieldError, submitForm } = useFormikContext();
  const rights = useRights();
  const isVisible = !entity || canRead(rights, entity, name);
  useEffect(() => {
    if (isVisible) shown.add(name);
    return () => shown.delete(name);
  }, [shown, name, isVisible]);
  if (!isVisible) return null;

  const field = fields[name];
  const Control = control ?? controls[field.kind];
  const title = label ?? field.label;
  const change = (value) => {
    setFieldValue(name, value);
    if (errors[name]) setFieldError(name, undefined);
    onChange?.(value);
  };

  return (
    <Labelled label={field.kind === 'boolean' ? null : title} hint={hint} error={errors[name]} grow={grow}>
      <Control
        label={title}
        value={values[name]}
        onChange={change}
        options={optionsOf(field.choices)}
        clearable={!field.required && field.default === undefined}
        invalid={Boolean(errors[name])}
        disabled={Boolean(disabled || readOnly || (entity && !canWrite(rights, entity, name)))}
        {...(submits && { onSubmitEditing: () => submitForm() })}
        {...props}
      />
    </Labelled>
  );
};

export default Field;
