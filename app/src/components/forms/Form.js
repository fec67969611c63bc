import { Formik } from 'formik';
import { useRef } from 'react';
import { validate } from '../../../../common/validation.js';
import { FormContext } from './FormContext';

/**
 * A form over `fields` of the field table; `children` may be a function of Formik's state.
 * `toInput(values)` is checked against `schema`, and `onSubmit` gets the result. If it throws, the sentences show and the text stays.
 */
const Form = ({ fields, schema, entity, readOnly, initialValues, toInput = (values) => values, onSubmit, children }) => {
  const isSending = useRef(false);
  const check = (values) => validate(schema, toInput(values), fields);

  const submit = async (values, { setErrors, setStatus }) => {
    if (isSending.current) return;
    isSending.current = true;
    setStatus(undefined);
    try {
      await onSubmit(check(values).values, values);
    } catch (error) {
      if (error.fields) setErrors(error.fields);
      else if (error.code !== 'offline') setStatus(error.message);
    } finally {
      isSending.current = false;
    }
  };

  return (
    <FormContext value={{ fields, entity, readOnly, shown: useRef(new Set()).current }}>
      <Formik
        initialValues={initialValues}
        validate={(values) => check(values).problems}
        validateOnChange={false}
        validateOnBlur={false}
        onSubmit={submit}
      >
        {children}
      </Formik>
    </FormContext>
  );
};

export default Form;
