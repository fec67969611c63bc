import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { formatMinutes, minutesOf } from '../../../../common/workingTime.js';
import Field from '../../components/forms/Field';

/** A form's start and end. Moving the start keeps the length. */
const SpanFields = () => {
  const { values, setFieldValue, setFieldError } = useFormikContext();
  const hasLength = Number.isFinite(values.start) && values.end > values.start;
  // The start is empty while it is being typed, so the length is remembered from before.
  const length = useRef();
  if (Number.isFinite(values.start)) length.current = hasLength ? values.end - values.start : undefined;

  const moveEnd = (start) => {
    if (Number.isFinite(start) && length.current) setFieldValue('end', start + length.current);
    setFieldError('end', undefined);
  };

  return (
    <>
      <Field name="start" onChange={moveEnd} />
      <Field name="end" hint={hasLength ? formatMinutes(minutesOf(values)) : undefined} />
    </>
  );
};

export default SpanFields;
