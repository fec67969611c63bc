import { useFormikContext } from 'formik';
import Field from '../../components/forms/Field';
import ScalePicker from '../../components/inputs/ScalePicker';
import { clientOf } from './planning';

/** With `unfolds`, only the scale shows until a number is chosen. `afterScale` comes right under it. */
const RatingFields = ({ goal, theCase, unfolds, afterScale }) => {
  const { values } = useFormikContext();
  const perspectives = [
    { value: 'staff', label: 'Mine' },
    { value: 'client', label: `${clientOf(theCase)}’s, noted by me` },
  ];
  return (
    <>
      <Field name="value" control={ScalePicker} tone={values.perspective} lowLabel={goal.scaleLow} highLabel={goal.scaleHigh} clearable={false} />
      {unfolds && values.value === null ? null : (
        <>
          {afterScale}
          <Field name="note" placeholder="What did you see or hear?" style={{ minHeight: 70 }} />
          <Field name="perspective" label="Whose view" options={perspectives} />
          <Field name="at" />
        </>
      )}
    </>
  );
};

export default RatingFields;
